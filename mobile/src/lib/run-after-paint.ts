/** Runs `task` once `frameCount` more frames are on screen. Returns a function that cancels it. */
export function runAfterPaint(task: () => void, frameCount = 1): () => void {
  let remainingFrameCount = frameCount;
  let requestId = requestAnimationFrame(function countFrame() {
    if (remainingFrameCount-- > 0) {
      requestId = requestAnimationFrame(countFrame);
    } else {
      task();
    }
  });
  return () => cancelAnimationFrame(requestId);
}
