export * from './curves';
export type * from './lights';
export type * from './actions';
