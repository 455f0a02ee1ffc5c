-- Run after database-0002.sql, this gives a database as migration 0003 left it. It never changes either.
CREATE TABLE wallets (
    user_id text primary key references users (id) on delete cascade,
    entries text not null
  );
INSERT INTO "kysely_migration" VALUES('0003-wallets','2027-01-07T04:00:00.000Z');
INSERT INTO "wallets" VALUES('d5c0a8ae15fc13e072d1a860','[{"id":"ad-free","coins":0},{"id":"purchase:a","coins":300},{"id":"star:level-1:1","coins":25},{"id":"unlock:night","coins":-100}]');
