import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AlertCard, Button, Field, Screen } from '@/components/ui';
import { checkCount } from '@/domain/event/limits';
import { Refusal } from '@/domain/event/refusal';
import { countNamesakes } from '@/domain/guests/duplicates';
import { type GroupChoice, lacksGroupName } from '@/domain/guests/groups';
import type { NameChoices } from '@/domain/guests/party';
import { addPasted, type PastedLine, readPastedNames } from '@/domain/guests/pastedNames';
import type { Name } from '@/domain/guests/splitName';
import { useT } from '@/hooks/useT';
import type { Translate } from '@/locales';

import { attempt } from './attempt';
import { GroupField } from './GroupField';
import { useNameControls } from './import/NameParts';
import { PastedPreview, unsureLines } from './import/PastedPreview';
import { useFinish } from './useFinish';

const everyoneOn = (lines: readonly PastedLine[]): Name[] => lines.flatMap(({ members }) => members);

function readLines(
  text: string,
  choices: NameChoices,
  guestCount: number,
  t: Translate,
): PastedLine[] | Refusal {
  return attempt(() => {
    const lines = readPastedNames(text, t, choices);
    checkCount('guests', guestCount + everyoneOn(lines).length);
    return lines;
  });
}

export function BulkAddScreen(): ReactElement {
  const t = useT();
  const [text, setText] = useState('');
  const [group, setGroup] = useState<GroupChoice>(null);
  const [hasTried, setTried] = useState(false);
  const controls = useNameControls();
  const { doc, finish } = useFinish(text.trim() !== '');

  const settledText = useDeferredValue(text);
  const reading = useMemo(
    () => readLines(settledText, controls.choices, doc.guests.length, t),
    [settledText, controls.choices, doc.guests, t],
  );
  const lines = useMemo(() => (reading instanceof Refusal ? [] : reading), [reading]);
  const namesakes = useMemo(() => countNamesakes(doc.guests, everyoneOn(lines)), [doc.guests, lines]);
  const [count, questions] = [everyoneOn(lines).length, unsureLines(lines).length];

  function add(): void {
    setTried(true);
    // The preview may be a keystroke behind.
    const latest = readLines(text, controls.choices, doc.guests.length, t);
    if (latest instanceof Refusal || unsureLines(latest).length > 0 || lacksGroupName(group)) return;
    const names = t('common.guests', { count: everyoneOn(latest).length });
    finish(t('guests.did.added', { names }), (now) => addPasted(now, latest, group));
  }

  const ready = count > 0 ? t('guests.bulk.add', { count }) : t('common.add');
  return (
    <Screen
      title={t('guests.bulk.title')}
      footer={
        <Button
          variant="primary"
          label={questions > 0 ? t('csvImport.ask.first', { count: questions }) : ready}
          disabled={count === 0 || questions > 0}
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
        hint={t('csvImport.names.forms')}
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
      <PastedPreview lines={lines} controls={controls} />
    </Screen>
  );
}

const styles = StyleSheet.create({ names: { height: 160 } });
