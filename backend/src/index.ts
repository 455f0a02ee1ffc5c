export { listPacks, publishPack, withdrawPack } from './catalogue/packs';
export {
  listTutorials,
  publishTutorial,
  withdrawTutorial
} from './catalogue/tutorials';
export { seedDemoPosts } from './posts/demo';
export { listReports } from './posts/reports';
export { removePost } from './posts/removal';
export { buildServer } from './server';
export { readSettings, type Settings } from './settings';
export { openMemoryStore, openStore, type Store } from './store/store';
