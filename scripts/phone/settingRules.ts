/** The two ways in which a native setting is checked: by its parsed shape, or by its line. */
import { XMLValidator } from 'fast-xml-parser';
import type { ZodType } from 'zod';

import { read } from './project';

export const URL_SCHEME = 'djbeatmaking';

export function shapeFaults(
  clientDir: string,
  file: string,
  parse: (xml: string) => unknown,
  schema: ZodType
): string[] {
  const xml = read(clientDir, file);
  // Both parsers forgive what the phones' build tools refuse.
  const syntax = XMLValidator.validate(xml);
  if (syntax !== true) return [`${file}:${syntax.err.line}: ${syntax.err.msg}`];

  const issues = schema.safeParse(parse(xml)).error?.issues ?? [];
  return issues.map(
    (issue) => `${file}: ${issue.path.join('.')}: ${issue.message}`
  );
}

/** For Ruby, Groovy, Swift and Kotlin, which Node cannot parse. A comment does not count. */
export function missingLines(
  clientDir: string,
  required: Record<string, string[]>
): string[] {
  return Object.entries(required).flatMap(([file, lines]) => {
    const code = read(clientDir, file).replace(/^\s*(#|\/\/).*/gm, '');
    return lines
      .filter((line) => !code.includes(line))
      .map((line) => `${file} lacks ${line}`);
  });
}
