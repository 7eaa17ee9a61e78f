import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AlertCard, type ButtonProps, type IconName, Text } from '@/components/ui';
import type { Remedy } from '@/domain/seating/remedies';
import type { Work } from '@/domain/work';
import { useBackgroundWork } from '@/hooks/useBackgroundWork';
import { useT } from '@/hooks/useT';
import { size, type Tone, useTheme } from '@/theme';

interface FindingCardProps {
  title: string;
  message?: string;
  /** A quieter line under the message. */
  detail?: string;
  tone: Tone;
  icon?: IconName;
  /** Finds the remedies, off the frame. Keep it the same between renders. */
  remedies: () => Work<readonly Remedy[]>;
  onTake: (remedy: Remedy) => void;
  /** Shown after the remedies. */
  actions?: readonly Pick<ButtonProps, 'label' | 'icon' | 'onPress'>[];
}

/** Something that falls short, with the remedies that were tried and found to work. */
export function FindingCard({
  detail,
  remedies,
  onTake,
  actions = [],
  ...card
}: FindingCardProps): ReactElement {
  const t = useT();
  const { quiet } = useTheme();
  const found = useBackgroundWork(remedies);
  const offers = found?.map((remedy) => ({ label: remedy.label, onPress: () => onTake(remedy) }));
  return (
    <AlertCard
      {...card}
      actions={(offers ? [...offers, ...actions] : []).map((action) => ({
        ...action,
        spokenLabel: `${action.label}, ${card.title}`,
      }))}
    >
      {Boolean(detail) && (
        <Text variant="meta" tone="quiet">
          {detail}
        </Text>
      )}
      {!offers && (
        <ActivityIndicator aria-label={t('autoSeat.concerns.looking')} color={quiet} style={styles.wait} />
      )}
    </AlertCard>
  );
}

// As high as the row of buttons that replaces it, less the padding that the card then gives up.
const styles = StyleSheet.create({ wait: { alignSelf: 'flex-start', height: size.touch - 12 } });
