export * from './chart';
export * from './judging';
export * from './latency';
export * from './levels';
export * from './targets';
