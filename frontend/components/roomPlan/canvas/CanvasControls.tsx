import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton, Row, Text } from '@/components/ui';
import { scaleBar } from '@/domain/floorPlan/units';
import { useT } from '@/hooks/useT';
import { deviceUnits } from '@/services/measurement';
import { radius, space, themedStyles, withOpacity } from '@/theme';

import type { PlanCamera } from './useCamera';

export const ZOOM_STEP = 1.6;
const WIDEST_BAR = 72;

function ScaleBar({ live, scale }: Pick<PlanCamera, 'live'> & { scale: number }): ReactElement {
  const styles = useStyles();
  const [units] = useState(deviceUnits);
  const { width, label } = scaleBar(scale, WIDEST_BAR, units, useT());
  const stretch = useAnimatedStyle(() => ({ transform: [{ scaleX: live.get().scale / scale }] }));
  return (
    <View aria-hidden style={styles.scale}>
      <Text variant="meta" tone="quiet" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Animated.View style={[styles.bar, { width }, stretch]} />
    </View>
  );
}

/** The scale bar, the legend and the zoom buttons, floating over the top of the plan. */
export function CanvasControls({
  camera,
  onLegend,
}: {
  camera: PlanCamera;
  onLegend: () => void;
}): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <Row style={styles.strip}>
      {camera.drawn && <ScaleBar live={camera.live} scale={camera.drawn.scale} />}
      <Row gap="none" style={styles.buttons}>
        <IconButton
          icon="information-circle-outline"
          tone="quiet"
          label={t('roomPlan.legend.title')}
          onPress={onLegend}
        />
        <IconButton icon="remove" label={t('roomPlan.zoom.out')} onPress={() => camera.zoom(1 / ZOOM_STEP)} />
        <IconButton icon="add" label={t('roomPlan.zoom.in')} onPress={() => camera.zoom(ZOOM_STEP)} />
        <IconButton icon="scan-outline" label={t('roomPlan.zoom.fit')} onPress={camera.fit} />
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { position: 'absolute', top: space.xs, left: space.sm, right: space.sm, pointerEvents: 'box-none' },
  scale: {
    paddingHorizontal: space.sm,
    paddingBottom: 6,
    borderRadius: space.sm,
    backgroundColor: withOpacity(colors.ground, 0.85),
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.quiet, transformOrigin: 'left' },
  buttons: {
    marginLeft: 'auto',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: withOpacity(colors.card, 0.94),
  },
}));
