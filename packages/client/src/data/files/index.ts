export type * from './contract';
export { files } from './files';
