/** The built-in packs. The starter leads, so that it is rendered first. */
import type { Recipe } from '../score';
import { firstLight } from './first-light';

export const RECIPES: readonly Recipe[] = [firstLight];
