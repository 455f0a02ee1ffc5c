/** Packs, tutorials and the bookkeeping of media files. */
export const statements = [
  `create table catalogue (revision bigint not null)`,
  `insert into catalogue values (0)`,
  `create table packs (
      id text primary key,
      listing text not null,
      released_at bigint not null,
      cover_file text not null,
      archive_file text,
      preview_file text,
      is_withdrawn integer not null
    )`,
  `create index packs_by_date on packs (released_at)`,
  `create index packs_by_cover on packs (cover_file)`,
  `create index packs_by_archive on packs (archive_file)`,
  `create index packs_by_preview on packs (preview_file)`,
  `create table presets (
      id text primary key,
      pack_id text not null references packs (id)
    )`,
  `create index presets_by_pack on presets (pack_id)`,
  `create table tutorials (
      id text primary key,
      listing text not null,
      position bigint not null,
      video_file text,
      is_withdrawn integer not null
    )`,
  `create table file_checks (file text primary key, due_at bigint not null)`,
  `create index file_checks_by_date on file_checks (due_at)`
];
