export abstract class Clock {
  abstract getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };
