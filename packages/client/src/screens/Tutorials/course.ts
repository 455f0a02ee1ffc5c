/** The order in which tutorials are taken: level by level, each in the backend's order. */
import { type Tutorial, tutorialSchema } from 'shared';

export const SCREEN_OF_KIND = {
  video: 'TutorialVideo',
  interactive: 'Lesson'
} as const;

export interface LevelSection {
  level: Tutorial['level'];
  data: Tutorial[];
}

export function byLevel(tutorials: Tutorial[]): LevelSection[] {
  return tutorialSchema.shape.level.options
    .map((level) => ({
      level,
      data: tutorials.filter((tutorial) => tutorial.level === level)
    }))
    .filter(({ data }) => data.length > 0);
}

/** Offline, videos are passed over. */
export function tutorialAfter(
  id: string,
  tutorials: Tutorial[],
  isOnline: boolean
): Tutorial | undefined {
  const course = byLevel(tutorials).flatMap(({ data }) => data);
  return course
    .slice(course.findIndex((tutorial) => tutorial.id === id) + 1)
    .find(({ kind }) => isOnline || kind !== 'video');
}
