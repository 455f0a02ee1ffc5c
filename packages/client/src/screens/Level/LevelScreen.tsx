export function LevelScreen(): null {
  return null;
}
