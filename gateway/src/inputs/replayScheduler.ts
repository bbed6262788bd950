import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@headland/contract';
import type { Observation } from '../feed/observations';

interface ReplayStep {
  dueAtMs: number;
  observations: Observation[];
}

/** The pace of a recording without times: about that of a 38,400 baud line. */
const UNTIMED_INTERVAL_MS = 20;
// A larger step in either direction is a splice between two recordings.
const MAX_FORWARD_STEP_MS = HOUR_MS;
const MAX_BACKWARD_STEP_MS = MINUTE_MS;

/** Assigns each observation of a recording its time in the present. The first fix is due at once. */
export class ReplayScheduler {
  /** What is added to a recorded time. Null until the recording states one. */
  private offsetMs: number | null = null;
  /** Fixes set the pace where there are any, since other devices' clocks may disagree. */
  private paceType: 'fix' | 'time' = 'time';

  constructor(private dueAtMs: number) {}

  scheduleChunk(chunk: readonly Observation[]): ReplayStep[] {
    if (chunk.some(observation => observation.type === 'fix' && observation.atMs !== null)) {
      this.paceType = 'fix';
    }
    const [firstMs] = chunk.flatMap(observation => this.getPaceTimeMs(observation) ?? []);
    if (firstMs !== undefined) {
      this.offsetMs ??= this.dueAtMs - firstMs;
    }

    const steps: ReplayStep[] = [];
    for (const observation of chunk) {
      this.advanceTo(observation);
      const lastStep = steps.at(-1);
      if (lastStep?.dueAtMs === this.dueAtMs) {
        lastStep.observations.push(this.shiftTime(observation));
      } else {
        steps.push({ dueAtMs: this.dueAtMs, observations: [this.shiftTime(observation)] });
      }
    }
    return steps;
  }

  private getPaceTimeMs(observation: Observation): number | null {
    return observation.type === this.paceType ? observation.atMs : null;
  }

  private advanceTo(observation: Observation): void {
    const recordedMs = this.getPaceTimeMs(observation);
    if (this.offsetMs === null) {
      this.dueAtMs += UNTIMED_INTERVAL_MS;
    } else if (recordedMs !== null) {
      const stepMs = recordedMs + this.offsetMs - this.dueAtMs;
      if (stepMs > MAX_FORWARD_STEP_MS || stepMs < -MAX_BACKWARD_STEP_MS) {
        this.offsetMs = this.dueAtMs + SECOND_MS - recordedMs;
      }
      this.dueAtMs = Math.max(this.dueAtMs, recordedMs + this.offsetMs);
    }
  }

  private shiftTime(observation: Observation): Observation {
    if (!('atMs' in observation) || observation.atMs === null) {
      return observation;
    }
    const atMs = this.offsetMs === null ? this.dueAtMs : observation.atMs + this.offsetMs;
    return { ...observation, atMs };
  }
}
