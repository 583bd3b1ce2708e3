export * from './colours';
export * from './measures';
export * from './typography';
