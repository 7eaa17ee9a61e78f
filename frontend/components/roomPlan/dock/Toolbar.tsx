import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Row, Text, Touchable } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { radius, size, space, themedStyles } from '@/theme';

import type { PlanSheet } from '../sheets/PlanSheets';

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
  unseated: number;
  canArrange: boolean;
  onOpen: (sheet: PlanSheet) => void;
  onSeat: () => void;
  onArrange: () => void;
}

export function Toolbar({ unseated, canArrange, onOpen, onSeat, onArrange }: ToolbarProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <View style={styles.frame}>
      <Row gap="none" role="toolbar" aria-label={t('roomPlan.tools.label')} style={styles.bar}>
        <Tool
          icon="add-circle-outline"
          caption={t('roomPlan.tools.tables')}
          label={t('roomPlan.addTables.title')}
          onPress={() => onOpen('addTables')}
        />
        <Tool
          icon="shapes-outline"
          caption={t('roomPlan.tools.element')}
          label={t('roomPlan.addElement')}
          onPress={() => onOpen('addElement')}
        />
        <Tool
          icon="people-outline"
          caption={t('roomPlan.tools.seat')}
          label={`${t('roomPlan.tray.title')}, ${t('roomPlan.tray.waiting', { count: unseated })}`}
          count={unseated}
          onPress={onSeat}
        />
        <Tool
          icon="search-outline"
          caption={t('roomPlan.tools.find')}
          label={t('roomPlan.find.title')}
          onPress={() => onOpen('find')}
        />
        <Tool
          icon="grid-outline"
          caption={t('roomPlan.tools.arrange')}
          label={t('roomPlan.arrange.label')}
          disabled={!canArrange}
          onPress={onArrange}
        />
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
