import { fixturePack, toneFrames } from '../../../../../../tools/fixturePacks';
import { SPOILT_ARCHIVES } from '../../../../../../tools/fixturePacks/spoilt';
import { disk, DOCUMENTS } from '../../../testing/disk';
import { filesOnDisk, launch, newPhone, serve } from './phone';

const first = fixturePack('Night Shift');
const second = fixturePack('Night Shift', { hz: 330 });
const zip = second.bundle.archiveZip;
const flipped = zip.map((byte, at) => (at === 2000 ? ~byte : byte));

const BAD_ANSWERS = [
  ['a 404', /can’t send/, { status: 404 }],
  ['a 500', /can’t send/, { status: 500 }],
  ['an HTML page', /damaged/, { body: '<html>Sign in to the Wi-Fi</html>' }],
  ['a dropped connection', /connection was lost/, { midway: 'drop' }],
  ['a stalled connection', /connection was lost/, { midway: 'stall' }],
  ['too few bytes', /damaged/, { body: zip.subarray(0, -1) }],
  ['too many bytes', /damaged/, { body: Buffer.concat([zip, zip]) }],
  [
    'an endless answer',
    /damaged/,
    { body: Buffer.alloc(1e6), midway: 'stall' }
  ],
  ['the right size with damaged bytes', /damaged/, { body: flipped }]
];

let app;

async function download(pack) {
  const done = app.downloadPack(pack);
  await jest.advanceTimersByTimeAsync(20_000);
  await done;
}

async function expectToPlay({ pack }) {
  const source = await app.loadPreset(pack.id, pack.presetIds[0]);
  expect(source.edition.archiveSha256).toBe(pack.archiveSha256);
  for (const file of Object.keys(source.samples)) {
    expect(toneFrames(new Uint8Array(await source.readSample(file)))).toBe(
      9600
    );
  }
}

describe.each(['ios', 'android'])('a download on %s', (platform) => {
  beforeEach(async () => {
    jest.useFakeTimers();
    newPhone(platform);
    app = await launch();
    serve(first);
  });

  test('ends with the pack and its cover on the disk, outside backups', async () => {
    await download(first.pack);
    const folder = `/packs/night-shift.${first.pack.archiveSha256}.1`;
    expect(filesOnDisk()).toEqual(
      ['a.flac', 'b.flac', 'cover.jpg', 'listing.json', 'manifest.json'].map(
        (name) => `${folder}/${name}`
      )
    );
    expect(app.useInstalledPacks().get('night-shift').cover.uri).toBe(
      `file://${DOCUMENTS}${folder}/cover.jpg`
    );
    expect(disk.unbacked).toContain(`${DOCUMENTS}/packs`);
    expect(app.showToast).not.toHaveBeenCalled();
    await expectToPlay(first);
  });

  test('is made once for two taps', async () => {
    await Promise.all([app.downloadPack(first.pack), download(first.pack)]);
    expect(disk.requested.filter((url) => url.endsWith('.zip'))).toHaveLength(
      1
    );
  });

  test('runs beside another', async () => {
    const other = fixturePack('Constructor');
    serve(other);
    await Promise.all([app.downloadPack(other.pack), download(first.pack)]);
    await expectToPlay(first);
    await expectToPlay(other);
  });

  test('does without a cover that the backend has lost', async () => {
    await download({ ...first.pack, coverUrl: '/media/lost.jpg' });
    await expectToPlay(first);
  });

  test('shows its progress, and can be cancelled and begun again at once', async () => {
    serve(first, { midway: 'stall' });
    const cancelled = app.downloadPack(first.pack);
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.useDownload('night-shift').percent).toBeCloseTo(50, -1);
    app.cancelDownload('night-shift');
    expect(app.useDownload('night-shift')).toBeUndefined();
    serve(first);
    await Promise.all([cancelled, download(first.pack)]);
    expect(app.showToast).not.toHaveBeenCalled();
    expect(filesOnDisk()).toHaveLength(5);
  });

  test('installs nothing when it is cancelled while unpacking', async () => {
    disk.beforeChange = (path) => {
      if (path.endsWith('b.flac')) app.cancelDownload('night-shift');
    };
    await download(first.pack);
    expect(filesOnDisk()).toEqual([]);
    expect(app.showToast).not.toHaveBeenCalled();
  });

  describe('of an update', () => {
    let before;

    beforeEach(async () => {
      await download(first.pack);
      before = filesOnDisk();
    });

    async function expectRefusal(toast) {
      expect(app.showToast.mock.calls).toEqual([
        [
          expect.stringMatching(toast),
          expect.objectContaining({ label: 'Retry' })
        ]
      ]);
      expect(app.useDownload('night-shift')).toBeUndefined();
      expect(filesOnDisk()).toEqual(before);
      await expectToPlay(first);
    }

    test('replaces the earlier copy', async () => {
      const installed = () => app.useInstalledPacks().get('night-shift');
      expect(app.hasUpdate(second.pack, installed())).toBe(true);
      serve(second);
      await download(second.pack);
      expect(app.hasUpdate(second.pack, installed())).toBe(false);
      expect(filesOnDisk()).toHaveLength(before.length);
      await expectToPlay(second);
    });

    test.each(BAD_ANSWERS)(
      'survives %s, and Retry mends it',
      async (_, toast, answer) => {
        serve(second, answer);
        await download(second.pack);
        await expectRefusal(toast);
        serve(second);
        app.showToast.mock.calls[0][1].onPress();
        await jest.advanceTimersByTimeAsync(1000);
        await expectToPlay(second);
      }
    );

    test.each(SPOILT_ARCHIVES)(
      'refuses an archive with %s',
      async (_, toast, spoil) => {
        const spoilt = fixturePack('Night Shift', { spoil });
        serve(spoilt);
        await download(spoilt.pack);
        await expectRefusal(toast);
      }
    );

    test('does not start on a full disk', async () => {
      disk.capacityBytes = 500_000;
      disk.requested = [];
      await download(second.pack);
      await expectRefusal(/isn’t room for Night Shift. It needs 1.1 MB/);
      expect(disk.requested).toEqual([]);
    });

    test.each(['cover.jpg', 'b.flac', 'pack/listing.json'])(
      'survives a disk that fills up at %s',
      async (name) => {
        disk.beforeChange = (path) => {
          if (path.endsWith(name)) disk.capacityBytes -= disk.freeBytes;
        };
        serve(second);
        await download(second.pack);
        await expectRefusal(/isn’t room/);
      }
    );

    test('leaves one whole edition wherever the app is killed', async () => {
      const moments = [];
      disk.beforeChange = () =>
        moments.push({
          files: new Map(disk.files),
          folders: new Set(disk.folders)
        });
      serve(second);
      await download(second.pack);
      disk.beforeChange = () => undefined;
      const survivors = new Set();
      for (const moment of moments) {
        Object.assign(disk, moment);
        app = await launch();
        const { pack } = app.useInstalledPacks().get('night-shift');
        survivors.add(pack.archiveSha256);
        await expectToPlay({ pack });
        expect(filesOnDisk()).toHaveLength(before.length);
      }
      expect(survivors.size).toBe(2);
    });

    test('is offered again, once, after the app was killed midway', async () => {
      serve(second, { midway: 'stall' });
      void app.downloadPack(second.pack);
      await jest.advanceTimersByTimeAsync(1000);
      jest.clearAllTimers();
      app = await launch();
      await expectRefusal(/app closed while downloading Night Shift/);
      app = await launch();
      expect(app.showToast).not.toHaveBeenCalled();
    });
  });
});
