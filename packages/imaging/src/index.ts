export * from './provenance';
export type * from './types';
