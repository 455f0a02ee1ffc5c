/** Accounts, sign-in, posts and what people do with them. */
export const statements = [
  `create table users (
    id text primary key,
    handle text not null unique,
    email text unique,
    avatar_file text,
    created_at bigint not null
  )`,
  `create index users_by_avatar on users (avatar_file)`,
  `create table identities (
    issuer text not null,
    subject text not null,
    user_id text not null references users (id) on delete cascade,
    primary key (issuer, subject)
  )`,
  `create index identities_by_user on identities (user_id)`,
  `create table sessions (
    token_hash text primary key,
    user_id text not null references users (id) on delete cascade,
    expires_at bigint not null
  )`,
  `create index sessions_by_user on sessions (user_id)`,
  `create index sessions_by_expiry on sessions (expires_at)`,
  `create table email_codes (
    email text primary key,
    salt text not null,
    code_hash text not null,
    tries_left integer not null,
    expires_at bigint not null
  )`,
  `create table social_attempts (
    state_hash text primary key,
    provider text not null,
    client text not null,
    secret_hash text not null,
    verifier text not null,
    expires_at bigint not null
  )`,
  `create table social_codes (
    code_hash text primary key,
    secret_hash text not null,
    issuer text not null,
    subject text not null,
    email text,
    expires_at bigint not null
  )`,
  `create table rate_windows (
    key_hash text primary key,
    uses integer not null,
    expires_at bigint not null
  )`,
  `create table posts (
    id text primary key,
    author_id text not null references users (id) on delete cascade,
    recording_id text not null,
    name text not null,
    preset_name text not null,
    video_file text not null,
    thumbnail_file text not null,
    has_video integer not null,
    duration_ms integer not null,
    like_count integer not null default 0,
    is_recent integer not null default 1,
    created_at bigint not null,
    unique (author_id, recording_id)
  )`,
  `create index posts_by_date on posts (created_at, id)`,
  `create index posts_by_author on posts (author_id, created_at, id)`,
  `create index posts_by_likes on posts (like_count, created_at, id)
    where is_recent = 1`,
  `create index posts_by_video on posts (video_file)`,
  `create index posts_by_thumbnail on posts (thumbnail_file)`,
  `create table likes (
    user_id text not null references users (id) on delete cascade,
    post_id text not null references posts (id) on delete cascade,
    primary key (user_id, post_id)
  )`,
  `create index likes_by_post on likes (post_id)`,
  `create table blocks (
    user_id text not null references users (id) on delete cascade,
    blocked_id text not null references users (id) on delete cascade,
    primary key (user_id, blocked_id)
  )`,
  `create index blocks_by_blocked on blocks (blocked_id)`,
  `create table reports (
    user_id text not null references users (id) on delete cascade,
    post_id text not null references posts (id) on delete cascade,
    reason text not null,
    primary key (user_id, post_id)
  )`,
  `create index reports_by_post on reports (post_id)`
];
