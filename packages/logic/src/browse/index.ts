export * from './filter';
export * from './shelf';
