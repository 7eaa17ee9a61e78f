import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Row, Text, Touchable } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { useEventId } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { radius, size, space, themedStyles } from '@/theme';

import type { Focus } from '../focus';
import type { PlanSheet } from '../sheets/PlanSheets';
import type { PlanMode } from '../usePlanState';

type ToolName = 'tables' | 'element' | 'arrange' | 'seat' | 'find' | 'colour' | 'autoSeat';

interface ToolProps {
  icon: IconName;
  caption: string;
  /** The fuller name, for screen readers. */
  label: string;
  onPress: () => void;
  count?: number;
  disabled?: boolean;
}

function Tool({ icon, caption, count, ...touchable }: ToolProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchable} style={styles.tool}>
      <Icon name={icon} size={22} />
      <Text tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.caption}>
        {caption}
      </Text>
      {Boolean(count) && (
        <View style={styles.count}>
          <Text bold tone="inverse" maxFontSizeMultiplier={1} style={styles.caption}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

interface ToolbarProps {
  mode: PlanMode;
  unseated: number;
  hasTables: boolean;
  onOpen: (sheet: PlanSheet) => void;
  setFocus: (focus: Focus) => void;
  onArrange: () => void;
}

/** Seat and Find are in both modes, and lead to People. */
export function Toolbar({
  mode,
  unseated,
  hasTables,
  onOpen,
  setFocus,
  onArrange,
}: ToolbarProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const eventId = useEventId();
  const tool = (
    name: ToolName,
    icon: IconName,
    label: string,
    onPress: () => void,
    more?: Partial<ToolProps>,
  ): ReactElement => (
    <Tool key={name} caption={t(`roomPlan.tools.${name}`)} {...{ icon, label, onPress }} {...more} />
  );
  const seatLabel = `${t('roomPlan.tray.title')}, ${t('roomPlan.tray.waiting', { count: unseated })}`;
  const shared = [
    tool('seat', 'people-outline', seatLabel, () => setFocus({ on: 'tray', guestIds: [] }), {
      count: unseated,
    }),
    tool('find', 'search-outline', t('roomPlan.find.title'), () => setFocus({ on: 'find' })),
  ];
  const autoSeat = (): void => router.push(eventRoute(eventId, 'auto-seat'));
  const tools =
    mode === 'room'
      ? [
          tool('tables', 'add-circle-outline', t('roomPlan.addTables.title'), () => onOpen('addTables')),
          tool('element', 'shapes-outline', t('roomPlan.addElement'), () => onOpen('addElement')),
          tool('arrange', 'grid-outline', t('roomPlan.arrange.label'), onArrange, { disabled: !hasTables }),
          ...shared,
        ]
      : [
          ...shared,
          tool('colour', 'color-palette-outline', t('roomPlan.colour.title'), () => onOpen('colour')),
          tool('autoSeat', 'sparkles-outline', t('common.screen.autoSeat'), autoSeat, {
            disabled: !hasTables,
          }),
        ];
  return (
    <View style={styles.frame}>
      <Row gap="none" role="toolbar" aria-label={t('roomPlan.tools.label')} style={styles.bar}>
        {tools}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { alignItems: 'center', padding: space.sm },
  bar: {
    width: '100%',
    maxWidth: size.column / 1.5,
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 56 },
  caption: { fontSize: 12, lineHeight: 16 },
  count: {
    position: 'absolute',
    top: 3,
    left: '56%',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
}));
