import {
  interpolateCamera,
  measureCameraDistance,
  panCamera,
  type Camera,
} from '@duru/core/map/camera';
import type { Point } from '@duru/core/map/projection';
import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** How far beyond each edge of the view the map is drawn, in points. */
export const OVERSCAN = 240;
const MAX_ZOOM_DRIFT = 0.7;
const MOMENTUM_DURATION_MS = 600;
/** A cubic ease-out starts at three times its average speed. */
const MOMENTUM_SECONDS = MOMENTUM_DURATION_MS / 3 / 1000;

interface Transition {
  from: Camera;
  to: Camera;
  isMomentum: boolean;
}

export type LiveCamera = ReturnType<typeof useLiveCamera>;

/**
 * The camera that gestures and animations move on the UI thread. It calls `onRedraw` when it
 * settles, and on the way only when it is about to leave what has been drawn.
 */
export function useLiveCamera(initialCamera: Camera, onRedraw: (camera: Camera) => void) {
  const camera = useSharedValue(initialCamera);
  const drawnCamera = useSharedValue(initialCamera);
  const transition = useSharedValue<Transition | null>(null);
  const progress = useSharedValue(0);

  const liveCamera = useMemo(() => {
    const redrawMap = () => {
      'worklet';
      drawnCamera.set(camera.get());
      scheduleOnRN(onRedraw, camera.get());
    };
    const setCamera = (next: Camera) => {
      'worklet';
      camera.set(next);
      const drawn = drawnCamera.get();
      if (
        Math.abs(next.zoom - drawn.zoom) > MAX_ZOOM_DRIFT ||
        measureCameraDistance(drawn, next) > OVERSCAN
      ) {
        redrawMap();
      }
    };
    const stopAnimation = () => {
      'worklet';
      transition.set(null);
      cancelAnimation(progress);
    };
    const animateCamera = (to: Camera, duration: number, isMomentum: boolean) => {
      'worklet';
      const finishAnimation = (isFinished?: boolean) => {
        'worklet';
        if (isFinished) {
          transition.set(null);
          camera.set(to);
          redrawMap();
        }
      };
      progress.set(0);
      if (duration === 0) {
        finishAnimation(true);
        return;
      }
      const easing = isMomentum ? Easing.out(Easing.cubic) : Easing.inOut(Easing.cubic);
      transition.set({ from: camera.get(), to, isMomentum });
      progress.set(withTiming(1, { duration, easing }, finishAnimation));
    };
    /** `velocity` is in points a second. */
    const startMomentum = (velocity: Point) => {
      'worklet';
      const distance = { x: velocity.x * MOMENTUM_SECONDS, y: velocity.y * MOMENTUM_SECONDS };
      animateCamera(panCamera(camera.get(), distance), MOMENTUM_DURATION_MS, true);
    };
    return { camera, redrawMap, setCamera, stopAnimation, animateCamera, startMomentum };
  }, [camera, drawnCamera, onRedraw, progress, transition]);

  const { setCamera } = liveCamera;
  useAnimatedReaction(
    () => ({ fraction: progress.get(), activeTransition: transition.get() }),
    ({ fraction, activeTransition }) => {
      if (activeTransition) {
        const { from, to, isMomentum } = activeTransition;
        const next = interpolateCamera(from, to, fraction);
        setCamera(isMomentum ? { ...next, zoom: to.zoom } : next);
      }
    },
  );

  return liveCamera;
}
