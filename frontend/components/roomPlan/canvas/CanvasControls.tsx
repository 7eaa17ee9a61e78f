import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton, Row, Text, Touchable } from '@/components/ui';
import { scaleBar } from '@/domain/floorPlan/units';
import { useT } from '@/hooks/useT';
import { deviceUnits } from '@/services/measurement';
import { radius, size, space, themedStyles, withOpacity } from '@/theme';

import { MODES, type PlanMode } from '../usePlanState';
import type { PlanCamera } from './useCamera';

export const ZOOM_STEP = 1.6;
const WIDEST_BAR = 72;

function ScaleBar({ scale }: { scale: number }): ReactElement {
  const styles = useStyles();
  const [units] = useState(deviceUnits);
  const { width, label } = scaleBar(scale, WIDEST_BAR, units, useT());
  return (
    <Row aria-hidden gap="xs" style={styles.scale}>
      <View style={[styles.bar, { width }]} />
      <Text variant="meta" tone="quiet" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Row>
  );
}

interface CanvasControlsProps {
  camera: PlanCamera;
  mode: PlanMode;
  onMode: (mode: PlanMode) => void;
}

function ModeSwitch({ mode, onMode }: Omit<CanvasControlsProps, 'camera'>): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <Row
      gap="none"
      role="radiogroup"
      aria-label={t('roomPlan.mode.label')}
      style={[styles.pill, styles.shrinks]}
    >
      {MODES.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === mode}
          label={t(`roomPlan.mode.${value}`)}
          onPress={() => onMode(value)}
          style={[styles.segment, styles.shrinks]}
        >
          <View style={[styles.face, value === mode && styles.chosen]}>
            <Text
              variant="small"
              bold
              tone={value === mode ? 'inverse' : 'quiet'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`roomPlan.mode.${value}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

/** The mode and the zoom buttons, floating over the top of the plan, and in Room the scale at its foot. */
export function CanvasControls({ camera, mode, onMode }: CanvasControlsProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <>
      <Row style={styles.strip}>
        <ModeSwitch {...{ mode, onMode }} />
        <Row gap="none" style={styles.pill}>
          <IconButton
            icon="remove"
            label={t('roomPlan.zoom.out')}
            onPress={() => camera.zoom(1 / ZOOM_STEP)}
          />
          <IconButton icon="add" label={t('roomPlan.zoom.in')} onPress={() => camera.zoom(ZOOM_STEP)} />
          <IconButton icon="scan-outline" label={t('roomPlan.zoom.fit')} onPress={camera.fit} />
        </Row>
      </Row>
      {mode === 'room' && camera.resting && <ScaleBar scale={camera.resting.scale} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    position: 'absolute',
    top: space.xs,
    left: space.sm,
    right: space.sm,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  pill: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: withOpacity(colors.card, 0.94),
  },
  shrinks: { flexShrink: 1 },
  segment: { minHeight: size.touch, minWidth: size.touch, padding: 3 },
  face: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.action },
  scale: {
    position: 'absolute',
    left: space.sm,
    bottom: 0,
    paddingHorizontal: space.sm,
    borderRadius: space.sm,
    backgroundColor: withOpacity(colors.ground, 0.85),
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.quiet },
}));
