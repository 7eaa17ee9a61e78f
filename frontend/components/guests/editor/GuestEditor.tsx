import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button, Dropdown, EmptyState, Field, IconButton, Screen } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { isSameData } from '@/domain/event/history';
import { byId } from '@/domain/event/lookup';
import type { Guest } from '@/domain/event/schema';
import { namesakesOf } from '@/domain/guests/duplicates';
import { deleteGuests } from '@/domain/guests/edits';
import { formOf, type GuestForm, saveForm } from '@/domain/guests/form';
import { lacksGroupName } from '@/domain/guests/groups';
import { fullName } from '@/domain/guests/names';
import { useEvent } from '@/hooks/useEvent';
import { useGoBack } from '@/hooks/useGoBack';
import { useT } from '@/hooks/useT';

import { GroupField } from '../GroupField';
import { mealOptions, statusOptions } from '../options';
import { mayDelete, mayMarkAbsent } from '../questions';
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

function EditorForm({ guest }: { guest?: Guest }): ReactElement {
  const t = useT();
  // Only what was typed is held, so a lock set meanwhile on the plan is not saved over.
  const [typed, setTyped] = useState<Partial<GuestForm>>({});
  const [hasTried, setTried] = useState(false);
  const firstName = useRef<TextInput>(null);
  const lastName = useRef<TextInput>(null);

  const stored = formOf(useEvent(), guest);
  const form = { ...stored, ...typed };
  const { doc, finish } = useFinish(!isSameData(form, stored));
  const bind =
    <Key extends keyof GuestForm>(key: Key) =>
    (value: GuestForm[Key]) =>
      setTyped((before) => ({ ...before, [key]: value }));
  const lacksName = form.firstName.trim() === '';
  const isAbsent = form.status === 'absent';
  const hasNamesake = namesakesOf(doc.guests, form).some(({ id }) => id !== guest?.id);

  async function save(): Promise<void> {
    setTried(true);
    if (lacksName) firstName.current?.focus();
    if (lacksName || lacksGroupName(form.group)) return;
    if (guest && isAbsent && !(await mayMarkAbsent(doc, [guest], t))) return;
    const label = t(guest ? 'guests.did.saved' : 'guests.did.added', { names: fullName(form).trim() });
    finish(label, (now) => saveForm(now, form, guest?.id));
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
        autoFocus={!guest}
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
      <Field
        multiline
        label={t('guests.field.notes')}
        value={form.notes}
        onChangeText={bind('notes')}
        maxLength={LIMITS.noteLength}
      />
      <SeparationsField guestId={guest?.id} value={form.separatedIds} onChange={bind('separatedIds')} />
      <SeatCard guest={guest} isAbsent={isAbsent} locked={form.locked} onLock={bind('locked')} />
    </Screen>
  );
}
