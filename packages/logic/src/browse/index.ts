export * from './filter';
export { OTHER_GENRE_NAMES } from './search';
export * from './shelf';
