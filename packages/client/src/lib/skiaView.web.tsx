/**
 * In a browser Skia is 8 MB of WebAssembly, which must have loaded before
 * anything imports it. It is fetched once the app is on screen: late enough not
 * to hold up the start, and early enough to be there when the connection goes.
 */
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { type ComponentType, type ReactElement, Suspense, use } from 'react';

import { Banner, Loading } from '../components';
import { t } from '../i18n';

const AFTER_START_MS = 500;

const skiaLoaded = new Promise((resolve) => setTimeout(resolve, AFTER_START_MS))
  .then(() => import('@shopify/react-native-skia/lib/module/web'))
  .then(({ LoadSkiaWeb }) => LoadSkiaWeb({ locateFile: () => canvasKitUrl }));

function NotLoaded(): ReactElement {
  return <Banner message={t('arcade.drawingMissing')} />;
}

export function skiaView<Props extends object>(
  load: () => Promise<ComponentType<Props>>
): ComponentType<Props> {
  let ready: ComponentType<Props> | undefined;
  const loading = skiaLoaded.then(load).then(
    (view) => (ready = view),
    () => NotLoaded
  );
  function Loaded(props: Props): ReactElement {
    const View: ComponentType<Props> = ready ?? use(loading);
    return <View {...props} />;
  }
  return function SkiaView(props) {
    return (
      <Suspense fallback={<Loading />}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
