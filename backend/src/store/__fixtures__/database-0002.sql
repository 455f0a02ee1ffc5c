-- A SQLite database as migration 0002 left it. It never changes: later code must still open it.
PRAGMA foreign_keys = off;
BEGIN TRANSACTION;
CREATE TABLE blocks (
    user_id text not null references users (id) on delete cascade,
    blocked_id text not null references users (id) on delete cascade,
    primary key (user_id, blocked_id)
  );
CREATE TABLE catalogue (revision bigint not null);
INSERT INTO "catalogue" VALUES(2);
CREATE TABLE email_codes (
    email text primary key,
    salt text not null,
    code_hash text not null,
    tries_left integer not null,
    expires_at bigint not null
  );
CREATE TABLE file_checks (file text primary key, due_at bigint not null);
CREATE TABLE identities (
    issuer text not null,
    subject text not null,
    user_id text not null references users (id) on delete cascade,
    primary key (issuer, subject)
  );
CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
INSERT INTO "kysely_migration" VALUES('0001-catalogue','2027-01-06T07:55:14.981Z');
INSERT INTO "kysely_migration" VALUES('0002-community','2027-01-06T07:55:14.983Z');
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
INSERT INTO "kysely_migration_lock" VALUES('migration_lock',0);
CREATE TABLE likes (
    user_id text not null references users (id) on delete cascade,
    post_id text not null references posts (id) on delete cascade,
    primary key (user_id, post_id)
  );
INSERT INTO "likes" VALUES('d5c0a8ae15fc13e072d1a860','a1');
CREATE TABLE packs (
      id text primary key,
      listing text not null,
      released_at bigint not null,
      cover_file text not null,
      archive_file text,
      preview_file text,
      is_withdrawn integer not null
    );
INSERT INTO "packs" VALUES('night','{"id":"night","name":"Pack night","description":"Dark and driving.","genre":"techno","bpm":128,"coverUrl":"/media/catalogue/a10064f734efae6664e6b6ecdf069a17d6a6fe30d347b64711dc224fe1603311.jpg","previewUrl":"/media/catalogue/d3a481edb6efa8c6030a3e0ad5f6f2534eee9e67d4c574284e0a91355f3172d4.mp3","archiveUrl":"/media/catalogue/1d142dd06db89511bbafde64e8d044fdbcfe5eb811f69b55b4279da1727b60a5.zip","archiveSha256":"1d142dd06db89511bbafde64e8d044fdbcfe5eb811f69b55b4279da1727b60a5","sizeBytes":15,"releasedAt":"2026-01-01T00:00:00.000Z","priceCoins":0,"sourceType":"pack","presetIds":["night-1"],"presetNames":["One"]}',1767225600000,'catalogue/a10064f734efae6664e6b6ecdf069a17d6a6fe30d347b64711dc224fe1603311.jpg','catalogue/1d142dd06db89511bbafde64e8d044fdbcfe5eb811f69b55b4279da1727b60a5.zip','catalogue/d3a481edb6efa8c6030a3e0ad5f6f2534eee9e67d4c574284e0a91355f3172d4.mp3',0);
CREATE TABLE posts (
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
  );
INSERT INTO "posts" VALUES('a1','8a24354e28ac6e22ad34796f','take-1','Friday set','One','posts/a1.mp4','catalogue/cover.jpg',0,1000,1,1,1767225600000);
CREATE TABLE presets (
      id text primary key,
      pack_id text not null references packs (id)
    );
INSERT INTO "presets" VALUES('night-1','night');
CREATE TABLE rate_windows (
    key_hash text primary key,
    uses integer not null,
    expires_at bigint not null
  );
CREATE TABLE reports (
    user_id text not null references users (id) on delete cascade,
    post_id text not null references posts (id) on delete cascade,
    reason text not null,
    primary key (user_id, post_id)
  );
CREATE TABLE sessions (
    token_hash text primary key,
    user_id text not null references users (id) on delete cascade,
    expires_at bigint not null
  );
INSERT INTO "sessions" VALUES('93146589cb9b34731ba23178f5435210559ee6fc9510db0e6ce826892029a961','d5c0a8ae15fc13e072d1a860',7258118400000);
CREATE TABLE social_attempts (
    state_hash text primary key,
    provider text not null,
    client text not null,
    secret_hash text not null,
    verifier text not null,
    expires_at bigint not null
  );
CREATE TABLE social_codes (
    code_hash text primary key,
    secret_hash text not null,
    issuer text not null,
    subject text not null,
    email text,
    expires_at bigint not null
  );
CREATE TABLE tutorials (
      id text primary key,
      listing text not null,
      position bigint not null,
      video_file text,
      is_withdrawn integer not null
    );
INSERT INTO "tutorials" VALUES('pads','{"id":"pads","level":"beginner","kind":"interactive","title":"Lesson pads","summary":"","presetId":"night-1","videoUrl":null,"chart":[{"timeMs":0,"pad":0,"scene":0}],"backing":[]}',2,NULL,0);
CREATE TABLE users (
    id text primary key,
    handle text not null unique,
    email text unique,
    avatar_file text,
    created_at bigint not null
  );
INSERT INTO "users" VALUES('8a24354e28ac6e22ad34796f','author','author@example.com',NULL,1767225600000);
INSERT INTO "users" VALUES('d5c0a8ae15fc13e072d1a860','fan','fan@example.com',NULL,1767225600000);
CREATE INDEX packs_by_date on packs (released_at);
CREATE INDEX packs_by_cover on packs (cover_file);
CREATE INDEX packs_by_archive on packs (archive_file);
CREATE INDEX packs_by_preview on packs (preview_file);
CREATE INDEX presets_by_pack on presets (pack_id);
CREATE INDEX file_checks_by_date on file_checks (due_at);
CREATE INDEX users_by_avatar on users (avatar_file);
CREATE INDEX identities_by_user on identities (user_id);
CREATE INDEX sessions_by_user on sessions (user_id);
CREATE INDEX sessions_by_expiry on sessions (expires_at);
CREATE INDEX posts_by_date on posts (created_at, id);
CREATE INDEX posts_by_author on posts (author_id, created_at, id);
CREATE INDEX posts_by_likes on posts (like_count, created_at, id)
    where is_recent = 1;
CREATE INDEX posts_by_video on posts (video_file);
CREATE INDEX posts_by_thumbnail on posts (thumbnail_file);
CREATE INDEX likes_by_post on likes (post_id);
CREATE INDEX blocks_by_blocked on blocks (blocked_id);
CREATE INDEX reports_by_post on reports (post_id);
COMMIT;
