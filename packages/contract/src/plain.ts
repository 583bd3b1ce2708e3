// The part of the contract that loads no library. Building the schemas would cost each of the
// `cutout` command's processes most of a second.
export * from './backdrops';
export * from './choices';
export * from './numbers';
export * from './photo';
export * from './refusal';
export type { Size } from './frames';
export type { CutoutShape } from './product';
