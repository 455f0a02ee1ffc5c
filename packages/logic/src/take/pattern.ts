/** Edits to a scene's step pattern. Rows that an edit leaves alone stay the same objects. */
import { PADS_PER_SCENE, type Pattern, type SceneIndex } from 'shared';

const emptySteps = (length: number): boolean[][] =>
  Array.from({ length: PADS_PER_SCENE }, () =>
    new Array<boolean>(length).fill(false)
  );

export function blankPattern(
  presetId: string,
  sceneIndex: SceneIndex
): Pattern {
  return { presetId, sceneIndex, length: 16, swing: 0, steps: emptySteps(16) };
}

export function hasSteps({ steps }: Pattern): boolean {
  return steps.some((row) => row.includes(true));
}

export function withoutSteps(pattern: Pattern): Pattern {
  return { ...pattern, steps: emptySteps(pattern.length) };
}

export function withStepToggled(
  pattern: Pattern,
  pad: number,
  step: number
): Pattern {
  const steps = pattern.steps.map((row, index) =>
    index === pad ? row.map((isOn, at) => (at === step ? !isOn : isOn)) : row
  );
  return { ...pattern, steps };
}

/** A longer pattern repeats what it had, so it sounds the same until edited. */
export function withLength(
  pattern: Pattern,
  length: Pattern['length']
): Pattern {
  const steps = pattern.steps.map((row) =>
    Array.from({ length }, (_, step) => row[step % row.length] === true)
  );
  return { ...pattern, length, steps };
}

/** Whether that length would drop a step that is not a repeat of one it keeps. */
export function losesSteps(
  { steps }: Pattern,
  length: Pattern['length']
): boolean {
  return steps.some((row) =>
    row.some((isOn, step) => isOn && !row[step % length])
  );
}
