export function PadsScreen(): null {
  return null;
}
