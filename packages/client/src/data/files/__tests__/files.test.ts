import { CACHES, disk, DOCUMENTS } from '../../../testing/disk';
import { files } from '..';

describe.each(['ios', 'android'])('files on %s', (platform) => {
  beforeEach(() => {
    disk.reset();
    disk.platform = platform;
  });

  test('bytes and text come back as they were written', async () => {
    await files.write(
      'new/folder/bytes',
      Uint8Array.of(9, 0, 255, 128).subarray(1)
    );
    await files.append('log', 'é ');
    await files.append('log', '🥁');
    const bytes = await files.read('new/folder/bytes');
    expect([...new Uint8Array(bytes.buffer)]).toEqual([0, 255, 128]);
    expect(await files.readText('log')).toBe('é 🥁');
  });

  test('a file can be patched and grown in place', async () => {
    await files.write('wav', 'abcdef');
    await files.writeAt('wav', Buffer.from('X'), 1);
    await files.writeAt('wav', Buffer.from('YZZ'), 5);
    expect(await files.readText('wav')).toBe('aXcdeYZZ');
  });

  test('what is missing has no size, lists nothing and can be removed', async () => {
    expect(await files.size('none')).toBeNull();
    expect(await files.list('none')).toEqual([]);
    await files.remove('none');
    await expect(files.open('none', 'audio/wav')).rejects.toThrow();
  });

  test('a move replaces its target, unless there is nothing to move', async () => {
    await files.write('from', 'new');
    await files.write('to', 'old');
    await files.move('from', 'to');
    await expect(files.move('from', 'to')).rejects.toThrow();
    expect(await files.readText('to')).toBe('new');
  });

  test('a camera’s file is taken over', async () => {
    disk.write(`${CACHES}/clip.mp4`, Buffer.from('video'));
    await files.adopt(`${CACHES}/clip.mp4`, 'takes/a.mp4');
    expect([...disk.files.keys()]).toEqual([`${DOCUMENTS}/takes/a.mp4`]);
  });

  test('a shared copy stays in the cache, whatever it is called', async () => {
    await files.write('take.wav', 'sound');
    await files.openForSharing('take.wav', 'audio/wav', 'First.wav');
    const { uri } = await files.openForSharing(
      'take.wav',
      'audio/wav',
      '../50% #1?.wav'
    );
    expect(uri).toBe(`file://${CACHES}/shared/__50_ _1_.wav`);
    expect(disk.files.size).toBe(2);
  });

  test('a folder can be kept out of backups', () => {
    expect(files.unbackedFolder('secret')).toBe(`${DOCUMENTS}/secret`);
    expect(disk.unbacked).toContain(`${DOCUMENTS}/secret`);
  });
});
