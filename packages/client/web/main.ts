/** The browser preview's entry. */
import NetInfo from '@react-native-community/netinfo';
import { AppRegistry } from 'react-native';

import { App } from '../src/app/App';
import { followBrowserBack } from './browserBack';

// In Chromium, netinfo does not listen to these two itself.
for (const change of ['online', 'offline']) {
  window.addEventListener(change, () => void NetInfo.refresh());
}

// react-native-video drops the promise of play(), which a pause before the start rejects.
window.addEventListener('unhandledrejection', (event) => {
  if (/^AbortError.*play\(\)/.test(String(event.reason)))
    event.preventDefault();
});

followBrowserBack();

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', { rootTag: document.getElementById('root') });
