import type { LanguagePack } from '../../grammar/pack';
import { families } from './families';
import { kinds } from './kinds';
import { narrower } from './narrower';
import { relatives } from './relatives';
import { voices } from './voices';
import { grammar, wording } from './wording';

export const fr: LanguagePack = { grammar, wording, voices, families, kinds, narrower, relatives };
