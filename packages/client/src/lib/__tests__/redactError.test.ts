import fc from 'fast-check';

import { redactError } from '../redactError';

const textOf = (error) =>
  JSON.stringify(error, Object.getOwnPropertyNames(error));

function hermesError(message, fields = {}) {
  const error = Object.assign(new TypeError(message), fields);
  error.stack = [
    `TypeError: ${message}`,
    '    at saveTake (address at /var/containers/0A1B/DjBeatMaking.app/main.jsbundle:1:5120)',
    '    at forEach (native)',
    '    at ?anon_0_ (address at index.android.bundle:1:77)'
  ].join('\n');
  return error;
}

describe('a redacted error', () => {
  it('keeps the class and the places in the bundle, without their folders', () => {
    expect(redactError(hermesError('No file "For Sam.wav"')).stack).toBe(
      [
        'Error: TypeError',
        '    at saveTake (address at main.jsbundle:1:5120)',
        '    at ?anon_0_ (address at index.android.bundle:1:77)'
      ].join('\n')
    );
  });

  it('keeps the code and HTTP status of the error and of its cause', () => {
    const cause = hermesError('refused', { code: 'too_large', status: 413 });
    const error = new Error('Could not upload', { cause });
    expect(redactError(error).message).toBe('Error < TypeError too_large 413');
  });

  it('drops a name, code or status that is data and not a label', () => {
    const fields = { name: 'sam@example.com', code: 'q7Zx91k', status: 482913 };
    expect(redactError(hermesError('', fields)).message).toBe('Error');
  });

  it('drops a line of the message that looks like a frame', () => {
    const error = hermesError('Bad name:\n    at Sams party (mix.js:1:2)');
    expect(textOf(redactError(error))).not.toContain('Sams');
  });

  it('ends a chain of causes that loops', () => {
    const error = new Error('again');
    error.cause = error;
    expect(redactError(error).message).toBe('Error < Error < Error < Error');
  });

  it('is the same whatever the message and the attached data say', () => {
    const plain = textOf(redactError(hermesError('')));
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.json(), (text, data) => {
        const error = hermesError(text, { config: data, path: text });
        expect(textOf(redactError(error))).toBe(plain);
      })
    );
  });

  it('can be made of anything thrown, and always has a frame', () => {
    fc.assert(
      fc.property(fc.anything({ withNullPrototype: true }), (thrown) => {
        expect(redactError(thrown).stack).toMatch(/^Error: Thrown_.*\n {4}at /);
      })
    );
  });
});
