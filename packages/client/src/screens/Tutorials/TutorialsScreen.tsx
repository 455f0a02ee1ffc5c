export function TutorialsScreen(): null {
  return null;
}
