/** How late this player's taps arrive on this device. Levels and lessons subtract it. */
import { z } from 'zod';

import { storedValue } from '../keyValue';
import { storedState } from '../storedState';

export const latencyOffsetMs = storedState(
  storedValue({
    key: 'latency-offset',
    version: 1,
    schema: z.int().min(-1000).max(1000)
  }),
  0
);
