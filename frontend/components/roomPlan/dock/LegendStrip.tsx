import { memo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import type { Colouring } from '@/domain/floorPlan/colouring';
import { useT } from '@/hooks/useT';
import { radius, size, space, themedStyles } from '@/theme';

import { Swatch } from '../Swatch';

interface LegendStripProps {
  colouring: Colouring;
  litKey: string | null;
  onLight: (key: string | null) => void;
}

/** What the dots mean. A tap on an entry lights up its guests, so nobody has to tell colours apart. */
export const LegendStrip = memo(function LegendStrip({
  colouring,
  litKey,
  onLight,
}: LegendStripProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <FlatList
      horizontal
      role="group"
      aria-label={t('roomPlan.legend.title')}
      data={colouring.categories}
      extraData={litKey}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.entries}
      renderItem={({ item: { key, label, look, guests } }) => (
        <Touchable
          role="checkbox"
          aria-checked={key === litKey}
          label={`${label}, ${t('common.guests', { count: guests.length })}`}
          onPress={() => onLight(key === litKey ? null : key)}
          style={styles.target}
        >
          <View style={[styles.entry, key === litKey && styles.lit]}>
            <Swatch look={look} size={18} />
            <Text variant="meta" numberOfLines={1}>
              {label}
            </Text>
            <Text variant="meta" tone="quiet" style={styles.count}>
              {guests.length}
            </Text>
          </View>
        </Touchable>
      )}
    />
  );
});

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, marginBottom: -space.sm, zIndex: 1 },
  entries: { flexGrow: 1, justifyContent: 'center', gap: space.xs, paddingHorizontal: space.sm },
  target: { minHeight: size.touch, maxWidth: 220, justifyContent: 'center' },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 32,
    paddingLeft: space.sm,
    paddingRight: 12,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  lit: { borderColor: colors.action, backgroundColor: colors.tint.action },
  count: { flexShrink: 0 },
}));
