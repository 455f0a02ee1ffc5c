/** What commands print. Results go to stdout; progress and notes go to stderr. */
import type { ImportOptions } from 'studio';

const CLEAR_LINE = '\r\x1b[K';

/** Text from files and users must not be able to steer the terminal. */
const printable = (text: string): string => text.replace(/\p{Cc}/gu, ' ');

/** A failed connection has an empty message, and its causes in `errors`. */
export function messageOf(error: unknown): string {
  if (error instanceof AggregateError && !error.message) {
    return error.errors.map(messageOf).join('; ');
  }
  const message = error instanceof Error ? error.message : String(error);
  return message.split('\n').map(printable).join('\n');
}

export function printTable(
  headings: string[],
  rows: (string | number)[][]
): void {
  const lines = [headings, ...rows].map((row) =>
    row.map((cell) => printable(String(cell)))
  );
  const widths = headings.map((_, column) =>
    Math.max(...lines.map((cells) => cells[column]?.length ?? 0))
  );
  for (const cells of lines) {
    const padded = cells.map((cell, column) =>
      cell.padEnd(widths[column] ?? 0)
    );
    console.log(padded.join('  ').trimEnd());
  }
}

/** A counter on a terminal; elsewhere, a line as each step begins. */
export const showImport: ImportOptions = {
  onProgress(step, done, total) {
    if (process.stderr.isTTY) {
      const end = done === total ? '\n' : '';
      process.stderr.write(
        `${CLEAR_LINE}${step} sounds: ${done} of ${total}${end}`
      );
    } else if (done === 1) {
      console.error(`${step} ${total} sound${total > 1 ? 's' : ''}…`);
    }
  },
  onNote(note) {
    console.error(
      `${process.stderr.isTTY ? CLEAR_LINE : ''}Note: ${printable(note)}`
    );
  }
};
