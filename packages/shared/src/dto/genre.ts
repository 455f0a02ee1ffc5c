/** The 14 genres, in the order in which Library offers them. */
import { z } from 'zod';

export const GENRES = [
  'trap',
  'dubstep',
  'electro-house',
  'big-room-house',
  'deep-house',
  'trance',
  'drum-and-bass',
  'progressive',
  'harder-styles',
  'techno',
  'tropical-house',
  'future-bass',
  'glitch-hop',
  'downtempo-minimal'
] as const;

export const genreSchema = z.enum(GENRES);
export type Genre = z.infer<typeof genreSchema>;
