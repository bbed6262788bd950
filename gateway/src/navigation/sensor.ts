interface Sample<Value> {
  source: string;
  /** Lower is better. */
  rank: number;
  atMs: number;
  /** Null when the source reports that it has no value. */
  value: Value | null;
}

/**
 * One quantity that several devices may report. It follows a single source until that source
 * times out, reports no value, or is outranked.
 */
export class Sensor<Value> {
  private selected: Sample<Value> | null = null;

  constructor(private readonly timeoutMs: number) {}

  /** Returns whether `sample` was selected. */
  offerSample(sample: Sample<Value>): boolean {
    const { selected } = this;
    const isSelected =
      selected === null ||
      this.readValue(sample.atMs) === null ||
      sample.source === selected.source ||
      (sample.value !== null && sample.rank < selected.rank);
    if (isSelected) {
      this.selected = sample;
    }
    return isSelected;
  }

  readValue(nowMs: number): Value | null {
    if (this.selected === null) {
      return null;
    }
    // After the clock is set back, the timeout restarts instead of never expiring.
    this.selected.atMs = Math.min(this.selected.atMs, nowMs);
    return nowMs - this.selected.atMs <= this.timeoutMs ? this.selected.value : null;
  }
}
