import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon, Row, Text } from '@/components/ui';
import type { EventDocument, Guest } from '@/domain/event/schema';
import { toScreen } from '@/domain/floorPlan/camera';
import { chairsAt } from '@/domain/floorPlan/chairs';
import { clamp, disc, type Shape } from '@/domain/floorPlan/geometry';
import { footprintOf } from '@/domain/floorPlan/items';
import type { Landing } from '@/domain/floorPlan/people/landing';
import type { Suitability } from '@/domain/floorPlan/people/suitability';
import { CHAIR } from '@/domain/floorPlan/tableLayout';
import { partyFrom, partyName } from '@/domain/seating/byHand/parties';
import { useT } from '@/hooks/useT';
import { OWN_LAYER } from '@/services/canvasPlatform';
import { radius, space, themedStyles } from '@/theme';

import type { PlanCamera } from '../canvas/useCamera';
import { describeLanding } from './describeLanding';
import type { Carry } from './useCarry';
import { useEdgeScroll } from './useEdgeScroll';

const LOOK_EVERY_MS = 90;
/** The card floats this far above the finger, where the hand does not hide it. */
const CARD = { width: 240, rise: 36, tallest: 96 };
const RING_GAP = 5;

interface CarryLayerProps {
  doc: EventDocument;
  guests: readonly Guest[];
  suitability: ReadonlyMap<string, Suitability> | undefined;
  camera: PlanCamera;
  carry: Carry;
}

const keyOf = (landing: Landing | null): string =>
  landing && landing.kind !== 'unseat' ? `${landing.table.id} ${landing.seatIndex}` : `${landing?.kind}`;

interface UnderFinger {
  landing: Landing | null;
  /** False for a swap that the finger may only be passing over, which is not worth weighing yet. */
  lingers: boolean;
}

/** It is asked for by the clock, since the plan can scroll under a finger that is still. */
function useLanding({ finger, landingAt }: Carry): UnderFinger {
  const [under, setUnder] = useState<UnderFinger>({ landing: null, lingers: true });
  const look = useEffectEvent(() => {
    const at = finger.get();
    const landing = at && landingAt(at);
    if (keyOf(landing) !== keyOf(under.landing)) setUnder({ landing, lingers: landing?.kind !== 'swap' });
    else if (!under.lingers) setUnder({ ...under, lingers: true });
  });
  useEffect(() => {
    const timer = setInterval(() => look(), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return under;
}

/** A ring round the chair or table that would take the guests. */
function Aim({ shape, camera: { live, drawn } }: { shape: Shape; camera: PlanCamera }): ReactElement {
  const styles = useStyles();
  const [width, height] = [shape.width, shape.height].map(
    (side) => side * (drawn?.scale ?? 1) + 2 * RING_GAP,
  );
  const follow = useAnimatedStyle(() => {
    const { left, top } = toScreen(live.get(), shape);
    return {
      transform: [
        { translateX: left - width / 2 },
        { translateY: top - height / 2 },
        { rotate: `${shape.rotation}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.aim, { width, height, borderRadius: shape.round ? width : radius.sm }, follow]}
    />
  );
}

function aimOf(doc: EventDocument, landing: Landing | null): Shape | null {
  if (!landing || landing.kind === 'unseat') return null;
  const chair = chairsAt(landing.table, doc.guests).find(({ seatIndex }) => seatIndex === landing.seatIndex);
  return chair ? disc(chair, CHAIR) : footprintOf(landing.table);
}

/** Over the whole screen while guests are dragged: who they are, where they would land, and the way to unseat them. */
export function CarryLayer({ doc, guests, suitability, camera, carry }: CarryLayerProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { finger } = carry;
  const { frame } = camera.limits;
  const [origin] = useState(() => carry.origin.get());
  const { landing, lingers } = useLanding(carry);
  useEdgeScroll(camera, finger);
  const aim = useMemo(() => aimOf(doc, landing), [doc, landing]);
  const { action, remark } = useMemo(
    () => describeLanding(doc, guests, landing, lingers ? suitability : undefined, t),
    [doc, guests, landing, lingers, suitability, t],
  );

  const followFinger = useAnimatedStyle(() => {
    const { left, top } = finger.get() ?? { left: 0, top: 0 };
    return { opacity: finger.get() ? 1 : 0, transform: [{ translateX: left }, { translateY: top }] };
  });
  const stayInView = useAnimatedStyle(() => {
    const { left, top } = finger.get() ?? { left: 0, top: 0 };
    const half = CARD.width / 2 + space.xs;
    const down = Math.max(0, CARD.rise + CARD.tallest - origin.top - top);
    return {
      transform: [{ translateX: clamp(left, half, frame.width - half) - left }, { translateY: down }],
    };
  });

  const isOverTray = landing?.kind === 'unseat';
  return (
    <View style={[styles.layer, { left: origin.left, top: origin.top, width: frame.width }]}>
      <View style={[styles.canvas, { height: frame.height }]}>
        {aim && <Aim shape={aim} camera={camera} />}
      </View>
      {guests[0].tableId !== null && (
        <View style={styles.tray}>
          <Row style={[styles.well, isOverTray && styles.wellUnderFinger]}>
            <Icon name="person-remove-outline" tone={isOverTray ? 'action' : 'quiet'} />
            <Text bold tone={isOverTray ? 'action' : 'quiet'}>
              {t('roomPlan.carry.unseat')}
            </Text>
          </Row>
        </View>
      )}
      <Animated.View style={[styles.finger, followFinger]}>
        <View style={styles.dot} />
        <Animated.View style={[styles.cardRow, stayInView]}>
          <View testID="carried" style={styles.card}>
            <Text variant="small" bold centered numberOfLines={1}>
              {partyName(partyFrom(doc, guests))}
            </Text>
            <Text variant="meta" tone={landing ? 'action' : 'quiet'} centered numberOfLines={1}>
              {action}
            </Text>
            {remark && (
              <Text variant="meta" tone={remark.tone} centered numberOfLines={2}>
                {remark.text}
              </Text>
            )}
          </View>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', bottom: 0, pointerEvents: 'none', userSelect: 'none' },
  canvas: { overflow: 'hidden' },
  aim: { position: 'absolute', borderWidth: 3, borderColor: colors.text, ...OWN_LAYER },
  tray: { flex: 1, padding: space.sm, backgroundColor: colors.ground },
  well: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.quiet,
  },
  wellUnderFinger: { borderStyle: 'solid', borderColor: colors.action, backgroundColor: colors.tint.action },
  finger: { ...StyleSheet.absoluteFill, width: 0, height: 0, ...OWN_LAYER },
  dot: {
    position: 'absolute',
    left: -9,
    top: -9,
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.action,
  },
  cardRow: {
    position: 'absolute',
    bottom: CARD.rise,
    left: -CARD.width / 2,
    width: CARD.width,
    alignItems: 'center',
    ...OWN_LAYER,
  },
  card: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.action,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px -6px ${colors.backdrop}`,
  },
}));
