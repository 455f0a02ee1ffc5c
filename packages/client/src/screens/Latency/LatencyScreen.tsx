export function LatencyScreen(): null {
  return null;
}
