/** The first page of each feed, kept for use offline. Only the viewer who fetched them gets them. */
import {
  type FeedTab,
  feedTabSchema,
  type PostPage,
  postPageSchema
} from 'shared';
import { z } from 'zod';

import { reportError } from '../../lib/crashReports';
import { storedValue } from '../keyValue';
import { withKnownLike } from './knownLikes';
import { viewerIdNow } from './viewer';

type Pages = Partial<Record<FeedTab, PostPage>>;

const stored = storedValue({
  key: 'feeds',
  version: 1,
  schema: z.object({
    viewerId: z.string().nullable(),
    pages: z.partialRecord(feedTabSchema, postPageSchema)
  }),
  isCache: true
});

function read(): Pages {
  const value = stored.read();
  return value?.viewerId === viewerIdNow() ? value.pages : {};
}

function write(pages: Pages, amend = (page: PostPage) => page): void {
  for (const tab of feedTabSchema.options) {
    const page = pages[tab];
    if (!page) continue;
    pages[tab] = amend({ ...page, posts: page.posts.map(withKnownLike) });
  }
  try {
    stored.write({ viewerId: viewerIdNow(), pages });
  } catch (error) {
    // A full disk costs the cache, not the list.
    reportError(error);
  }
}

export function storedPage(tab: FeedTab): PostPage | undefined {
  return read()[tab];
}

export function storePage(tab: FeedTab, page: PostPage): void {
  write({ ...read(), [tab]: page });
}

/** Brings their likes up to date, and applies `amend` to each. */
export function amendStoredPages(amend?: (page: PostPage) => PostPage): void {
  write(read(), amend);
}

export const forgetStoredPages = stored.remove;
