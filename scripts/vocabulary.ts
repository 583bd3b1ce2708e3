import { storeMeanings } from '#copywriter';

await storeMeanings();
