export * from './arcade';
export * from './beat';
export * from './browse';
export * from './engine';
export * from './take';
export * from './wallet';
