/** Field types that take a value however a person would type it. */
import { z } from 'zod';

const MAX_SLUG_LENGTH = 60;

/** Drops case, spaces and punctuation, so that "One-Shot" is "oneShot". */
export function foldSpelling(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** "Café Kick" is "cafe-kick". A name with no Latin letter or digit has none. */
export function slugOf(name: string): string | undefined {
  const plain = name.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return plain
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g)
    ?.join('-');
}

/** Takes a number or a truth value that was put in quotes. */
export function unquoted<T>(schema: z.ZodType<T>): z.ZodType<T> {
  return z.preprocess((value) => {
    if (typeof value !== 'string') return value;
    if (/^(true|false)$/i.test(value)) return value.toLowerCase() === 'true';
    // Not "1.200": that is twelve hundred in much of the world.
    return /^-?\d+(\.00?)?$/.test(value) ? Number(value) : value;
  }, schema);
}

/** Takes a name such as 808 that was left without quotes. */
export function quoted(schema: z.ZodType<string>): z.ZodType<string> {
  return z.preprocess(
    (value) => (typeof value === 'number' ? String(value) : value),
    schema
  );
}

/** One of `choices`, in any spelling or by one of its other names. */
export function choice<T extends string>(
  choices: readonly T[],
  otherNames: Partial<Record<T, readonly string[]>> = {}
): z.ZodType<T> {
  const meant = (text: string): T | undefined =>
    choices.find((one) =>
      [one, ...(otherNames[one] ?? [])]
        .map(foldSpelling)
        .includes(foldSpelling(text))
    );
  return z.preprocess(
    (value) => (typeof value === 'string' ? (meant(value) ?? value) : value),
    z.enum(choices)
  );
}

/** A day, which starts at midnight UTC, or a moment with its time zone. */
export const momentField = z
  .string()
  .transform((text) =>
    text.replace(' ', 'T').replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
  )
  .pipe(
    z.union(
      [z.iso.date(), z.iso.datetime({ offset: true })],
      'Use a day like 2030-01-31, or a time with its zone like 2030-01-31T18:00+01:00'
    )
  )
  .transform((text) => new Date(text).toISOString());
