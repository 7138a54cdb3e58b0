// This entry point imports no React Native, so that documents and scripts can use it.
export * from './logo';
export * from './palettes';
