import { beauty } from './beauty';
import { carried } from './carried';
import { food } from './food';
import { general } from './general';
import { home } from './home';
import { leisure } from './leisure';
import { worn } from './worn';

export const kinds = [general, carried, worn, beauty, home, leisure, food].join('');
