export function PackDetailScreen(): null {
  return null;
}
