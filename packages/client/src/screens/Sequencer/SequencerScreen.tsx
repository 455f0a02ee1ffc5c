export function SequencerScreen(): null {
  return null;
}
