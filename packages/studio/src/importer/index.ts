export type { ImportOptions } from './findings';
export { importPack } from './importPack';
export { startPackFolder } from './template';
export { readTutorialFolder } from './tutorialFolder';
