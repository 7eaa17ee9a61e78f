import { timingSafeEqual } from 'node:crypto';

import {
  type ListState,
  NO_LIST,
  type PublishBody,
  revise,
  type UpdateBody,
  versionOf,
} from '@seating-planner/contract';

import { ApiError } from './apiError';
import { openDatabase } from './database';
import { bytesOf, listRows } from './listRows';
import { digest, type ListKeys } from './tokens';

/** Told how many bytes a write would add. It throws to refuse them. */
type Charge = (bytes: number) => void;

/** Each method is one transaction, on disk before it returns. A refusal is thrown as an ApiError. */
export interface ListStore {
  publish(keys: ListKeys, body: PublishBody, charge: Charge): ListState;
  read(id: string): ListState;
  update(keys: ListKeys, body: UpdateBody, charge: Charge): ListState;
  /** Returns the list as it last stood, so that a reservation made a moment before is not lost. */
  remove(keys: ListKeys, ifVersion?: string): ListState;
  /** The receipt is a random number by which a guest can tell their own reservation, and take it back. */
  reserve(id: string, remoteId: string, receipt?: string): void;
  /** The secret is the list's or the receipt. With `timesFreed`, a later reservation is left alone. */
  free(keys: ListKeys, remoteId: string, timesFreed?: number): ListState;
  /** Those of the receipts that hold a reservation, by the gift's id. */
  reservedWith(id: string, receipts: readonly string[]): Map<string, string>;
  close(): void;
}

export function openListStore(path: string, mostBytes: number): ListStore {
  const db = openDatabase(path);
  const rows = listRows(db);
  const selectSecretHash = db.prepare<[string], Buffer>('SELECT secret_hash FROM lists WHERE id = ?').pluck();
  const selectGift = db.prepare<
    [string, string],
    { reserved: number; timesFreed: number; receiptHash: Buffer | null }
  >(
    `SELECT reserved, times_freed AS timesFreed, receipt_hash AS receiptHash
     FROM gifts WHERE list_id = ? AND remote_id = ? AND removed_at IS NULL`,
  );
  const selectReceipts = db.prepare<[string], { remoteId: string; hash: string }>(
    'SELECT remote_id AS remoteId, lower(hex(receipt_hash)) AS hash FROM gifts WHERE list_id = ? AND reserved',
  );
  const selectUsedBytes = db
    .prepare<[], number>(
      'SELECT (page_count - freelist_count) * page_size FROM pragma_page_count, pragma_freelist_count, pragma_page_size',
    )
    .pluck();
  const selectUnshared = db.prepare('SELECT 1 FROM unshared WHERE id_hash = ?');
  const insertUnshared = db.prepare('INSERT OR IGNORE INTO unshared VALUES (?)');
  const deleteList = db.prepare('DELETE FROM lists WHERE id = ?');
  const reserveGift = db.prepare(
    'UPDATE gifts SET reserved = 1, receipt_hash = ? WHERE list_id = ? AND remote_id = ?',
  );
  const freeGift = db.prepare(
    'UPDATE gifts SET reserved = 0, times_freed = times_freed + 1 WHERE list_id = ? AND remote_id = ?',
  );

  function refuse(...reason: ConstructorParameters<typeof ApiError>): never {
    throw new ApiError(...reason);
  }

  const read = (id: string): ListState => rows.read(id) ?? refuse('list_not_found');

  const isOwner = ({ id, secret }: ListKeys): boolean =>
    timingSafeEqual(selectSecretHash.get(id) ?? refuse('list_not_found'), digest(secret));

  const findGift = (id: string, remoteId: string) =>
    selectGift.get(id, remoteId) ?? refuse(selectSecretHash.get(id) ? 'gift_not_found' : 'list_not_found');

  function readOwn(keys: ListKeys, ifVersion: string | undefined): ListState {
    const list = isOwner(keys) ? read(keys.id) : refuse('wrong_secret');
    return ifVersion === undefined || ifVersion === versionOf(list) ? list : refuse('list_changed');
  }

  /** Only growth is ever refused, so a list can always be shortened. */
  function write(keys: ListKeys, before: ListState | undefined, body: UpdateBody, charge: Charge): ListState {
    const list = revise(before ?? NO_LIST, body);
    const growth = bytesOf(list) - (before ? bytesOf(before) : 0);
    if (growth > 0) {
      if ((selectUsedBytes.get() ?? 0) + growth > mostBytes) refuse('server_full');
      charge(growth);
    }
    rows.write(keys, list);
    return list;
  }

  const takeOut = db.transaction((keys: ListKeys, ifVersion?: string) => {
    const last = readOwn(keys, ifVersion);
    deleteList.run(keys.id);
    insertUnshared.run(digest(keys.id));
    return last;
  }).immediate;

  return {
    read,
    publish: db.transaction((keys: ListKeys, body: PublishBody, charge: Charge) => {
      const before = rows.read(keys.id);
      if (body.once && before) return before;
      if (body.once && selectUnshared.get(digest(keys.id))) refuse('list_not_found');
      return write(keys, before, body, charge);
    }).immediate,
    update: db.transaction((keys: ListKeys, body: UpdateBody, charge: Charge) =>
      write(keys, readOwn(keys, body.ifVersion), body, charge),
    ).immediate,
    remove(keys, ifVersion) {
      const last = takeOut(keys, ifVersion);
      // The log still holds the list's old pages until it is emptied.
      db.pragma('wal_checkpoint(TRUNCATE)');
      return last;
    },
    reserve: db.transaction((id: string, remoteId: string, receipt?: string) => {
      const gift = findGift(id, remoteId);
      const hash = receipt ? digest(receipt) : null;
      const isRepeat = hash !== null && gift.receiptHash?.equals(hash);
      if (isRepeat && !gift.reserved) refuse('already_reserved', 'That reservation was made and taken back.');
      if (isRepeat) return;
      if (gift.reserved) refuse('already_reserved');
      reserveGift.run(hash, id, remoteId);
    }).immediate,
    free: db.transaction((keys: ListKeys, remoteId: string, timesFreed?: number) => {
      const gift = findGift(keys.id, remoteId);
      if (!isOwner(keys) && !gift.receiptHash?.equals(digest(keys.secret))) refuse('wrong_secret');
      if (gift.reserved && gift.timesFreed === (timesFreed ?? gift.timesFreed))
        freeGift.run(keys.id, remoteId);
      return read(keys.id);
    }).immediate,
    reservedWith(id, receipts) {
      if (receipts.length === 0) return new Map();
      const byHash = new Map(receipts.map((receipt) => [digest(receipt).toString('hex'), receipt]));
      return new Map(
        selectReceipts.all(id).flatMap(({ remoteId, hash }) => {
          const receipt = byHash.get(hash);
          return receipt ? [[remoteId, receipt] as const] : [];
        }),
      );
    },
    close: () => void db.close(),
  };
}
