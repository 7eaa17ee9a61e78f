import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, space, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  meta?: string;
  tone?: Tone;
  /** Further lines under the meta. A pressable row needs a `spokenLabel` that includes them. */
  children?: ReactNode;
  /** Shown at the end of the row, inside its target. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row's target. */
  actions?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
  /** For screen readers, where `trailing` says something that the title and meta do not. */
  spokenLabel?: string;
  /** Cuts the title and meta to this many lines. */
  lines?: number;
}

function BadgedRow(props: RowProps & { badge: ReactNode }): ReactElement {
  const { title, meta, tone = 'action', badge, trailing, actions, checked, spokenLabel, lines } = props;
  const { onPress, onLongPress, disabled } = props;
  const tint = useTheme().tint[tone];
  const content = (
    <>
      {badge !== null && <View style={[styles.badge, { backgroundColor: tint }]}>{badge}</View>}
      <Stack gap="none" grow>
        <Text bold numberOfLines={lines}>
          {title}
        </Text>
        {Boolean(meta) && (
          <Text variant="meta" tone="quiet" numberOfLines={lines}>
            {meta}
          </Text>
        )}
        {props.children}
      </Stack>
      {trailing}
      {checked !== undefined && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={checked ? 'action' : 'quiet'}
        />
      )}
    </>
  );
  return (
    <Row gap="none">
      {onPress ? (
        <Touchable
          label={spokenLabel ?? (meta ? `${title}, ${meta}` : title)}
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          disabled={disabled}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

/** A row with an icon. `chevron` marks one that leads to another screen. */
export function ListRow({
  icon,
  chevron,
  ...row
}: RowProps & { icon?: IconName; chevron?: boolean }): ReactElement {
  const trailing = (
    <>
      {row.trailing}
      {chevron && <Icon name="chevron-forward" size={18} tone="quiet" />}
    </>
  );
  return (
    <BadgedRow
      {...row}
      trailing={trailing}
      badge={icon ? <Icon name={icon} tone={row.tone ?? 'action'} /> : null}
    />
  );
}

/** A guest's row, with their initial. Its lines are single, so it is `size.personRow` high at normal text size. */
export function PersonRow({ initial, ...row }: RowProps & { initial?: string }): ReactElement {
  const badge = (
    <Text aria-hidden bold tone={row.tone ?? 'action'} maxFontSizeMultiplier={1.3}>
      {initial ?? [...row.title][0]?.toUpperCase()}
    </Text>
  );
  return <BadgedRow lines={1} {...row} badge={badge} />;
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: size.personRow,
    paddingVertical: space.sm,
  },
  badge: { width: 38, height: 38, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
