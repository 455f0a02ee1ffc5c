// Property tests run from one seed, so that a failure repeats. SEED tries another.
require('fast-check').configureGlobal({
  seed: Number(process.env.SEED ?? 1212)
});
