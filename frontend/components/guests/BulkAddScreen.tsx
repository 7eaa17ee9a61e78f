import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AlertCard, Button, Field, Screen } from '@/components/ui';
import { checkCount } from '@/domain/event/limits';
import { Refusal } from '@/domain/event/refusal';
import { countNamesakes } from '@/domain/guests/duplicates';
import { addGuests } from '@/domain/guests/edits';
import { type GroupChoice, inGroup, lacksGroupName } from '@/domain/guests/groups';
import { fullName } from '@/domain/guests/names';
import { readPastedNames } from '@/domain/guests/pastedNames';
import type { Name } from '@/domain/guests/splitName';
import { useT } from '@/hooks/useT';

import { attempt } from './attempt';
import { GroupField } from './GroupField';
import { useFinish } from './useFinish';

const NAMES_SHOWN = 5;

/** How the first lines were read. Not joined by commas, which a name may hold. */
const previewOf = (names: readonly Name[]): string =>
  names.slice(0, NAMES_SHOWN).map(fullName).join(' · ') + (names.length > NAMES_SHOWN ? ' …' : '');

function readNames(text: string, guestCount: number): Name[] | Refusal {
  return attempt(() => {
    const names = readPastedNames(text);
    checkCount('guests', guestCount + names.length);
    return names;
  });
}

export function BulkAddScreen(): ReactElement {
  const t = useT();
  const [text, setText] = useState('');
  const [group, setGroup] = useState<GroupChoice>(null);
  const [hasTried, setTried] = useState(false);
  const { doc, finish } = useFinish(text.trim() !== '');

  const settledText = useDeferredValue(text);
  const reading = useMemo(() => readNames(settledText, doc.guests.length), [settledText, doc.guests]);
  const names = useMemo(() => (reading instanceof Refusal ? [] : reading), [reading]);
  const namesakes = useMemo(() => countNamesakes(doc.guests, names), [doc.guests, names]);

  function add(): void {
    setTried(true);
    // The preview may be a keystroke behind.
    const latest = readNames(text, doc.guests.length);
    if (latest instanceof Refusal || lacksGroupName(group)) return;
    finish(t('guests.did.added', { names: t('common.guests', { count: latest.length }) }), (now) =>
      inGroup(now, group, (grouped, groupId) =>
        addGuests(
          grouped,
          latest.map((name) => ({ ...name, groupId })),
        ),
      ),
    );
  }

  return (
    <Screen
      title={t('guests.bulk.title')}
      footer={
        <Button
          variant="primary"
          label={names.length > 0 ? t('guests.bulk.add', { count: names.length }) : t('common.add')}
          disabled={names.length === 0}
          onPress={add}
        />
      }
    >
      <Field
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        label={t('guests.bulk.label')}
        placeholder={t('guests.bulk.example')}
        value={text}
        onChangeText={setText}
        hint={names.length > 0 ? previewOf(names) : t('guests.bulk.hint')}
        error={reading instanceof Refusal ? reading.explain(t) : null}
        style={styles.names}
      />
      <GroupField value={group} onChange={setGroup} showsErrors={hasTried} />
      {namesakes > 0 && (
        <AlertCard
          tone="warning"
          title={t('guests.namesakes.title', { count: namesakes })}
          message={t('guests.namesakes.message')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ names: { height: 200 } });
