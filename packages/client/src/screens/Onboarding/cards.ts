/** The three cards, and the pads that each one's picture lights. */
import type { Glyph } from '../../components';

export interface WelcomeCard {
  name: 'loops' | 'effects' | 'more';
  /** By place in the picture, counted from the top left. */
  litPads: Partial<Record<number, Glyph>>;
}

export const CARDS: WelcomeCard[] = [
  {
    name: 'loops',
    litPads: { 0: 'loop', 3: 'loop', 5: 'loop', 10: 'oneShot' }
  },
  {
    name: 'effects',
    litPads: { 1: 'sliders', 5: 'metronome', 6: 'sequencer', 11: 'record' }
  },
  {
    name: 'more',
    litPads: { 2: 'tutorials', 4: 'star', 6: 'arcade', 9: 'heart' }
  }
];
