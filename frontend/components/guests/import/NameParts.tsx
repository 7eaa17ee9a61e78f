// How names were read, and the controls that change it. Add many and the import both show them.
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ChipGroup, Row, Stack, Text, Touchable } from '@/components/ui';
import { isUnnamed } from '@/domain/guests/companions';
import { fullName, isChinese } from '@/domain/guests/names';
import type { Plurality } from '@/domain/guests/namesInText';
import { type NameChoices, NO_NAME_CHOICES } from '@/domain/guests/party';
import { type Name, nextSplit } from '@/domain/guests/splitName';
import { useT } from '@/hooks/useT';
import { size, space } from '@/theme';

export interface NameControls {
  choices: NameChoices;
  resplit: (name: Name) => void;
  setPlurality: (texts: readonly string[], plurality: Plurality) => void;
}

export function useNameControls(): NameControls {
  const [choices, setChoices] = useState(NO_NAME_CHOICES);
  return {
    choices,
    resplit: (name) =>
      setChoices({ ...choices, splits: new Map(choices.splits).set(fullName(name), nextSplit(name)) }),
    setPlurality: (texts, plurality) =>
      setChoices({
        ...choices,
        pluralities: new Map([...choices.pluralities, ...texts.map((text) => [text, plurality] as const)]),
      }),
  };
}

export const canResplit = (name: Name): boolean =>
  fullName(name).includes(' ') && !isChinese(fullName(name).replace(/ /g, '')) && !isUnnamed(name);

interface SplitNameProps {
  name: Name;
  /** Left out where the split is not the app's guess. */
  onResplit?: (name: Name) => void;
}

/** A name with its last name underlined. A tap moves where that starts. */
export function SplitName({ name, onResplit }: SplitNameProps): ReactElement {
  const t = useT();
  const { firstName, lastName } = name;
  if (!onResplit || !canResplit(name)) {
    return (
      <Stack gap="none" grow style={styles.name}>
        <Text bold>{fullName(name)}</Text>
      </Stack>
    );
  }
  const label = lastName
    ? t('csvImport.names.split', { name: fullName(name), lastName })
    : t('csvImport.names.whole', { name: firstName });
  return (
    <Stack gap="none" grow>
      <Touchable label={label} onPress={() => onResplit(name)} style={styles.name}>
        <Text bold>
          {lastName ? `${firstName} ` : firstName}
          <Text bold tone="action" style={styles.lastName}>
            {lastName}
          </Text>
        </Text>
      </Touchable>
    </Stack>
  );
}

interface PluralityProps {
  text: string;
  controls: NameControls;
}

export function PluralityQuestion({ text, controls }: PluralityProps): ReactElement {
  const t = useT();
  const question = t('csvImport.ask.howMany', { text });
  return (
    <Stack gap="none" style={styles.question}>
      <Text bold tone="warning">
        {question}
      </Text>
      <ChipGroup<Plurality | null>
        hideLabel
        label={question}
        options={[
          { value: 'one', label: t('csvImport.ask.one') },
          { value: 'several', label: t('csvImport.ask.two') },
        ]}
        value={null}
        onChange={(plurality) => plurality && controls.setPlurality([text], plurality)}
      />
    </Stack>
  );
}

/** Takes back the reading of a text as several guests ("Smith & Sons"), or as one. */
export function PluralitySwitch({ text, controls }: PluralityProps): ReactElement | null {
  const t = useT();
  if (/\+ ?\d/.test(text)) return null;
  const isOne = controls.choices.pluralities.get(text) === 'one';
  const label = t(isOne ? 'csvImport.names.asSeveral' : 'csvImport.names.asOne');
  return (
    <Row>
      <Button
        compact
        variant="link"
        label={label}
        spokenLabel={t('csvImport.detail', { label, value: text })}
        onPress={() => controls.setPlurality([text], isOne ? 'several' : 'one')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { minHeight: size.touch, justifyContent: 'center', paddingVertical: space.xs },
  lastName: { textDecorationLine: 'underline' },
  question: { paddingVertical: space.sm },
});
