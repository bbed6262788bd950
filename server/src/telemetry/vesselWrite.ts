import type { RecordOfKind, VesselUpdate } from '@headland/contract';
import type { ReceivedFix, TrackHead } from './positionPlanner';
import type { Fix } from './positionTrust';

export type TelemetryRecord = RecordOfKind<
  'position' | 'aisTarget' | 'weather' | 'voyage' | 'chart'
>;

export interface VesselState {
  vesselId: string;
  head: TrackHead;
  chartAt: string | null;
}

/** One vessel's part of a telemetry transaction: its locked state, input and outcome. */
export interface VesselWrite extends VesselState {
  receivedFixes: ReceivedFix[];
  otherRecords: Exclude<TelemetryRecord, { kind: 'position' }>[];
  /** The stored fixes that each became the vessel's newest, oldest first. */
  newFixes: Fix[];
  /** What else was stored. */
  changed: VesselUpdate['changed'];
}

export const markChanged = (write: VesselWrite, detail: VesselUpdate['changed'][number]): void => {
  if (!write.changed.includes(detail)) {
    write.changed.push(detail);
  }
};
