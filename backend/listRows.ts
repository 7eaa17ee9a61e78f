import type { ListState, SharedGift } from '@seating-planner/contract';
import type Database from 'better-sqlite3';

import { digest, type ListKeys } from './tokens';

/** A list as rows. A removed gift keeps its row, emptied of all but its id and its reservation. */
export interface ListRows {
  read(id: string): ListState | undefined;
  write(keys: ListKeys, list: ListState): void;
}

type ListRow = Pick<ListState, 'title' | 'revision' | 'titleChangedAt'> & { updateIds: string };
type GiftRow = Omit<SharedGift, 'reserved'> & {
  reserved: number;
  changedAt: string;
  removedAt: number | null;
};

const EMPTIED = { title: '', note: null, price: null, url: null, changedAt: {} };

/** What a row takes beside its text: numbers, the list's id, a receipt and an index entry. */
const ROW_BYTES = 250;

/** About what a list adds to the database. */
export function bytesOf({ title, gifts, removed }: ListState): number {
  const texts = [
    title,
    // An id is in the index as well.
    ...gifts.map((gift) => [gift.remoteId, gift.remoteId, gift.title, gift.note, gift.url].join('')),
    ...removed.map((gift) => gift.remoteId.repeat(2)),
  ];
  return texts.reduce((bytes, text) => bytes + ROW_BYTES + Buffer.byteLength(text), 0);
}

export function listRows(db: Database.Database): ListRows {
  const selectList = db.prepare<[string], ListRow>(
    `SELECT title, revision, title_changed_at AS titleChangedAt, update_ids AS updateIds
     FROM lists WHERE id = ?`,
  );
  const selectGifts = db.prepare<[string], GiftRow>(
    `SELECT remote_id AS remoteId, title, note, price, url, reserved, times_freed AS timesFreed,
       changed_at AS changedAt, removed_at AS removedAt
     FROM gifts WHERE list_id = ? ORDER BY position`,
  );
  const upsertList = db.prepare(
    `INSERT INTO lists VALUES (@id, @secretHash, @title, @revision, @titleChangedAt, @updateIds)
     ON CONFLICT DO UPDATE SET title = @title, revision = @revision, title_changed_at = @titleChangedAt,
       update_ids = @updateIds`,
  );
  const upsertGift = db.prepare(
    `INSERT INTO gifts VALUES (@id, @remoteId, @position, @title, @note, @price, @url, @reserved, NULL,
       @timesFreed, @changedAt, @removedAt)
     ON CONFLICT DO UPDATE SET position = @position, title = @title, note = @note, price = @price,
       url = @url, reserved = @reserved, receipt_hash = iif(reserved = @reserved, receipt_hash, NULL),
       times_freed = @timesFreed, changed_at = @changedAt, removed_at = @removedAt`,
  );
  const deleteOtherGifts = db.prepare(
    'DELETE FROM gifts WHERE list_id = ? AND remote_id NOT IN (SELECT value FROM json_each(?))',
  );

  return {
    read(id) {
      const row = selectList.get(id);
      if (!row) return undefined;
      const list: ListState = { ...row, gifts: [], removed: [], updateIds: JSON.parse(row.updateIds) };
      for (const gift of selectGifts.all(id)) {
        const { remoteId, title, note, price, url, timesFreed, changedAt, removedAt } = gift;
        const reserved = gift.reserved === 1;
        if (removedAt !== null) list.removed.push({ remoteId, reserved, timesFreed, removedAt });
        else
          list.gifts.push({
            remoteId,
            title,
            note,
            price,
            url,
            reserved,
            timesFreed,
            changedAt: JSON.parse(changedAt),
          });
      }
      return list;
    },
    write({ id, secret }, list) {
      const gifts = [
        ...list.gifts.map((gift) => ({ ...gift, removedAt: null })),
        ...list.removed.map((gift) => ({ ...gift, ...EMPTIED })),
      ];
      upsertList.run({ ...list, id, secretHash: digest(secret), updateIds: JSON.stringify(list.updateIds) });
      deleteOtherGifts.run(id, JSON.stringify(gifts.map((gift) => gift.remoteId)));
      for (const [position, gift] of gifts.entries()) {
        const changedAt = JSON.stringify(gift.changedAt);
        upsertGift.run({ ...gift, id, position, changedAt, reserved: Number(gift.reserved) });
      }
    },
  };
}
