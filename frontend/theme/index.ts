export * from './brand';
export * from './palettes';
export * from './provider';
export * from './scales';
