/**
 * The copy of an error that may leave the phone. A message can quote anything,
 * and no pattern finds a recording's name in free text, so the message is
 * dropped whole. What stays is written by programmers: the error's class, its
 * code, an HTTP status, and where in the bundle it was thrown.
 */

/** Words only: a token has digits, and an address or a path has punctuation. */
const LABEL = /^[A-Za-z_]{1,40}$/;

/** A Hermes or V8 frame: the function, the file's own name, and the position. */
const FRAME =
  /^\s+at ([\w$.?<> ]+) \((address at )?(?:.*\/)?([\w.-]+\.(?:jsbundle|bundle|js|tsx?))(:\d+:\d+)\)$/;

const MAX_CAUSES = 3;

function field(value: unknown, key: string): unknown {
  return (Object(value) as Record<string, unknown>)[key];
}

function label(value: unknown): string | undefined {
  return typeof value === 'string' && LABEL.test(value) ? value : undefined;
}

function kindOf(thrown: unknown): string {
  if (!(thrown instanceof Error)) return `Thrown_${typeof thrown}`;
  return label(thrown.name) ?? 'Error';
}

/** Reads like `ApiError too_large 413 < AxiosError ERR_BAD_REQUEST 413`. */
function summarise(thrown: unknown, causesLeft: number): string {
  const status = field(thrown, 'status');
  const isHttpStatus =
    typeof status === 'number' && /^\d{3}$/.test(`${status}`);
  const summary = [kindOf(thrown), label(field(thrown, 'code'))]
    .concat(isHttpStatus ? `${status}` : [])
    .filter(Boolean)
    .join(' ');
  const cause = field(thrown, 'cause');
  return cause === undefined || causesLeft === 0
    ? summary
    : `${summary} < ${summarise(cause, causesLeft - 1)}`;
}

function framesOf(thrown: unknown): string[] {
  if (!(thrown instanceof Error) || typeof thrown.stack !== 'string') return [];
  // The stack starts with the message, whose lines could pass for frames.
  const messageLines = new Set(`${thrown.message}`.split('\n'));
  return thrown.stack
    .split('\n')
    .filter((line) => !messageLines.has(line) && FRAME.test(line))
    .map((line) => line.replace(FRAME, '    at $1 ($2$3$4)'));
}

export function redactError(thrown: unknown): Error {
  const redacted = new Error(summarise(thrown, MAX_CAUSES));
  const frames = framesOf(thrown);
  // Crashlytics drops an error without frames: the reporter's own stand in.
  redacted.stack = [
    `Error: ${redacted.message}`,
    ...(frames.length > 0 ? frames : framesOf(redacted))
  ].join('\n');
  return redacted;
}
