import { onOneDatabase, refusal } from '../../__tests__/support/backend';
import {
  flashAt,
  likenessDb,
  made,
  played,
  takeForm,
  wav
} from '../../__tests__/support/media';

const FRAME_SECONDS = 1 / 30;
const audio = wav();
const take = played(audio);
const h264 = (flashSeconds, seconds) =>
  made(`${flashAt(flashSeconds, seconds)} -c:v libx264 -g 45 video.mp4`);

onOneDatabase(({ start }) => {
  async function publish(parts) {
    const backend = await start();
    const user = await backend.newUser();
    const answer = await user.post(
      '/recordings',
      takeForm({ audio, ...parts })
    );
    expect(backend.scratchFiles()).toEqual([]);
    if (answer.status !== 200) {
      expect(backend.mediaFiles()).toEqual([]);
      return answer;
    }
    const { body: file } = await backend.guest.get(answer.body.videoUrl);
    return { ...answer, file, ...played(file) };
  }

  /** The take's tone starts at 1 s, and each video is made to flash then. */
  function expectInStep(post) {
    expect(post.body.hasVideo).toBe(true);
    expect(likenessDb(take.samples, post.samples)).toBeGreaterThan(25);
    expect(Math.abs(post.flashSeconds - 1)).toBeLessThan(FRAME_SECONDS / 4);
    expect(Number(post.format.duration)).toBeCloseTo(2, 0.8);
  }

  it('makes sound alone into an MP4 that matches the take, sample for sample', async () => {
    const post = await publish({});
    expect(post.body).toMatchObject({ hasVideo: false, durationMs: 2000 });
    expect(post.codecs).toEqual(['aac']);
    expect(likenessDb(take.samples, post.samples)).toBeGreaterThan(25);
  });

  // The first length fills one slice exactly, and the second leaves one packet for a third.
  it.each([699, 1400])(
    'leaves no seam in a take of %i packets, which is encoded in slices',
    async (packets) => {
      const long = made(
        `-f lavfi -i aevalsrc='sin(2*PI*220*t)*(0.2+0.6*exp(-60*mod(t,0.13)))':s=48000 -af atrim=end_sample=${packets * 1024} -ac 2 take.wav`
      );
      const wanted = played(long).samples;
      const { samples } = await publish({ audio: long });
      expect(samples.length).toBe(wanted.length);
      const packetAt = (sound, place) =>
        sound.subarray(place * 2048, (place + 1) * 2048);
      const likenesses = Array.from({ length: packets }, (_, place) =>
        likenessDb(packetAt(wanted, place), packetAt(samples, place))
      );
      expect(Math.min(...likenesses)).toBeGreaterThan(20);
    }
  );

  it('puts the index first, so that playing starts before the download ends', async () => {
    const { file } = await publish({ video: h264(1) });
    expect(file.indexOf('moov')).toBeLessThan(file.indexOf('mdat'));
  });

  it.each([0, 400, -300, -2000])(
    'keeps picture and sound in step at an offset of %i ms',
    async (videoOffsetMs) => {
      const video = h264(1 - videoOffsetMs / 1000 - 0.001, 5);
      expectInStep(await publish({ video, videoOffsetMs }));
    }
  );

  it.each([
    [
      'hevc',
      '-c:v libx265 -x265-params log-level=none:keyint=20 -tag:v hvc1 video.mov'
    ],
    ['h264', '-c:v libx264 -movflags frag_keyframe+empty_moov -g 30 video.mp4'],
    ['vp8', '-c:v libvpx -live 1 video.webm'],
    ['vp9', '-c:v libvpx-vp9 -live 1 video.webm']
  ])('copies %s made with %s', async (codec, encoding) => {
    const video = made(`${flashAt(2)} ${encoding}`);
    const post = await publish({ video, videoOffsetMs: -1000 });
    expect(post.codecs).toEqual(['aac', codec]);
    expectInStep(post);
  });

  it("keeps a phone's rotation, and drops its location and its own sound", async () => {
    const video = made(
      `-f lavfi -i sine=3000:d=4 ${flashAt(1)} -c:v libx264 -metadata location=+48.8577+002.2950/ video.mov`
    );
    // A quarter turn, written into the matrix of the first track's header.
    [0, 1, 0, -1, 0].forEach((value, index) =>
      video.writeInt32BE(value << 16, video.indexOf('tkhd') + 44 + 4 * index)
    );
    expect(video.includes('48.8577')).toBe(true);
    const post = await publish({ video });
    expect(post.video.side_data_list[0].rotation).toBe(-90);
    expect(post.file.includes('48.8577')).toBe(false);
    expectInStep(post);
  });

  it('keeps the whole sound when the video is cut short', async () => {
    const whole = made(
      `${flashAt(1, 2)} -c:v libx264 -movflags faststart video.mp4`
    );
    expectInStep(await publish({ video: whole.subarray(0, -100) }));
  });

  it.each([5000, -5000])(
    'posts the sound alone when an offset of %i ms puts the video outside the take',
    async (videoOffsetMs) => {
      const post = await publish({ video: h264(1), videoOffsetMs });
      expect(post.body.hasVideo).toBe(false);
      expect(post.codecs).toEqual(['aac']);
    }
  );

  it.each([
    ['text', () => Buffer.from('<html>not a sound</html>')],
    ['an empty file', () => Buffer.alloc(0)],
    [
      'a header with no samples',
      () => audio.subarray(0, audio.indexOf('data') + 8)
    ],
    ['44.1 kHz', () => wav(1, '-ar 44100')],
    ['mono', () => wav(1, '-ac 1')],
    ['24 bits', () => wav(1, '-c:a pcm_s24le')],
    [
      'over ten minutes',
      () => made('-f lavfi -i anullsrc=r=48000:d=610 long.wav')
    ]
  ])('refuses %s as the audio', async (_name, file) => {
    const answer = await publish({ audio: file() });
    expect(answer).toMatchObject(refusal(422, 'invalid_audio'));
  });

  it.each([
    ['text', () => Buffer.from('<html>not a video</html>')],
    ['a WAV', () => audio],
    ['an MP4 with no picture', () => made('-f lavfi -i sine=d=1 sound.mp4')],
    ['an MP4 cut off before its index', () => h264(1).subarray(0, 1500)],
    [
      'a codec that phones cannot play',
      () => made(`${flashAt(1)} -c:v mpeg4 video.mp4`)
    ]
  ])('refuses %s as the video', async (_name, file) => {
    const answer = await publish({ video: file() });
    expect(answer).toMatchObject(refusal(422, 'invalid_video'));
  });
});
