/** Words a schema's complaints for an editor rather than a programmer. */
import type { z } from 'zod';

const KINDS: Record<string, string> = {
  string: 'text in quotes',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list in [ ]',
  object: 'a set of fields in { }'
};

function shown(value: unknown): string {
  const text = JSON.stringify(value);
  return text.length > 40 ? `${text.slice(0, 40)}…` : text;
}

function bounded(bound: string, origin: string, input: unknown): string {
  if (typeof input === 'number') return `Must be ${bound}, not ${input}`;
  const { length } = input as string | unknown[];
  if (length === 0) return 'Is empty';
  const unit = origin === 'string' ? 'characters' : 'entries';
  return `Must have ${bound} ${unit}, not ${length}`;
}

export function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  const { input } = issue;
  if (input === undefined) return 'Is missing';
  switch (issue.code) {
    case 'invalid_type':
      return `Must be ${KINDS[issue.expected] ?? issue.expected}, not ${shown(input)}`;
    case 'invalid_value':
      return `Must be one of ${issue.values.map(String).join(', ')}, not ${shown(input)}`;
    case 'too_small':
      return bounded(`at least ${issue.minimum}`, issue.origin, input);
    case 'too_big':
      return bounded(`at most ${issue.maximum}`, issue.origin, input);
    default:
      return undefined;
  }
}
