import { startTransition, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type Camera,
  type CameraLimits,
  cameraLimits,
  carry,
  fitCamera,
  isInFrame,
  isOutgrown,
  leading,
  middleOf,
  type ScreenPoint,
  toScreen,
} from '@/domain/floorPlan/camera';
import { type Box, centreOf, type Size } from '@/domain/floorPlan/geometry';

/** The picture of the plan reaches this many points past the canvas, so that a pan has something to show. */
export const PICTURE_MARGIN = 170;
/** The strip at the top of the canvas where its buttons float. */
export const CONTROLS_HEIGHT = 44;
/** A name may stand above the highest item, or below the lowest. */
const CAPTION_HEIGHT = 14;
const FIT = { padding: 14, closest: 0.7 };
const GLIDE = { duration: 320, easing: Easing.out(Easing.cubic) };

export interface DrawnCamera extends Camera {
  /** The picture is a stopgap in the middle of a zoom. */
  isZooming?: boolean;
}

export interface PlanCamera {
  /** Follows fingers and glides on the UI thread. */
  live: SharedValue<Camera>;
  /** What the picture was drawn with. It catches up when movement stops, or when the picture no longer serves. */
  drawn: DrawnCamera | null;
  /** Where it last stood still. */
  resting: Camera | null;
  limits: CameraLimits;
  /** Where the camera is, or where it is gliding to. */
  heading: () => Camera;
  /** Whether the planner last asked for the whole plan, and has not moved since. */
  showsAll: () => boolean;
  fit: () => void;
  /** About a point of the canvas, or else towards what is in focus. */
  zoom: (factor: number, at?: ScreenPoint) => void;
  /** With `borrowed`, the move is the app's own, and the whole plan comes back afterwards. */
  glideTo: (camera: Camera, borrowed?: boolean) => void;
  /** A finger has stopped any glide, so the picture catches up. */
  rest: () => void;
  /** As `rest`, after fingers have moved the plan or something on it. */
  release: () => void;
}

const isSameCamera = (a: Camera, b: Camera): boolean =>
  a.scale === b.scale && a.left === b.left && a.top === b.top;

function fitted({ plan, frame }: CameraLimits): Camera {
  const camera = fitCamera(
    plan,
    { ...frame, height: frame.height - CONTROLS_HEIGHT - 2 * CAPTION_HEIGHT },
    FIT.padding,
    FIT.closest,
  );
  return { ...camera, top: camera.top + CONTROLS_HEIGHT + CAPTION_HEIGHT };
}

export function useCamera(plan: Box, frame: Size, inFocus: Box | null): PlanCamera {
  const limits = useMemo(() => cameraLimits(plan, frame), [plan, frame]);
  const live = useSharedValue<Camera>({ scale: 0, left: 0, top: 0 });
  const [resting, setResting] = useState<Camera | null>(null);
  const [drawn, setDrawn] = useState<DrawnCamera | null>(null);
  const destination = useRef<Camera | null>(null);
  const isWhole = useRef(true);

  // A request can arrive after the movement has ended, as when reduced motion makes a glide one jump.
  const restingAt = useRef<Camera | null>(null);
  const drawAhead = useCallback((camera: Camera, ahead: DrawnCamera) => {
    // As a transition the new picture is rendered in slices, between the frames of the movement.
    startTransition(() =>
      setDrawn(restingAt.current && isSameCamera(camera, restingAt.current) ? camera : ahead),
    );
  }, []);

  // Null while a new picture is on its way, so that a slow phone is never asked for several.
  const picture = useSharedValue<Camera | null>(null);
  useEffect(() => picture.set(drawn), [picture, drawn, resting]);
  useAnimatedReaction(
    () => live.get(),
    (camera) => {
      const current = picture.get();
      if (!current || !isOutgrown(current, camera, limits, PICTURE_MARGIN)) return;
      picture.set(null);
      const ahead = leading(current, camera, limits.frame, PICTURE_MARGIN);
      scheduleOnRN(drawAhead, { ...camera }, { ...ahead, isZooming: camera.scale !== current.scale });
    },
  );

  const arrive = useCallback((camera: Camera) => {
    destination.current = null;
    restingAt.current = camera;
    // Each touch ends here, and one that has moved nothing must render nothing.
    const unlessSame = (last: DrawnCamera | null): Camera =>
      last && !last.isZooming && isSameCamera(last, camera) ? last : camera;
    setDrawn(unlessSame);
    setResting(unlessSame);
  }, []);

  const isDrawn = drawn !== null;
  const controls = useMemo(() => {
    const heading = (): Camera => destination.current ?? live.get();
    const glideTo = (camera: Camera, borrowed = false): void => {
      if (!borrowed) isWhole.current = false;
      if (isSameCamera(heading(), camera)) return;
      destination.current = camera;
      const onEnd = (finished?: boolean): void => {
        'worklet';
        if (finished) scheduleOnRN(arrive, camera);
      };
      live.set(withTiming({ ...camera }, GLIDE, onEnd));
    };
    return {
      heading,
      glideTo,
      showsAll: () => isWhole.current,
      fit: () => {
        isWhole.current = true;
        if (isDrawn) return glideTo(fitted(limits), true);
        // A phone applies the shared value a moment later, so until then the destination answers for it.
        destination.current = fitted(limits);
        live.set(destination.current);
        setDrawn(destination.current);
        setResting(destination.current);
      },
      zoom: (factor: number, at?: ScreenPoint) => {
        const middle = middleOf(limits.frame);
        const focus = inFocus && toScreen(heading(), centreOf(inFocus));
        const from = at ?? (focus && isInFrame(focus, limits.frame) ? focus : middle);
        glideTo(carry(heading(), from, at ?? (factor > 1 ? middle : from), factor, limits));
      },
      rest: () => arrive({ ...live.get() }),
      release: () => {
        isWhole.current = false;
        arrive({ ...live.get() });
      },
    };
  }, [live, limits, arrive, isDrawn, inFocus]);

  return { live, drawn, resting, limits, ...controls };
}
