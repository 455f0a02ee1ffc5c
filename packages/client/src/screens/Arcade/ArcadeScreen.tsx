export function ArcadeScreen(): null {
  return null;
}
