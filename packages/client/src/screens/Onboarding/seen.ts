/** Whether the player has pressed Start, after which the cards never show again. */
import { z } from 'zod';

import { storedValue } from '../../data/keyValue';

export const onboardingSeen = storedValue({
  key: 'onboarding-seen',
  version: 1,
  schema: z.boolean()
});
