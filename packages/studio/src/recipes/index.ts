/** The built-in packs, in the order in which they are rendered: the starter, then newest first. */
import type { Recipe } from '../score';
import { anvil } from './anvil';
import { blackIce } from './black-ice';
import { concrete } from './concrete';
import { faultLine } from './fault-line';
import { firstLight } from './first-light';
import { highScore } from './high-score';
import { litmus } from './litmus';
import { liveWire } from './live-wire';
import { longWayHome } from './long-way-home';
import { looseScrews } from './loose-screws';
import { mainStage } from './main-stage';
import { paperMoon } from './paper-moon';
import { saltWater } from './salt-water';
import { stratosphere } from './stratosphere';
import { sugarRush } from './sugar-rush';
import { undertow } from './undertow';

export const RECIPES: readonly Recipe[] = [
  firstLight,
  sugarRush,
  undertow,
  blackIce,
  faultLine,
  stratosphere,
  mainStage,
  concrete,
  anvil,
  saltWater,
  liveWire,
  longWayHome,
  litmus,
  looseScrews,
  paperMoon,
  highScore
];
