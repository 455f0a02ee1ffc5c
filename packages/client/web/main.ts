/** The browser preview's entry. Skia must be loaded before anything imports it. */
import NetInfo from '@react-native-community/netinfo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { AppRegistry } from 'react-native';

// In Chromium, netinfo does not listen to these two itself.
for (const change of ['online', 'offline']) {
  window.addEventListener(change, () => void NetInfo.refresh());
}

await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { App } = await import('../src/app/App');

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', { rootTag: document.getElementById('root') });
