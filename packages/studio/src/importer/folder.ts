/**
 * Finds and reads a folder's files. Names match as they do on the editor's own
 * computer: Windows ignores case and writes `\`, and macOS stores accents apart
 * from their letters.
 */
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { FileProblem } from './findings';

const MAX_FILE_BYTES = 100_000_000;

const comparable = (name: string): string => name.normalize().toLowerCase();
const namesIn = (folder: string): Promise<string[]> =>
  readdir(folder).catch(() => []);

export async function requireFolder(folder: string): Promise<void> {
  const found = await stat(folder).catch(() => undefined);
  if (found?.isDirectory()) return;
  throw new Error(
    found
      ? `${folder} is a file. Give the folder that holds it.`
      : `There is no folder at ${folder}.`
  );
}

function onlyOne(names: string[]): string | undefined {
  if (names.length < 2) return names[0];
  throw new FileProblem(`could be ${names.join(' or ')}. Keep one of them`);
}

async function locate(folder: string, name: string): Promise<string> {
  const parts = name.split(/[/\\]/).filter((part) => part && part !== '.');
  if (path.win32.isAbsolute(name) || parts.includes('..')) {
    throw new FileProblem('is outside the folder. Copy it in');
  }
  let file = folder;
  for (const part of parts) {
    const names = await namesIn(file);
    const match = names.includes(part)
      ? part
      : onlyOne(names.filter((one) => comparable(one) === comparable(part)));
    if (!match) throw new FileProblem('is not in the folder');
    file = path.join(file, match);
  }
  return file;
}

export async function readFolderFile(
  folder: string,
  name: string,
  maxBytes = MAX_FILE_BYTES
): Promise<Buffer> {
  const file = await locate(folder, name);
  const unreadable = (error: NodeJS.ErrnoException): never => {
    throw new FileProblem(`cannot be read (${error.code})`);
  };
  const found = await stat(file).catch(unreadable);
  if (!found.isFile()) throw new FileProblem('is not a file');
  if (found.size === 0) throw new FileProblem('is empty');
  if (found.size > maxBytes) {
    throw new FileProblem(`is larger than the limit of ${maxBytes / 1e6} MB`);
  }
  return readFile(file).catch(unreadable);
}

/** The name of the one file in `folder` that matches, if there is any. */
export async function findOptionalFile(
  folder: string,
  pattern: RegExp
): Promise<string | undefined> {
  return onlyOne((await namesIn(folder)).filter((name) => pattern.test(name)));
}
