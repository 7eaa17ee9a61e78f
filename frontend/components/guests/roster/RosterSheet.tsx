import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { editAndTell } from '@/components/seating/editByHand';
import { Button, Field, FieldLabel, IconButton, PersonRow, Row, Sheet, Stack } from '@/components/ui';
import { WishesField } from '@/components/wishes/WishesField';
import { LIMITS } from '@/constants/limits';
import { offersCircles } from '@/domain/circles/relevance';
import { byId } from '@/domain/event/lookup';
import { Refusal } from '@/domain/event/refusal';
import type { Edit, EventDocument, Guest } from '@/domain/event/schema';
import { fullName } from '@/domain/guests/names';
import { guestsOf, type WishSubject } from '@/domain/wishes/subjects';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import type { Translate } from '@/locales';
import { confirm, confirmDiscard } from '@/stores/dialog';
import { space } from '@/theme';

import { attempt } from '../attempt';
import { GuestsPicker, type Ticks } from '../GuestPicker';
import { type Draft, useDraft } from '../useDraft';

/** The edits of one group or circle. Memoise it. */
export interface Roster {
  subject: WishSubject;
  /** Adds it under a stand-in name, if it is new. */
  create: Edit;
  /** The tidied name, or a Refusal when it cannot be had. */
  freeName: (doc: EventDocument, text: string) => string;
  rename: (doc: EventDocument, name: string) => EventDocument;
  changeMembers: (doc: EventDocument, ticks: Ticks) => EventDocument;
  remove: Edit;
}

/** Saves the form, makes one more edit and closes. */
type SaveAnd = (message: string, edit: Edit) => void;

interface RosterSheetProps {
  roster: Roster;
  /** None for a new one. */
  storedName?: string;
  words: Record<'title' | 'name' | 'deleteEffect', string> & { example?: string };
  /** The settings that stand under the name. */
  children: (draft: Draft, saveAnd: SaveAnd) => ReactNode;
  onClose: () => void;
}

/** The form of a group or a circle: its name, wishes and members, saved as one undo step. */
export function RosterSheet({
  roster,
  storedName,
  words,
  children,
  onClose,
}: RosterSheetProps): ReactElement {
  const t = useT();
  const stored = useEvent();
  const [typed, setTyped] = useState<string | null>(null);
  const [hasTried, setTried] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const text = typed ?? storedName ?? '';
  const name = attempt(() => roster.freeName(stored, text));

  // The draft has the typed name, since its wishes say it.
  const draftName = useDeferredValue(name instanceof Refusal ? null : name);
  const base = useMemo(() => {
    const named = attempt(() =>
      draftName ? roster.rename(roster.create(stored), draftName) : roster.create(stored),
    );
    return named instanceof Refusal ? stored : named;
  }, [roster, stored, draftName]);
  const draft = useDraft(base);
  const isChanged = text !== (storedName ?? '') || draft.isChanged;
  const members = guestsOf(draft.doc, roster.subject);
  const changeMembers = (ticks: Ticks): Promise<void> =>
    draft.propose((now) => roster.changeMembers(now, ticks));

  function apply(message: string, edit: Edit): void {
    if (editAndTell(stored.event.id, message, edit, () => message)) onClose();
  }

  const saveAnd: SaveAnd = (message, edit) => {
    if (name instanceof Refusal) return setTried(true);
    apply(message, (now) =>
      edit(draft.replay(typed === null ? now : roster.rename(roster.create(now), name))),
    );
  };
  const save = (): void => saveAnd(t('guests.did.saved', { names: text.trim() }), (now) => now);

  async function remove(names: string): Promise<void> {
    const question = { title: t('guests.ask.delete', { names }), message: words.deleteEffect };
    if (await confirm({ ...question, label: t('common.delete'), destructive: true }))
      apply(t('guests.did.deleted', { names }), roster.remove);
  }

  async function close(): Promise<void> {
    if (!isChanged || (await confirmDiscard())) onClose();
  }

  const form = (
    <Stack style={styles.form}>
      <Field
        label={words.name}
        placeholder={words.example}
        value={text}
        onChangeText={setTyped}
        onSubmitEditing={save}
        autoFocus={storedName === undefined}
        maxLength={LIMITS.nameLength}
        error={hasTried && name instanceof Refusal ? name.explain(t) : null}
      />
      {children(draft, saveAnd)}
      {offersCircles(draft.doc) && members.length > 0 && <WishesField about={roster.subject} draft={draft} />}
      <Row wrap style={styles.spread}>
        <FieldLabel>{t('common.guests', { count: members.length })}</FieldLabel>
        <Button
          compact
          icon="person-add-outline"
          label={t('guests.chooseGuests')}
          onPress={() => setPicking(true)}
        />
      </Row>
    </Stack>
  );

  return (
    <>
      <Sheet
        holdsList
        title={words.title}
        onClose={close}
        actions={
          storedName !== undefined && (
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('common.delete')}
              onPress={() => remove(storedName)}
            />
          )
        }
        footer={<Button variant="primary" label={t('common.save')} onPress={save} />}
      >
        <FlatList
          data={members}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          ListHeaderComponent={form}
          renderItem={({ item: guest }) => (
            <PersonRow
              title={fullName(guest)}
              meta={describeMember(stored, guest, t)}
              tone={guest.status === 'absent' ? 'quiet' : 'action'}
              actions={
                <IconButton
                  icon="close"
                  tone="quiet"
                  label={t('guests.takeOut', { name: fullName(guest) })}
                  onPress={() => changeMembers({ added: [], removed: [guest.id] })}
                />
              }
            />
          )}
        />
      </Sheet>
      {isPicking && (
        <GuestsPicker
          doc={draft.doc}
          title={draftName ? t('circles.members.who', { name: draftName }) : t('guests.chooseGuests')}
          byGroup={!roster.subject.groupId}
          chosen={members.map(({ id }) => id)}
          onChange={changeMembers}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function describeMember(doc: EventDocument, { status, tableId }: Guest, t: Translate): string {
  const place = byId(doc.tables).get(tableId ?? '')?.name ?? t('common.unseated');
  return [status !== 'confirmed' && t(`common.status.${status}`), status !== 'absent' && place]
    .filter(Boolean)
    .join(' · ');
}

const styles = StyleSheet.create({
  form: { paddingBottom: space.xs },
  spread: { justifyContent: 'space-between' },
});
