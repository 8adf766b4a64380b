/** The plain mean of the first `windowLength` values, and then an exponential moving average. */
export class RunningMean {
  value = 0;
  private count = 0;

  constructor(private readonly windowLength: number) {}

  addSample(sample: number): void {
    this.count = Math.min(this.count + 1, this.windowLength);
    this.value += (sample - this.value) / this.count;
  }

  reset(): void {
    this.count = 0;
  }
}
