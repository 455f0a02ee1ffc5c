export * from './labels';
export * from './limits';
export * from './log';
export * from './pattern';
export * from './wav';
export * from './waveform';
