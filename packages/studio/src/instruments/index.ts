/** The instruments that all recipes share. */
export * from './basses';
export * from './cymbals';
export { clap, handDrum, rim, snare } from './drums';
export * from './keys';
export * from './kicks';
export { panned, transposed } from './note';
export * from './synths';
export * from './transitions';
export * from './voices';
