import { runInNewContext } from 'node:vm';

import * as cameraFunctions from '@duru/core/map/camera';

const CAMERA = { x: 0.51, y: 0.34, zoom: 12, pitch: 30 };
const OTHER_CAMERA = { x: 0.53, y: 0.37, zoom: 9, pitch: 0 };
const OFFSET = { x: 40, y: -25 };

/** As on the UI thread, a worklet has only its own source and a copy of what it captured. */
function copyToUiRuntime(value) {
  if (typeof value !== 'function') {
    return JSON.parse(JSON.stringify(value));
  }
  if (!value.__initData) {
    throw new Error(`${value.name} is not a worklet`);
  }
  const closure = Array.isArray(value.__closure) ? [] : {};
  for (const [key, captured] of Object.entries(value.__closure ?? {})) {
    closure[key] = copyToUiRuntime(captured);
  }
  return runInNewContext(`(${value.__initData.code})`).bind({ __closure: closure });
}

test.each([
  ['constrainCamera', [{ ...CAMERA, x: 2 }]],
  ['projectToOffset', [CAMERA, { x: 0.5101, y: 0.3399 }]],
  ['panCamera', [CAMERA, OFFSET]],
  ['zoomCamera', [CAMERA, 1, OFFSET]],
  ['measureCameraDistance', [CAMERA, OTHER_CAMERA]],
  ['interpolateCamera', [CAMERA, OTHER_CAMERA, 0.4]],
])('%s gives the same result in a separate runtime', (name, parameters) => {
  const worklet = cameraFunctions[name];

  expect(copyToUiRuntime(worklet)(...parameters)).toEqual(worklet(...parameters));
});
