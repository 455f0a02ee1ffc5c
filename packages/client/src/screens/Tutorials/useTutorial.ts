/** A tutorial as it was when its screen opened, so that a refresh never changes it midway. */
import { useState } from 'react';
import type { Tutorial } from 'shared';

import { useTutorials } from '../../data/tutorials';

export function useTutorial(id: string): Tutorial | undefined {
  const { data } = useTutorials();
  return useState(() => data?.find((tutorial) => tutorial.id === id))[0];
}
