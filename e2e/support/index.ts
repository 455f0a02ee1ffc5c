export { startCatalogue } from './catalogue';
export { launchChromium, PHONE } from './chromium';
export { cardIds, expectCards, pull } from './lists';
export { download, goBack, openLibrary } from './steps';
export { storedPaths, storeFile } from './storage';
export { LISTED, test } from './test';
