export function TracksScreen(): null {
  return null;
}
