export function TutorialVideoScreen(): null {
  return null;
}
