/** Converts one channel to 48 kHz, on a thread of `resample`'s pool. */
import { ConverterType, create } from '@alexanderolsen/libsamplerate-js';
import { SAMPLE_RATE_HZ } from 'shared';

export interface Channel {
  rateHz: number;
  samples: Float32Array;
}

export default async function convert({
  rateHz,
  samples
}: Channel): Promise<Float32Array> {
  const converter = await create(1, rateHz, SAMPLE_RATE_HZ, {
    // The medium filter is three times as fast, and going down it dulls nothing audible.
    converterType:
      rateHz > SAMPLE_RATE_HZ
        ? ConverterType.SRC_SINC_MEDIUM_QUALITY
        : ConverterType.SRC_SINC_BEST_QUALITY
  });
  const converted = converter.simple(samples);
  converter.destroy();
  return converted;
}
