export {
  listPacks,
  type PackEntry,
  publishPack,
  withdrawPack
} from './catalogue/packs';
export {
  listTutorials,
  publishTutorial,
  type TutorialBundle,
  withdrawTutorial
} from './catalogue/tutorials';
export type { ServerOptions } from './options';
export { seedDemoPosts } from './posts/demo';
export { listReports, type ReportedPost } from './posts/reports';
export { removePost } from './posts/removal';
export { buildServer } from './server';
export { readSettings, type Settings } from './settings';
export { openMemoryStore, openStore, type Store } from './store/store';
