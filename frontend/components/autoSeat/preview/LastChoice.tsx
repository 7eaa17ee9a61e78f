import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import { describeChoice, describeMoves } from '@/domain/seating/preview/choiceWording';
import type { MadeChoice, Preview } from '@/domain/seating/preview/preview';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useT } from '@/hooks/useT';
import { size, space } from '@/theme';

import type { OpenSheet } from '../sheets/types';

const MOST_NAMED_A_TABLE = 2;

interface LastChoiceProps {
  preview: Preview;
  onOpen: (sheet: OpenSheet) => void;
  onTakeBack: (made: MadeChoice) => void;
}

/** What the planner last did and whom that moved. It leads to all her choices. */
export function LastChoice({ preview, onOpen, onTakeBack }: LastChoiceProps): ReactElement | null {
  const t = useT();
  const { choices, after } = preview;
  const last = choices.at(-1);
  const [title, moves] = last
    ? [describeChoice(last, t), describeMoves(last, after, t, MOST_NAMED_A_TABLE)]
    : [];
  useAnnouncement(last && `${title}. ${moves}`);
  if (!last) return null;
  const count = t('autoSeat.choices.button', { count: choices.length });
  return (
    <Row style={styles.bar}>
      <Touchable label={count} onPress={() => onOpen({ kind: 'choices' })} style={styles.summary}>
        <Row gap="none">
          <Icon name="bookmark" size={16} tone="action" />
          <Text variant="meta" tone="action" bold>
            {t.number(choices.length)}
          </Text>
        </Row>
        <Stack gap="none" grow role="alert">
          <Text variant="meta" bold numberOfLines={2}>
            {title}
          </Text>
          <Text variant="meta" tone="quiet" numberOfLines={3}>
            {moves}
          </Text>
        </Stack>
      </Touchable>
      <Button
        variant="link"
        compact
        label={t('autoSeat.choices.takeBack')}
        onPress={() => onTakeBack(last)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -space.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.touch },
});
