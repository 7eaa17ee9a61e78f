import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useDeferredValue, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { CirclesField } from '@/components/circles/CirclesField';
import { Button, Dropdown, EmptyState, Field, IconButton, Screen } from '@/components/ui';
import { mayAsk } from '@/components/wishes/mayAsk';
import { WishesField } from '@/components/wishes/WishesField';
import { LIMITS } from '@/constants/limits';
import { offersCircles } from '@/domain/circles/relevance';
import { isSameData } from '@/domain/event/history';
import { newId } from '@/domain/event/ids';
import { byId } from '@/domain/event/lookup';
import { Refusal } from '@/domain/event/refusal';
import type { EventDocument, Guest } from '@/domain/event/schema';
import { isUnnamed } from '@/domain/guests/companions';
import { namesakesOf } from '@/domain/guests/duplicates';
import { addGuests, deleteGuests } from '@/domain/guests/edits';
import { addFromForm, formOf, type GuestForm, updateFromForm } from '@/domain/guests/form';
import { lacksGroupName } from '@/domain/guests/groups';
import { fullName } from '@/domain/guests/names';
import { useEvent } from '@/hooks/useEvent';
import { useGoBack } from '@/hooks/useGoBack';
import { useT } from '@/hooks/useT';

import { attempt } from '../attempt';
import { GroupField } from '../GroupField';
import { mealOptions, statusOptions } from '../options';
import { mayDelete, mayMarkAbsent } from '../questions';
import { useDraft } from '../useDraft';
import { useFinish } from '../useFinish';
import { SeatCard } from './SeatCard';
import { SeparationsField } from './SeparationsField';

export function GuestEditor(): ReactElement {
  const t = useT();
  const goBack = useGoBack();
  const { guest: guestId } = useLocalSearchParams<{ guest?: string }>();
  const live = byId(useEvent().guests).get(guestId ?? '');
  // A guest who has just been deleted stays on screen while it slides away.
  const [opened] = useState(live);
  if (!guestId || live || opened) return <EditorForm guest={live ?? opened} />;
  return (
    <Screen title={t('guests.editor.edit')}>
      <EmptyState
        icon="person-outline"
        title={t('guests.refused.guestGone')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Screen>
  );
}

/** The event with a new guest already in it, so that circles, wishes and separations can name them. */
function useEventWith(id: string, name: string): EventDocument {
  const doc = useEvent();
  const firstName = useDeferredValue(name);
  return useMemo(() => {
    const added = byId(doc.guests).has(id) ? doc : attempt(() => addGuests(doc, [{ id, firstName }]));
    return added instanceof Refusal ? doc : added;
  }, [doc, id, firstName]);
}

function EditorForm({ guest }: { guest?: Guest }): ReactElement {
  const t = useT();
  // Only what was typed is held, so what changes meanwhile on the plan or in another tab is not saved over.
  const [typed, setTyped] = useState<Partial<GuestForm>>({});
  const [hasTried, setTried] = useState(false);
  const firstName = useRef<TextInput>(null);
  const lastName = useRef<TextInput>(null);

  const [id] = useState(() => guest?.id ?? newId());
  const [wantsName] = useState(() => guest !== undefined && isUnnamed(guest));
  const stored = formOf(guest);
  const form = { ...stored, ...typed };
  const name = fullName(form).trim();
  const draft = useDraft(
    useEventWith(id, guest ? '' : name.slice(0, LIMITS.nameLength) || t('guests.editor.new')),
  );
  const { doc, finish } = useFinish(draft.isChanged || !isSameData(form, stored));
  const bind =
    <Key extends keyof GuestForm>(key: Key) =>
    (value: GuestForm[Key]) =>
      setTyped((before) => ({ ...before, [key]: value }));
  const lacksName = form.firstName.trim() === '';
  const isAbsent = form.status === 'absent';
  const hasCircles = offersCircles(doc);
  const hasNamesake = namesakesOf(doc.guests, form).some((other) => other.id !== id);

  async function save(): Promise<void> {
    setTried(true);
    if (lacksName) firstName.current?.focus();
    if (lacksName || lacksGroupName(form.group)) return;
    if (guest && isAbsent && !(await mayMarkAbsent(doc, [guest], t))) return;
    if (guest && !(await mayAsk(draft.doc, (now) => updateFromForm(now, id, typed), t))) return;
    const label = t(guest ? 'guests.did.saved' : 'guests.did.added', { names: name });
    finish(label, (now) => draft.replay(guest ? updateFromForm(now, id, typed) : addFromForm(now, id, form)));
  }

  async function remove(gone: Guest): Promise<void> {
    if (!(await mayDelete(doc, [gone], t))) return;
    finish(t('guests.did.deleted', { names: fullName(gone) }), (now) => deleteGuests(now, [gone.id]));
  }

  const nameField = {
    maxLength: LIMITS.nameLength,
    autoCapitalize: 'words',
    autoCorrect: false,
    autoComplete: 'off',
  } as const;
  return (
    <Screen
      title={t(guest ? 'guests.editor.edit' : 'guests.editor.new')}
      actions={
        guest && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('common.delete')}
            onPress={() => remove(guest)}
          />
        )
      }
      footer={<Button variant="primary" label={t('common.save')} onPress={save} />}
    >
      <Field
        {...nameField}
        ref={firstName}
        label={t('guests.field.firstName')}
        value={form.firstName}
        onChangeText={bind('firstName')}
        autoFocus={!guest || wantsName}
        selectTextOnFocus={wantsName && typed.firstName === undefined}
        hint={wantsName ? t('guests.editor.unnamed') : undefined}
        enterKeyHint="next"
        onSubmitEditing={() => lastName.current?.focus()}
        error={hasTried && lacksName ? t('guests.editor.firstNameRequired') : null}
      />
      <Field
        {...nameField}
        ref={lastName}
        label={t('guests.field.lastName')}
        value={form.lastName}
        onChangeText={bind('lastName')}
        hint={hasNamesake ? t('guests.editor.namesake') : undefined}
      />
      <GroupField value={form.group} onChange={bind('group')} showsErrors={hasTried} />
      {hasCircles && <CirclesField guestId={id} draft={draft} />}
      <Dropdown
        label={t('guests.field.status')}
        options={statusOptions(t)}
        value={form.status}
        onChange={bind('status')}
        hint={isAbsent && guest?.tableId ? t('guests.absentHint') : undefined}
      />
      <Dropdown
        label={t('guests.field.meal')}
        options={mealOptions(t)}
        value={form.meal}
        onChange={bind('meal')}
      />
      {(['dish', 'allergies'] as const).map((key) => (
        <Field
          key={key}
          label={t(`guests.field.${key}`)}
          hint={key === 'allergies' ? t('guests.editor.allergiesHint') : undefined}
          value={form[key]}
          onChangeText={bind(key)}
          maxLength={LIMITS.noteLength}
        />
      ))}
      <Field
        multiline
        label={t('guests.field.notes')}
        value={form.notes}
        onChangeText={bind('notes')}
        maxLength={LIMITS.noteLength}
      />
      {hasCircles && <WishesField about={{ guestId: id }} draft={draft} />}
      <SeparationsField guestId={id} draft={draft} />
      <SeatCard guest={guest} isAbsent={isAbsent} locked={form.locked} onLock={bind('locked')} />
    </Screen>
  );
}
