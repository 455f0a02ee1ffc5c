// The importer's FLAC codec loads asynchronously, so it runs in a thread to wait for.
require('tsx/cjs');
const { runAsWorker } = require('synckit');

const { frameCount } = require('../../packages/studio/src/importer/audio/clip');
const flac = require('../../packages/studio/src/importer/audio/flac');

const JOBS = {
  encode: flac.encodeFlac,
  countFrames: async (file) =>
    frameCount(await flac.decodeFlac(Buffer.from(file)))
};

runAsWorker((job, input) => JOBS[job](input));
