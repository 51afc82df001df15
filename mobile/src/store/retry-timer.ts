const MIN_DELAY_MS = 500;
const MAX_DELAY_MS = 20_000;

/** Calls `onRetry` with exponential backoff and jitter. */
export class RetryTimer {
  private readonly onRetry: () => void;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private delayMs = MIN_DELAY_MS;

  constructor(onRetry: () => void) {
    this.onRetry = onRetry;
  }

  /** Does nothing while a retry is already scheduled. */
  schedule(): void {
    if (this.timer !== undefined) {
      return;
    }
    const jitteredDelayMs = this.delayMs * (0.5 + Math.random());
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.onRetry();
    }, jitteredDelayMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  resetDelay(): void {
    this.delayMs = MIN_DELAY_MS;
  }
}
