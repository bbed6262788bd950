import { type ChartShape, formatTimestamp, type RecordOfKind } from '@headland/contract';
import type { AisVoyage } from '../ais/aisMessage';
import type { AlertService } from '../alerts/alertService';
import type { Transaction } from '../store/store';
import type { Table } from '../store/table';
import { CrossTrackMonitor } from './crossTrackMonitor';
import type { CrossTrack } from './legTracker';
import type { SnapshotQueue } from './snapshotQueue';
import {
  applyAisVoyage,
  buildVoyageRecord,
  hasReportableChange,
  INITIAL_VOYAGE,
  type VoyageState,
} from './voyageState';

const ROW_KEY = 'current';
const CROSS_TRACK_CODE = 'crossTrack';

interface VoyageDependencies {
  snapshots: SnapshotQueue;
  alerts: AlertService;
  voyages: Table<VoyageState>;
}

const describeCrossTrack = ({ distanceM, side, waypointName, limitM }: CrossTrack): string =>
  `${Math.round(distanceM)} m to ${side} of the leg to ${waypointName} (limit ${Math.round(limitM)} m)`;

/** Keeps the voyage on disk, reports its changes, and watches the ship's distance from the route. */
export class VoyageService {
  /** The latest measurement, or null while no route is being followed. */
  crossTrack: CrossTrack | null = null;
  private monitor: CrossTrackMonitor | null = null;

  constructor(private readonly dependencies: VoyageDependencies) {}

  getState(): VoyageState {
    return this.dependencies.voyages.get(ROW_KEY) ?? INITIAL_VOYAGE;
  }

  updateState(
    transaction: Transaction,
    nowMs: number,
    applyChange: (state: VoyageState) => VoyageState,
  ): void {
    const { voyages, snapshots, alerts } = this.dependencies;
    const previous = voyages.edit(transaction).get(ROW_KEY) ?? INITIAL_VOYAGE;
    const next = applyChange(previous);
    if (next === previous) {
      return;
    }
    voyages.edit(transaction).set(ROW_KEY, next);
    if (hasReportableChange(previous, next)) {
      snapshots.enqueueSnapshot(transaction, buildVoyageRecord(next, nowMs));
    }
    if (!next.active || next.route !== previous.route) {
      this.monitor = null;
      this.crossTrack = null;
      alerts
        .openRegister(transaction)
        .clearAlert(CROSS_TRACK_CODE, { atMs: nowMs, coordinates: null });
    }
  }

  followAis(transaction: Transaction, aisVoyage: AisVoyage, nowMs: number): void {
    this.updateState(transaction, nowMs, state => applyAisVoyage(state, aisVoyage, nowMs));
  }

  replaceChart(transaction: Transaction, objects: ChartShape[], nowMs: number): void {
    const at = formatTimestamp(nowMs);
    this.dependencies.snapshots.enqueueSnapshot(transaction, { kind: 'chart', at, objects });
  }

  checkCrossTrack(transaction: Transaction, fix: RecordOfKind<'position'>): void {
    const { voyages, alerts } = this.dependencies;
    const { active, route } = voyages.edit(transaction).get(ROW_KEY) ?? INITIAL_VOYAGE;
    if (!active || !route) {
      return;
    }
    this.monitor ??= new CrossTrackMonitor(route);
    const { crossTrack, verdict } = this.monitor.checkFix(fix);
    this.crossTrack = crossTrack;

    const register = alerts.openRegister(transaction);
    const context = { atMs: Date.parse(fix.at), coordinates: fix };
    if (verdict === 'offRoute') {
      const text = describeCrossTrack(crossTrack);
      register.raiseAlert(
        { code: CROSS_TRACK_CODE, type: 'crossTrack', severity: 'alarm', text, listSource: null },
        context,
      );
    } else if (verdict === 'onRoute') {
      register.clearAlert(CROSS_TRACK_CODE, context);
    }
  }
}
