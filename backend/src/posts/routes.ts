/** The community's routes. Guests may read; everything else needs an account. */
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import {
  feedQuerySchema,
  MAX_UPLOAD_AUDIO_BYTES,
  MAX_UPLOAD_VIDEO_BYTES,
  pageQuerySchema,
  type Post,
  reportSchema,
  uploadFieldsSchema
} from 'shared';

import { actAs, callerId, viewerId } from '../accounts/sessions';
import { withForm } from '../http/form';
import { countUse } from '../http/rateLimit';
import { idIn, parseInput, Refusal } from '../http/refusal';
import type { ServerOptions } from '../options';
import { sweepFiles } from '../store/files';
import type { Store } from '../store/store';
import { type FeedRequest, readPost } from './feed';
import { feedJson } from './feedJson';
import { setLike } from './likes';
import { lockPost } from './lock';
import { publishTake } from './publish';
import { deletePosts } from './removal';
import { reportPost } from './reports';

const UPLOAD_FILES = {
  audio: MAX_UPLOAD_AUDIO_BYTES,
  video: MAX_UPLOAD_VIDEO_BYTES
};

async function upload(store: Store, request: FastifyRequest): Promise<Post> {
  const userId = await callerId(store, request);
  await countUse(store, 'uploadsByUser', userId);
  return withForm(store, request, UPLOAD_FILES, ({ fields, files, folder }) => {
    const take = parseInput(uploadFieldsSchema, fields);
    if (!files.audio) {
      throw new Refusal('invalid_audio', 'The file "audio" is missing.');
    }
    // The connection is silent while the MP4 is made, and that is no stall.
    request.socket.setTimeout(0);
    const paths = { audioPath: files.audio, videoPath: files.video, folder };
    return publishTake(store, userId, { ...take, ...paths });
  });
}

async function deleteOwn(store: Store, userId: string, postId: string) {
  await actAs(store, userId, async (db) => {
    if ((await lockPost(db, postId)).author_id !== userId) {
      throw new Refusal('forbidden', 'Only its author may delete a post.');
    }
    await deletePosts(db, store.now(), 'id', postId);
  });
  await sweepFiles(store);
}

export function postRoutes(
  app: FastifyInstance,
  { store }: ServerOptions
): void {
  async function sendFeed(reply: FastifyReply, feed: FeedRequest) {
    const json = await feedJson(store, feed);
    return reply.type('application/json; charset=utf-8').send(json);
  }

  app.get('/feed', async (request, reply) => {
    const { tab, page } = parseInput(feedQuerySchema, request.query);
    const viewer = await viewerId(store, request);
    return sendFeed(reply, { list: tab, page, viewer });
  });

  app.get('/users/:id/posts', async (request, reply) => {
    const { page } = parseInput(pageQuerySchema, request.query);
    const viewer = await viewerId(store, request);
    const authorId = idIn(request);
    return sendFeed(reply, { list: 'author', page, viewer, authorId });
  });

  app.get('/posts/:id', async (request) =>
    readPost(store.db, await viewerId(store, request), idIn(request))
  );

  app.post('/recordings', (request) => upload(store, request));

  app.route({
    method: ['POST', 'DELETE'],
    url: '/posts/:id/like',
    async handler(request) {
      const userId = await callerId(store, request);
      return actAs(store, userId, (db) =>
        setLike(db, userId, idIn(request), request.method === 'POST')
      );
    }
  });

  app.post('/posts/:id/report', async (request, reply) => {
    const userId = await callerId(store, request);
    const { reason } = parseInput(reportSchema, request.body);
    await actAs(store, userId, (db) =>
      reportPost(db, userId, idIn(request), reason)
    );
    return reply.code(204).send();
  });

  app.delete('/posts/:id', async (request, reply) => {
    await deleteOwn(store, await callerId(store, request), idIn(request));
    return reply.code(204).send();
  });
}
