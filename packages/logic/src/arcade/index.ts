export * from './chart';
export * from './judging';
export * from './targets';
