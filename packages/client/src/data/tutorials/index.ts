/** The tutorials that the backend lists. The stored copy lets lessons be played offline. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Tutorial, tutorialSchema } from 'shared';
import { z } from 'zod';

import { request } from '../../lib/api';
import { cachedQuery } from '../../lib/queries';
import { storedValue } from '../keyValue';

/** Skips what this version cannot read, so that one such entry hides no other. */
const listSchema = z
  .array(z.unknown())
  .transform((items) =>
    items.flatMap((item) => tutorialSchema.safeParse(item).data ?? [])
  );

const tutorialsQuery = cachedQuery(
  ['tutorials'],
  storedValue({
    key: 'tutorials',
    version: 1,
    schema: listSchema,
    isCache: true
  }),
  (signal) => request(listSchema, { url: '/tutorials', signal })
);

export function useTutorials(): UseQueryResult<Tutorial[]> {
  return useQuery(tutorialsQuery);
}
