export { startCatalogue } from './catalogue';
export { launchChromium, PHONE } from './chromium';
export { download, goBack, openLibrary, storedPaths } from './steps';
export { LISTED, test } from './test';
