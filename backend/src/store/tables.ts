/** The tables as the migrations leave them. Times are milliseconds since 1970. */
import type { Generated, Kysely } from 'kysely';
import type { ReportReason, SocialStart } from 'shared';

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

  users: {
    id: string;
    handle: string;
    /** Only ever an address that its owner has proved. */
    email: string | null;
    avatar_file: string | null;
    created_at: number;
  };
  identities: { issuer: string; subject: string; user_id: string };
  sessions: { token_hash: string; user_id: string; expires_at: number };
  email_codes: {
    email: string;
    salt: string;
    code_hash: string;
    tries_left: number;
    expires_at: number;
  };
  /** A browser that is away at a provider. */
  social_attempts: {
    state_hash: string;
    provider: string;
    client: SocialStart['client'];
    secret_hash: string;
    verifier: string;
    expires_at: number;
  };
  /** A browser that has come back, until the app trades its code. */
  social_codes: {
    code_hash: string;
    secret_hash: string;
    issuer: string;
    subject: string;
    email: string | null;
    expires_at: number;
  };
  rate_windows: { key_hash: string; uses: number; expires_at: number };

  posts: {
    id: string;
    author_id: string;
    recording_id: string;
    name: string;
    preset_name: string;
    video_file: string;
    thumbnail_file: string;
    has_video: Flag;
    duration_ms: number;
    like_count: Generated<number>;
    /** Cleared after a week, which keeps old hits out of Top's index. */
    is_recent: Generated<Flag>;
    created_at: number;
  };
  likes: { user_id: string; post_id: string };
  blocks: { user_id: string; blocked_id: string };
  reports: { user_id: string; post_id: string; reason: ReportReason };

  /** A user has no row until the first entry. */
  wallets: {
    user_id: string;
    /** `WalletEntry[]` as JSON. */
    entries: string;
  };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
