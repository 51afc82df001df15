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

  // A new config object reconfigures its native handler, so each one is memoised.
  const panConfig = useMemo(
    (): PanGestureConfig => ({
      minDistance: TOUCH_SLOP,
      averageTouches: true,
      onActivate: stopAnimation,
      onUpdate: ({ changeX, changeY }) => {
        'worklet';
        if (!isTilting.get()) {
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
    [camera, isMotionReduced, isTilting, redrawMap, setCamera, startMomentum, stopAnimation],
  );

  const pinchConfig = useMemo(
    (): PinchGestureConfig => ({
      onActivate: stopAnimation,
      onUpdate: ({ scaleChange, focalX, focalY }) => {
        'worklet';
        const focalOffset = { x: focalX - center.x, y: focalY - center.y };
        // The scale is 0, and then not a number, when the two fingers meet.
        if (scaleChange > 0) {
          setCamera(zoomCamera(camera.get(), Math.log2(scaleChange), focalOffset));
        }
      },
      onDeactivate: redrawMap,
    }),
    [camera, center, redrawMap, setCamera, stopAnimation],
  );

  const tiltConfig = useMemo(
    (): PanGestureConfig => ({
      minPointers: 2,
      averageTouches: true,
      activeOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
      failOffsetX: [-2 * TOUCH_SLOP, 2 * TOUCH_SLOP],
      onUpdate: ({ changeY }) => {
        'worklet';
        isTilting.set(true);
        const pitch = camera.get().pitch - changeY * PITCH_DEGREES_PER_POINT;
        setCamera(constrainCamera({ ...camera.get(), pitch }));
      },
      onDeactivate: redrawMap,
    }),
    [camera, isTilting, redrawMap, setCamera],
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

  const tiltOrPinch = useCompetingGestures(usePanGesture(tiltConfig), usePinchGesture(pinchConfig));
  const movement = useSimultaneousGestures(usePanGesture(panConfig), tiltOrPinch);
  return useCompetingGestures(movement, useTapGesture(tapConfig));
}
