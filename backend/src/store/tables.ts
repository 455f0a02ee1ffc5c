/** The tables as the migrations leave them. Times are milliseconds since 1970. */
import type { Kysely } from 'kysely';

/** SQLite has no booleans, so both databases hold 0 or 1. */
type Flag = 0 | 1;

export interface Tables {
  /** One row. Every change to packs or tutorials raises it. */
  catalogue: { revision: number };
  packs: {
    id: string;
    /** The `Pack` as JSON. */
    listing: string;
    released_at: number;
    cover_file: string;
    /** A withdrawn pack keeps its row and its cover, and lets go of these two. */
    archive_file: string | null;
    preview_file: string | null;
    is_withdrawn: Flag;
  };
  presets: { id: string; pack_id: string };
  tutorials: {
    id: string;
    /** The `Tutorial` as JSON. */
    listing: string;
    position: number;
    video_file: string | null;
    is_withdrawn: Flag;
  };
  /** Files to remove at `due_at`, unless a row uses them by then. */
  file_checks: { file: string; due_at: number };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
