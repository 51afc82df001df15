/** Marsaglia's 32-bit xorshift generator. */
export class Random {
  /** `state` is the seed, and must not be zero. */
  constructor(private state: number) {}

  /** Uniform in (0, 1). */
  drawFraction(): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 2 ** 32;
  }

  /** Uniform from 0 to `count` - 1. */
  drawIndex(count: number): number {
    return Math.floor(this.drawFraction() * count);
  }
}
