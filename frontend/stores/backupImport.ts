import { create } from 'zustand';

import { LIMITS } from '@/constants/limits';
import { type BackedUpEvent, checkStoredSize, openBackup, writeStoredEvent } from '@/domain/event/backup';
import { copyName, duplicateEvent, withNewId } from '@/domain/event/create';
import { EMPTY_HISTORY, type Timeline } from '@/domain/event/history';
import { Refusal } from '@/domain/event/refusal';
import { asRestored, isAlreadyHere, isSameWork, restoreOver } from '@/domain/event/restore';
import type { EventDocument } from '@/domain/event/schema';
import { endShare } from '@/domain/gifts/sharing';
import type { Work } from '@/domain/work';
import { pickFile } from '@/services/files';

import { withProgress } from './backupProgress';
import { confirm, inform } from './dialog';
import { AT_REST, isShareLost, setShareStatus, shareStatus } from './giftStatus';
import { allEvents, getEvent, useLibrary } from './library';
import { storeTogether } from './persistence';
import { currentT } from './preferences';
import { showToast } from './toast';

/** `take` adds an event that the device lacks, and replaces one that it has. */
export type ImportChoice = 'skip' | 'take' | 'both';

export interface ImportRow extends BackedUpEvent {
  /** The device's version. */
  current: EventDocument | null;
  isIdentical: boolean;
  choice: ImportChoice;
}

export interface Replaced {
  before: Timeline;
  after: EventDocument;
}

/** `rows` wait for the planner's choices. `replaced` can be brought back until the app is closed. */
export const useImport = create<{ rows: readonly ImportRow[] | null; replaced: readonly Replaced[] }>(() => ({
  rows: null,
  replaced: [],
}));

/** Picks a backup. Unless all of it is new and sound, the planner then chooses what to import. */
export function importBackup(): Promise<void> {
  return explainingRefusal(async () => {
    const file = await pickFile(LIMITS.backupBytes);
    const rows = file && (await withProgress('import', compare(file.bytes)));
    if (!rows) return;
    if (rows.every((row) => row.isIdentical)) showToast(currentT()('backup.allHere'));
    else if (rows.some((row) => row.current || row.dropped)) useImport.setState({ rows });
    else await importRows(rows);
  });
}

export const cancelImport = (): void => useImport.setState({ rows: null });

export function chooseImport(row: ImportRow, choice: ImportChoice): void {
  useImport.setState(({ rows }) => ({
    rows: rows && rows.map((other) => (other.doc === row.doc ? { ...other, choice } : other)),
  }));
}

/** Imports what was chosen: all of it or nothing. After a failure the choices stay, to try again. */
export const finishImport = (): Promise<void> =>
  explainingRefusal(() => importRows(useImport.getState().rows ?? []));

/** A link that the server has disowned is not worth keeping in the place of a backup's. */
const withLiveLink = (doc: EventDocument): EventDocument =>
  isShareLost(shareStatus(doc.event.id).problem) ? endShare(doc) : doc;

function* compare(bytes: Uint8Array): Work<ImportRow[]> {
  const rows: ImportRow[] = [];
  for (const event of yield* openBackup(bytes)) {
    const here = getEvent(event.doc.event.id);
    const current = here ? withLiveLink(here) : null;
    const isIdentical = current !== null && isAlreadyHere(event.doc, current);
    rows.push({ ...event, current, isIdentical, choice: current ? 'skip' : 'take' });
    yield 1;
  }
  return rows;
}

/** The form in which a chosen event is stored. Nothing is replaced that the planner has not seen beside it. */
function toImport({ doc, current, choice }: ImportRow, others: readonly EventDocument[]): EventDocument {
  const here = getEvent(doc.event.id);
  if (here && choice === 'take' && current) return restoreOver(doc, withLiveLink(here));
  if (here || choice === 'both') return duplicateEvent(doc, copyName(doc, others, currentT()));
  return asRestored(useLibrary.getState().unreadable.has(doc.event.id) ? withNewId(doc) : doc);
}

function toStored(timeline: Timeline): { timeline: Timeline; text: string } {
  const text = writeStoredEvent(timeline.doc);
  checkStoredSize(timeline.doc, text);
  return { timeline, text };
}

function* prepare(rows: readonly ImportRow[]): Work<ReturnType<typeof toStored>[]> {
  const others = allEvents();
  const events = [];
  for (const row of rows) {
    const doc = toImport(row, others);
    others.push(doc);
    events.push(toStored({ doc, history: EMPTY_HISTORY }));
    yield events.length / rows.length;
  }
  return events;
}

async function importRows(rows: readonly ImportRow[]): Promise<void> {
  const t = currentT();
  const events = await withProgress('import', prepare(rows.filter((row) => row.choice !== 'skip')));
  if (!events) return;
  const replaced = events.flatMap(({ timeline: { doc } }) => {
    const before = useLibrary.getState().events.get(doc.event.id);
    return before ? [{ before, after: doc }] : [];
  });
  if (!(await storeTogether(events))) throw new Refusal('backup.refused.notStored');
  for (const { before, after } of replaced) noteNewLink(before.doc, after);
  useImport.setState((state) => ({ rows: null, replaced: [...replaced, ...state.replaced] }));

  const added = events.length - replaced.length;
  const counts = [
    added > 0 && t('backup.imported', { count: added }),
    replaced.length > 0 && t('backup.replacedCount', { count: replaced.length }),
  ];
  const undo = { label: t('common.undo'), onPress: () => undoReplace(replaced) };
  showToast(counts.filter(Boolean).join(t('common.list.comma')), {
    tone: 'success',
    action: replaced.length > 0 ? undo : undefined,
  });
}

function noteNewLink(before: EventDocument, after: EventDocument): void {
  if (before.giftShare?.remoteListId !== after.giftShare?.remoteListId)
    setShareStatus(after.event.id, AT_REST);
}

export function forgetReplaced(entries: readonly Replaced[]): void {
  useImport.setState(({ replaced }) => ({ replaced: replaced.filter((entry) => !entries.includes(entry)) }));
}

/** Brings back the versions that an import replaced. */
export async function undoReplace(entries: readonly Replaced[]): Promise<void> {
  const t = currentT();
  const isEditedSince = entries.some(({ after }) => !isSameWork(after, getEvent(after.event.id) ?? after));
  const question = { title: t('backup.replaced.editedTitle'), message: t('backup.replaced.editedMessage') };
  if (isEditedSince && !(await confirm({ ...question, label: t('backup.replaced.undo'), destructive: true })))
    return;
  await explainingRefusal(async () => {
    const events = entries.map(({ before, after }) => {
      const current = getEvent(after.event.id) ?? endShare(after);
      const link = current.giftShare?.remoteListId;
      const cameWithBackup =
        link === after.giftShare?.remoteListId && link !== before.doc.giftShare?.remoteListId;
      return toStored({
        ...before,
        doc: restoreOver(before.doc, cameWithBackup ? endShare(current) : current),
      });
    });
    if (!(await storeTogether(events))) throw new Refusal('backup.refused.notStored');
    for (const [index, { after }] of entries.entries()) noteNewLink(after, events[index].timeline.doc);
    forgetReplaced(entries);
    showToast(t('backup.replaced.undone', { count: entries.length }), { tone: 'success' });
  });
}

async function explainingRefusal(attempt: () => Promise<void>): Promise<void> {
  try {
    await attempt();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await inform(currentT()('backup.refused.title'), error.explain(currentT()));
  }
}
