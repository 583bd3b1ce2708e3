export { cardBrief } from './check/card-brief';
export { checkCard } from './check/check-card';
export { parseFacts } from './facts/parse-facts';
export { writeCopy } from './write-copy';
