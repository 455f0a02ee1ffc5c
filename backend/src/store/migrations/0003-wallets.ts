/** Each account's wallet. Its entries are always read and merged as a whole, so they are one row. */
export const statements = [
  `create table wallets (
    user_id text primary key references users (id) on delete cascade,
    entries text not null
  )`
];
