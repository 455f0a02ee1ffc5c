/** Receives a multipart form, streaming its files to disk so that memory stays flat. */
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';

import type { Store } from '../store/store';
import { Refusal } from './refusal';

const FIELD_LIMITS = { fields: 16, fieldSize: 1024 };
/** Room for the fields and the part headers. */
const ENVELOPE_BYTES = 64_000;

/** The files that a form may hold, by name, with the most bytes of each. */
type FileLimits = Record<string, number>;

export interface Form {
  fields: Record<string, unknown>;
  /** Paths, by name. */
  files: Record<string, string | undefined>;
  /** Removed afterwards, so the handler may work in it too. */
  folder: string;
}

function cappedAt(maxBytes: number, name: string) {
  return async function* (chunks: AsyncIterable<Buffer>) {
    let bytes = 0;
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (bytes > maxBytes) {
        throw new Refusal('too_large', `${name} is over ${maxBytes} bytes.`);
      }
      yield chunk;
    }
  };
}

async function receive(
  request: FastifyRequest,
  limits: FileLimits,
  folder: string
): Promise<Form> {
  const maxBytes = Object.values(limits).reduce(
    (a, b) => a + b,
    ENVELOPE_BYTES
  );
  if (Number(request.headers['content-length']) > maxBytes) {
    throw new Refusal('too_large', `The form is over ${maxBytes} bytes.`);
  }
  const form: Form = { fields: {}, files: {}, folder };
  const options = { limits: { ...FIELD_LIMITS, fileSize: maxBytes } };
  for await (const part of request.parts(options)) {
    const name = part.fieldname;
    if (part.type === 'field') {
      form.fields[name] = part.value;
      continue;
    }
    const limit = limits[name];
    if (!limit || form.files[name]) {
      throw new Refusal('invalid_request', `Unexpected file "${name}".`);
    }
    const path = (form.files[name] = join(folder, name));
    await pipeline(part.file, cappedAt(limit, name), createWriteStream(path));
  }
  return form;
}

/** A failed disk is our fault. Anything else is a form that was malformed or cut off. */
function blame(error: NodeJS.ErrnoException): Error {
  if (error instanceof Refusal || error.syscall) return error;
  return new Refusal('invalid_request', `Unreadable form: ${error.message}`);
}

export async function withForm<Result>(
  store: Store,
  request: FastifyRequest,
  limits: FileLimits,
  handle: (form: Form) => Promise<Result>
): Promise<Result> {
  const folder = await mkdtemp(join(store.scratchDir, 'form-'));
  try {
    const form = await receive(request, limits, folder).catch(
      (error: Error) => {
        // A caller that is still sending reads our answer only if we keep reading.
        request.raw.unpipe().resume();
        throw blame(error);
      }
    );
    return await handle(form);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
