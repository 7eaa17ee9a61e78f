import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles, type Tone } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatTileProps {
  label: string;
  value: string;
  context?: string;
  /** The colour of the context line. */
  tone?: Tone;
  /** Small, to sit in threes inside a card. Otherwise tiles wrap two to a `<Row wrap>`. */
  inset?: boolean;
  onPress?: () => void;
}

export function StatTile({
  label,
  value,
  context,
  tone = 'quiet',
  inset,
  onPress,
}: StatTileProps): ReactElement {
  const styles = useStyles();
  const style = [styles.tile, inset ? styles.inset : styles.card];
  const content = (
    <>
      <Text variant="label" tone="quiet" style={inset && styles.tight}>
        {label}
      </Text>
      <Text variant={inset ? 'heading' : 'display'}>{value}</Text>
      {Boolean(context) && (
        <Text variant="meta" tone={tone} bold={tone !== 'quiet'}>
          {context}
        </Text>
      )}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={[label, value, context].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { flexGrow: 1, alignSelf: 'stretch', gap: 2 },
  card: {
    flexBasis: '40%',
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  inset: { flexBasis: 0, padding: 10, borderRadius: radius.sm, backgroundColor: colors.subtle },
  tight: { letterSpacing: 0 },
}));
