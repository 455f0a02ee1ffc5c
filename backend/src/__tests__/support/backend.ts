/** Runs a suite on each database, with a fresh backend on loopback for every test. */
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildServer, openStore, readSettings } from '../..';
import { startSession } from '../../accounts/sessions';
import { createUser } from '../../accounts/users';
import { saveFile } from '../../store/files';
import { newId } from '../../store/keys';
import { startPostgres } from './postgres';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** A caller of the API. Each method answers `{ status, headers, body }`. */
export function callerOf(url, token) {
  const send =
    (method) =>
    async (path, body, headers = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(url + path, {
        method,
        redirect: 'manual',
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers
        }
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const type = response.headers.get('content-type') ?? '';
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: type.includes('json') && bytes.length ? JSON.parse(bytes) : bytes
      };
    };
  return {
    get: (path, headers) => send('GET')(path, undefined, headers),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE')
  };
}

/** Strings become fields, and buffers files. */
export function formOf(parts) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (Buffer.isBuffer(value)) form.append(name, new Blob([value]), 'file');
    else if (value !== undefined) form.append(name, String(value));
  }
  return form;
}

export const refusal = (status, code) => ({ status, body: { code } });

async function startBackend(env, options, cleanUps) {
  const settings = readSettings(env);
  let skewMs = 0;
  const store = {
    ...(await openStore(settings)),
    now: () => Date.now() + skewMs
  };
  const codes = new Map();
  const showCode = (email, code) => codes.set(email, code);
  const app = await buildServer({ store, settings, showCode, ...options });
  app.log.level = 'silent';
  cleanUps.push(() => app.close().then(store.close));
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  const guest = callerOf(url);
  const signedIn = ({ token, user }) => ({
    ...callerOf(url, token),
    ...user,
    token
  });
  return {
    env,
    url,
    store,
    codes,
    guest,
    wait: (ms) => (skewMs += ms),
    /** Through the routes, with the code that the console got. */
    async signIn(email) {
      await guest.post('/auth/email/start', { email });
      const code = codes.get(email);
      const { body } = await guest.post('/auth/email/finish', { email, code });
      return signedIn(body);
    },
    async newUser() {
      const email = `${randomUUID()}@example.com`;
      const user = await createUser(store.db, store.now(), email);
      return signedIn(await startSession(store.db, user, store.now()));
    },
    /** Skips the encoding, for tests that need many posts. Answers with the id. */
    async addPost(author, columns = {}) {
      const id = newId();
      const row = {
        id,
        author_id: author.id,
        recording_id: id,
        name: 'A take',
        preset_name: 'A preset',
        video_file: await saveFile(store, Buffer.from(id), `posts/${id}.mp4`),
        thumbnail_file: 'catalogue/cover.jpg',
        has_video: 0,
        duration_ms: 1000,
        created_at: store.now(),
        ...columns
      };
      await store.db.insertInto('posts').values(row).execute();
      return id;
    },
    /** Every row of every table, as text. */
    async dump() {
      const tables = await store.db.introspection.getTables();
      const rows = tables.map(({ name }) =>
        store.db.selectFrom(name).selectAll().execute()
      );
      return JSON.stringify(await Promise.all(rows));
    },
    mediaFiles: () =>
      readdirSync(store.mediaDir, { recursive: true }).filter((path) =>
        path.includes('.')
      ),
    scratchFiles: (options) => readdirSync(store.scratchDir, options)
  };
}

/**
 * `suite` gets `start(env, serverOptions)`, and `place()`: the settings of an
 * empty database and data folder. Starting on a backend's `env` shares its store.
 */
export function onEachDatabase(suite, databases = ['SQLite', 'PostgreSQL']) {
  describe.each(databases)('on %s', (database) => {
    let postgres;
    const cleanUps = [];
    if (database === 'PostgreSQL') {
      beforeAll(async () => (postgres = await startPostgres()));
      afterAll(() => postgres?.stop());
    }
    afterEach(async () => {
      while (cleanUps.length > 0) await cleanUps.pop()();
    });
    async function place() {
      const DATA_DIR = mkdtempSync(join(tmpdir(), 'backend-'));
      cleanUps.push(() => rmSync(DATA_DIR, { recursive: true, force: true }));
      return { DATA_DIR, DATABASE_URL: await postgres?.newDatabaseUrl() };
    }
    async function start(env = {}, options = {}) {
      const where = env.DATA_DIR ? {} : await place();
      return startBackend({ ...where, ...env }, options, cleanUps);
    }
    suite({ start, place, onCleanUp: (step) => cleanUps.push(step) });
  });
}

/** For what never touches the database. */
export const onOneDatabase = (suite) => onEachDatabase(suite, ['SQLite']);
