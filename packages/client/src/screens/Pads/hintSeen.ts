/** Whether the pad screen has shown its hint. */
import { z } from 'zod';

import { storedValue } from '../../data/keyValue';

export const hintSeen = storedValue({
  key: 'pads-hint-seen',
  version: 1,
  schema: z.boolean()
});
