import { Fragment, type ReactElement, useState } from 'react';

import { Button, Row, RowGroup, Stack, Text } from '@/components/ui';
import { fullName } from '@/domain/guests/names';
import type { PastedLine } from '@/domain/guests/pastedNames';
import { useT } from '@/hooks/useT';

import { canResplit, type NameControls, PluralitySwitch, SplitName } from './NameParts';
import { pluralityItems } from './questionItems';

const LINES_AT_A_TIME = 20;

export const unsureLines = (lines: readonly PastedLine[]): string[] => [
  ...new Set(lines.flatMap(({ isUnsure, text }) => (isUnsure ? text : []))),
];

const isPlain = ({ members }: PastedLine): boolean =>
  members.length === 1 && fullName(members[0]).split(' ').length < 3;

/** Whom the lines of Add many become. In a long paste, those that took a guess come first. */
export function PastedPreview({
  lines,
  controls,
}: {
  lines: readonly PastedLine[];
  controls: NameControls;
}): ReactElement {
  const t = useT();
  const [most, setMost] = useState(LINES_AT_A_TIME);
  const sure = lines.filter(({ isUnsure }) => !isUnsure);
  const ordered =
    sure.length > LINES_AT_A_TIME
      ? [...sure.filter((line) => !isPlain(line)), ...sure.filter(isPlain)]
      : sure;
  const shown = ordered.slice(0, most);
  return (
    <Stack gap="sm">
      {pluralityItems(unsureLines(lines), controls, t)
        .slice(0, LINES_AT_A_TIME)
        .map(({ key, draw }) => (
          <Fragment key={key}>{draw()}</Fragment>
        ))}
      {shown.some(({ members }) => members.some(canResplit)) && (
        <Text variant="meta" tone="quiet">
          {t('csvImport.names.hint')}
        </Text>
      )}
      {shown.length > 0 && (
        <RowGroup>
          {shown.map(({ number, text, members, party }) => (
            <Stack key={number} gap="none">
              {members.map((name, index) => (
                <Row key={index}>
                  <SplitName name={name} onResplit={controls.resplit} />
                </Row>
              ))}
              {(party !== null || controls.choices.pluralities.has(text)) && (
                <PluralitySwitch text={text} controls={controls} />
              )}
            </Stack>
          ))}
        </RowGroup>
      )}
      {sure.length > most && (
        <Button
          compact
          label={t('csvImport.names.more')}
          onPress={() => setMost(most + 5 * LINES_AT_A_TIME)}
        />
      )}
    </Stack>
  );
}
