/**
 * The packs that the backend lists. The stored copy keeps its ETag, so an
 * unchanged list is neither sent, validated nor stored again.
 */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosResponseTransformer } from 'axios';
import { type Pack, packSchema } from 'shared';
import { z } from 'zod';

import { request } from '../../lib/api';
import { cachedQuery, queryClient } from '../../lib/queries';
import { storedValue } from '../keyValue';

const QUERY_KEY = ['packs'];
const NOT_MODIFIED = 304;

const catalogueSchema = z.object({
  etag: z.string().optional(),
  packs: z.array(packSchema)
});
type Catalogue = z.infer<typeof catalogueSchema>;

const answerSchema = z
  .object({ etag: z.string().optional(), items: z.array(z.unknown()) })
  .nullable();

const stored = storedValue({
  key: 'packs',
  version: 1,
  schema: catalogueSchema,
  isCache: true
});

const known = (): Catalogue | undefined => queryClient.getQueryData(QUERY_KEY);

const withEtag: AxiosResponseTransformer = (body: string, headers, status) => {
  if (status === NOT_MODIFIED) return null;
  try {
    return {
      etag: headers.etag as unknown,
      items: JSON.parse(body) as unknown
    };
  } catch {
    return body;
  }
};

async function fetchCatalogue(signal: AbortSignal): Promise<Catalogue> {
  const last = known();
  const answer = await request(answerSchema, {
    url: '/packs?include=arcade',
    signal,
    headers: { 'If-None-Match': last?.etag },
    transformResponse: withEtag,
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED
  });
  if (!answer) return last ?? { packs: [] };
  const readable = answer.items.flatMap(
    (item) => packSchema.safeParse(item).data ?? []
  );
  const packs = [...new Map(readable.map((pack) => [pack.id, pack])).values()];
  // A later version may understand what was skipped, so it must ask afresh.
  const isWhole = packs.length === answer.items.length;
  return isWhole ? { etag: answer.etag, packs } : { packs };
}

const catalogueQuery = cachedQuery(
  QUERY_KEY,
  {
    ...stored,
    write: (catalogue) => catalogue !== known() && stored.write(catalogue)
  },
  fetchCatalogue
);

const packsOf = (catalogue: Catalogue): Pack[] => catalogue.packs;

/** Every listed pack, the arcade's included, newest first. */
export function useCatalogue(): UseQueryResult<Pack[]> {
  return useQuery({ ...catalogueQuery, select: packsOf });
}

export function refreshCatalogue(): Promise<void> {
  return queryClient.refetchQueries({ queryKey: QUERY_KEY });
}

/** The pack may have been republished since this listing was taken. */
export function latestListing(pack: Pack): Pack {
  return known()?.packs.find(({ id }) => id === pack.id) ?? pack;
}
