/** Makes uploads and judges MP4s with ffmpeg, which shares no code with the backend's muxer. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { formOf } from './backend';

function inFolder(work) {
  const cwd = mkdtempSync(join(tmpdir(), 'media-'));
  const run = (program, line) =>
    execFileSync(program, `-v error ${line}`.split(/ +/), {
      cwd,
      maxBuffer: 2 ** 28
    });
  try {
    return work(run, (name) => join(cwd, name));
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

/** Runs ffmpeg command lines, and answers with the file that the last one names last. */
export const made = (...lines) =>
  inFolder((run, path) => {
    for (const line of lines) run('ffmpeg', line);
    return readFileSync(path(lines.at(-1).split(' ').at(-1)));
  });

/** Silent for a second, then 440 Hz on the left and 1 kHz on the right. */
export const wav = (seconds = 2, options = '') =>
  made(
    `-f lavfi -i aevalsrc='gte(t,1)*sin(2*PI*440*t)/2|gte(t,1)*sin(2*PI*1000*t)/4':s=48000:d=${seconds} ${options} take.wav`
  );

/** The input of a 30 fps video that turns from black to white at `flashSeconds`. */
export const flashAt = (flashSeconds, seconds = 4) =>
  `-f lavfi -i color=black:s=160x96:r=30:d=${seconds},drawbox=c=white:t=fill:enable='gte(t,${flashSeconds})' -pix_fmt yuv420p`;

export const takeForm = (parts) =>
  formOf({
    recordingId: 'take-1',
    name: 'Friday set',
    presetName: 'Night Shift',
    packId: 'night',
    ...parts
  });

/** What a player would hear and see. */
export const played = (file) =>
  inFolder((run, path) => {
    writeFileSync(path('in'), file);
    const probe = (line) => JSON.parse(run('ffprobe', `-of json ${line}`));
    const { streams, format } = probe('-show_streams -show_format in');
    const pcm = run('ffmpeg', '-i in -vn -af aresample=first_pts=0 -f f32le -');
    const video = streams.find(({ codec_type }) => codec_type === 'video');
    const frames = video
      ? probe(
          '-f lavfi -i movie=in,signalstats -show_entries frame=pts_time:frame_tags'
        ).frames
      : [];
    const flash = frames.find(
      ({ tags }) => tags['lavfi.signalstats.YAVG'] > 128
    );
    return {
      format,
      video,
      codecs: streams.map(({ codec_name }) => codec_name).sort(),
      samples: new Float32Array(new Uint8Array(pcm).buffer),
      flashSeconds: flash && Number(flash.pts_time)
    };
  });

/** How far the difference between two sounds lies below the first, in dB. */
export function likenessDb(wanted, heard) {
  let [signal, error] = [0, 0];
  wanted.forEach((value, index) => {
    signal += value ** 2;
    error += (value - (heard[index] ?? 0)) ** 2;
  });
  return 10 * Math.log10(signal / error);
}
