import { constrainCamera, panCamera, zoomCamera } from '@duru/core/map/camera';
import type { Point } from '@duru/core/map/projection';
import { useMemo } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type PanGestureConfig,
  type PinchGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LiveCamera } from './use-live-camera';

const TOUCH_SLOP = 10;
const PITCH_DEGREES_PER_POINT = 0.35;

/** Pan, pinch and two-finger tilt. `onTap` receives the tap's offset from `center`. */
export function useMapGestures(
  { camera, setCamera, redrawMap, stopAnimation, startMomentum }: LiveCamera,
  center: Point,
  onTap: (offset: Point) => void,
) {
  const isMotionReduced = useReducedMotion();
  const isTilting = useSharedValue(false);
  const isPinching = useSharedValue(false);

  // A new config object reconfigures its native handler, so each one is memoised.
  const panConfig = useMemo(
    (): PanGestureConfig => ({
      minDistance: TOUCH_SLOP,
      averageTouches: true,
      onActivate: ({ numberOfPointers, velocityX, velocityY }) => {
        'worklet';
        stopAnimation();
        const isVertical = Math.abs(velocityY) >= Math.abs(velocityX);
        isTilting.set(numberOfPointers > 1 && isVertical && !isPinching.get());
      },
      onUpdate: ({ changeX, changeY }) => {
        'worklet';
        if (isTilting.get()) {
          const pitch = camera.get().pitch - changeY * PITCH_DEGREES_PER_POINT;
          setCamera(constrainCamera({ ...camera.get(), pitch }));
        } else {
          setCamera(panCamera(camera.get(), { x: changeX, y: changeY }));
        }
      },
      onDeactivate: ({ velocityX, velocityY }) => {
        'worklet';
        if (isMotionReduced || isTilting.get()) {
          redrawMap();
        } else {
          startMomentum({ x: velocityX, y: velocityY });
        }
      },
      onFinalize: () => {
        'worklet';
        isTilting.set(false);
      },
    }),
    [
      camera,
      isMotionReduced,
      isPinching,
      isTilting,
      redrawMap,
      setCamera,
      startMomentum,
      stopAnimation,
    ],
  );

  const pinchConfig = useMemo(
    (): PinchGestureConfig => ({
      onActivate: () => {
        'worklet';
        stopAnimation();
        isPinching.set(true);
        isTilting.set(false);
      },
      onUpdate: ({ scaleChange, focalX, focalY }) => {
        'worklet';
        const focalOffset = { x: focalX - center.x, y: focalY - center.y };
        // The scale is 0, and then not a number, when the two fingers meet.
        if (scaleChange > 0) {
          setCamera(zoomCamera(camera.get(), Math.log2(scaleChange), focalOffset));
        }
      },
      onDeactivate: () => {
        'worklet';
        isPinching.set(false);
        redrawMap();
      },
    }),
    [camera, center, isPinching, isTilting, redrawMap, setCamera, stopAnimation],
  );

  const tapConfig = useMemo(
    (): TapGestureConfig => ({
      maxDistance: TOUCH_SLOP,
      onActivate: ({ x, y }) => {
        'worklet';
        scheduleOnRN(onTap, { x: x - center.x, y: y - center.y });
      },
    }),
    [center, onTap],
  );

  const movement = useSimultaneousGestures(usePanGesture(panConfig), usePinchGesture(pinchConfig));
  return useCompetingGestures(movement, useTapGesture(tapConfig));
}
