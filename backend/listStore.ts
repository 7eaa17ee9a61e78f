import { timingSafeEqual } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import type { SharedGift, SharedList } from '@seating-planner/contract';
import Database from 'better-sqlite3';

import { ApiError } from './apiError';
import { digest, type ListKeys } from './tokens';

/** Each method is one transaction, on disk before it returns. A refusal is thrown as an ApiError. */
export interface ListStore {
  publish(keys: ListKeys, list: SharedList): void;
  read(id: string): SharedList;
  update(keys: ListKeys, list: SharedList): SharedList;
  /** Returns the list as it last stood, so that a reservation made a moment before is not lost. */
  remove(keys: ListKeys): SharedList;
  /** The receipt is a random number by which the guests' page can tell its own reservation. */
  reserve(id: string, remoteId: string, receipt?: string): void;
  isReservedWith(id: string, remoteId: string, receipt: string): boolean;
  close(): void;
}

const SCHEMA = `
  CREATE TABLE IF NOT EXISTS lists (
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
  ) STRICT;
`;

type GiftRow = Omit<SharedGift, 'reserved'> & { reserved: number };

function openDatabase(path: string): Database.Database {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const db = new Database(path);
  db.pragma('journal_mode = WAL');
  // WAL's default may drop the last commits in a power cut, and a guest has been told of those.
  db.pragma('synchronous = FULL');
  db.pragma('secure_delete = ON');
  db.pragma('foreign_keys = ON');
  return db.exec(SCHEMA);
}

export function openListStore(path: string): ListStore {
  const db = openDatabase(path);
  const selectList = db.prepare<[string], { title: string; secretHash: Buffer }>(
    'SELECT title, secret_hash AS secretHash FROM lists WHERE id = ?',
  );
  const selectGifts = db.prepare<[string], GiftRow>(
    `SELECT remote_id AS remoteId, title, note, price, url, reserved
     FROM gifts WHERE list_id = ? ORDER BY position`,
  );
  const selectGift = db.prepare<[string, string], { reserved: number; receiptHash: Buffer | null }>(
    'SELECT reserved, receipt_hash AS receiptHash FROM gifts WHERE list_id = ? AND remote_id = ?',
  );
  const upsertList = db.prepare(
    'INSERT INTO lists VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET title = excluded.title',
  );
  const upsertGift = db.prepare(
    `INSERT INTO gifts VALUES (@id, @remoteId, @position, @title, @note, @price, @url, @reserved, NULL)
     ON CONFLICT DO UPDATE SET position = @position, title = @title, note = @note, price = @price,
       url = @url, reserved = reserved OR @reserved`,
  );
  const deleteOtherGifts = db.prepare(
    'DELETE FROM gifts WHERE list_id = ? AND remote_id NOT IN (SELECT value FROM json_each(?))',
  );
  const deleteList = db.prepare('DELETE FROM lists WHERE id = ?');
  const reserveFreeGift = db.prepare(
    'UPDATE gifts SET reserved = 1, receipt_hash = ? WHERE list_id = ? AND remote_id = ? AND NOT reserved',
  );

  function findList(id: string): { title: string; secretHash: Buffer } {
    const list = selectList.get(id);
    if (!list) throw new ApiError('list_not_found');
    return list;
  }

  function checkSecret({ id, secret }: ListKeys): void {
    if (!timingSafeEqual(findList(id).secretHash, digest(secret))) throw new ApiError('wrong_secret');
  }

  const read = (id: string): SharedList => ({
    title: findList(id).title,
    gifts: selectGifts.all(id).map((gift) => ({ ...gift, reserved: gift.reserved === 1 })),
  });

  function write({ id, secret }: ListKeys, { title, gifts }: SharedList): void {
    upsertList.run(id, digest(secret), title);
    deleteOtherGifts.run(id, JSON.stringify(gifts.map((gift) => gift.remoteId)));
    gifts.forEach((gift, position) =>
      upsertGift.run({ ...gift, id, position, reserved: Number(gift.reserved) }),
    );
  }

  const takeOut = db.transaction((keys: ListKeys) => {
    checkSecret(keys);
    const last = read(keys.id);
    deleteList.run(keys.id);
    return last;
  }).immediate;

  return {
    read,
    publish: db.transaction(write).immediate,
    update: db.transaction((keys: ListKeys, list: SharedList) => {
      checkSecret(keys);
      write(keys, list);
      return read(keys.id);
    }).immediate,
    remove(keys) {
      const last = takeOut(keys);
      // The log still holds the list's old pages until it is emptied.
      db.pragma('wal_checkpoint(TRUNCATE)');
      return last;
    },
    reserve(id, remoteId, receipt) {
      if (reserveFreeGift.run(receipt ? digest(receipt) : null, id, remoteId).changes === 1) return;
      findList(id);
      throw new ApiError(selectGift.get(id, remoteId) ? 'already_reserved' : 'gift_not_found');
    },
    isReservedWith: (id, remoteId, receipt) =>
      selectGift.get(id, remoteId)?.receiptHash?.equals(digest(receipt)) ?? false,
    close: () => void db.close(),
  };
}
