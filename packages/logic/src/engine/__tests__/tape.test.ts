import fc from 'fast-check';

import { pitchRate } from '../curves';
import { frameAt, positionAt, startTape, tapeFrom, withRates } from '../tape';

const frames = fc.nat(30_000_000);
const rates = fc.integer({ min: -12, max: 12 }).map(pitchRate);
const tapes = fc
  .array(fc.record({ frame: frames, rate: rates }))
  .map((changes) =>
    withRates(
      startTape(1),
      changes.sort((a, b) => a.frame - b.frame)
    )
  );

test('frameAt undoes positionAt', () => {
  fc.assert(
    fc.property(
      tapes,
      frames,
      (tape, frame) => frameAt(tape, positionAt(tape, frame)) === frame
    )
  );
});

test('a change of rate moves nothing that came before it', () => {
  fc.assert(
    fc.property(tapes, frames, rates, (tape, frame, rate) => {
      const changed = withRates(tape, [{ frame: 30_000_000, rate }]);
      return positionAt(changed, frame) === positionAt(tape, frame);
    })
  );
});

test('forgetting the past moves nothing that comes after it', () => {
  fc.assert(
    fc.property(
      tapes,
      frames,
      frames,
      (tape, from, later) =>
        positionAt(tapeFrom(tape, from), from + later) ===
        positionAt(tape, from + later)
    )
  );
});
