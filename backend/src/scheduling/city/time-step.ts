/** Plans read better with times such as 10:15 than 10:13. */
const TIME_STEP_MIN = 5;

export function roundUpToStep(minutes: number): number {
  return Math.ceil(minutes / TIME_STEP_MIN) * TIME_STEP_MIN;
}

export function roundDownToStep(minutes: number): number {
  return Math.floor(minutes / TIME_STEP_MIN) * TIME_STEP_MIN;
}
