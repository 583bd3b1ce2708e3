export * from './brand';
export * from './copy';
export * from './credits';
export * from './frames';
export * from './product';
export * from './refusal';
export * from './text';
