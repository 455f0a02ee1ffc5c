/** The browser preview's entry. */
import NetInfo from '@react-native-community/netinfo';
import { AppRegistry } from 'react-native';

import { App } from '../src/app/App';
import { followBrowserBack } from './browserBack';

// In Chromium, netinfo does not listen to these two itself.
for (const change of ['online', 'offline']) {
  window.addEventListener(change, () => void NetInfo.refresh());
}

followBrowserBack();

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', { rootTag: document.getElementById('root') });
