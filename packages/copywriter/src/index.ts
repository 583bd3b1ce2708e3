export { cardBrief } from './check/card-brief';
export { checkCard } from './check/check-card';
export { parseFacts } from './facts/parse-facts';
export { writeCopy } from './write-copy';
export type { LargerModel } from './larger-model/chat';
export { writeWithLargerModel } from './larger-model/write';
export { storeMeanings } from './reading/meanings';
export { readLabel } from './reading/read-label';
export { readProduct } from './reading/read-product';
