/** Runs a suite against the real backend on loopback, with packs on sale. */
import { publishPack } from '../../../../../../backend/src';
import { onOneDatabase } from '../../../../../../backend/src/__tests__/support/backend';
import { packBundle } from '../../../../../../backend/src/__tests__/support/content';

// Its library ships only as an ES module, and these tests use no provider.
jest.mock('../../../../../../backend/src/accounts/openId', () => ({}));

const BUNDLES = [
  packBundle('dub', { priceCoins: 100 }),
  packBundle('trap', { priceCoins: 100 }),
  packBundle('trance', { priceCoins: 50 }),
  packBundle('techno', { priceCoins: 250 })
];
export const PACKS = BUNDLES.map(({ listing }) => listing);

export function withBackend(suite) {
  onOneDatabase(({ start }) => {
    let backend;
    beforeEach(async () => {
      backend = await start();
      for (const bundle of BUNDLES) await publishPack(backend.store, bundle);
      // The app's timers then fire only when a test moves them.
      jest.useFakeTimers({
        doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate']
      });
    });
    afterEach(() => jest.useRealTimers());
    suite(() => backend);
  });
}
