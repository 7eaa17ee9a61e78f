import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import Database from 'better-sqlite3';

/** `user_version` counts those that have run. Version 0.1.0 made the first one's tables and left it at 0. */
const MIGRATIONS = [
  `CREATE TABLE IF NOT EXISTS lists (
     id TEXT PRIMARY KEY,
     secret_hash BLOB NOT NULL,
     title TEXT NOT NULL
   ) STRICT;
   CREATE TABLE IF NOT EXISTS gifts (
     list_id TEXT NOT NULL REFERENCES lists ON DELETE CASCADE,
     remote_id TEXT NOT NULL,
     position INTEGER NOT NULL,
     title TEXT NOT NULL,
     note TEXT,
     price REAL,
     url TEXT,
     reserved INTEGER NOT NULL,
     receipt_hash BLOB,
     PRIMARY KEY (list_id, remote_id)
   ) STRICT;`,

  `ALTER TABLE lists ADD revision INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE lists ADD title_changed_at INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE lists ADD update_ids TEXT NOT NULL DEFAULT '[]';
   ALTER TABLE gifts ADD times_freed INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE gifts ADD changed_at TEXT NOT NULL DEFAULT '{"title":0,"note":0,"price":0,"url":0}';
   ALTER TABLE gifts ADD removed_at INTEGER;
   CREATE TABLE unshared (id_hash BLOB PRIMARY KEY) STRICT, WITHOUT ROWID;`,
];

function migrate(db: Database.Database): void {
  const version = db.pragma('user_version', { simple: true }) as number;
  if (version > MIGRATIONS.length) throw new Error('a newer version of the server made its database.');
  for (const migration of MIGRATIONS.slice(version)) db.exec(migration);
  db.pragma(`user_version = ${MIGRATIONS.length}`);
}

export function openDatabase(path: string): Database.Database {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const db = new Database(path);
  db.pragma('journal_mode = WAL');
  // WAL's default may drop the last commits in a power cut, and a guest has been told of those.
  db.pragma('synchronous = FULL');
  db.pragma('secure_delete = ON');
  db.pragma('foreign_keys = ON');
  db.transaction(migrate).immediate(db);
  return db;
}
