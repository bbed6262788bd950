import type { AlertService } from '../alerts/alertService';
import { applyBridgeAlert } from '../alerts/bridgeAlerts';
import type { Clock } from '../clock';
import type { Observation } from '../feed/observations';
import { ShipState, type TelemetryRecord } from '../navigation/shipState';
import type { Outbox } from '../outbox/outbox';
import type { Store, Transaction } from '../store/store';
import type { VoyageService } from '../voyage/voyageService';
import { ReportThrottle, type ReportIntervals } from './reportThrottle';
import type { SeaStateService } from './seaStateService';

interface ReporterDependencies {
  store: Store;
  outbox: Outbox;
  alerts: AlertService;
  voyage: VoyageService;
  seaState: SeaStateService;
  intervalsMs: ReportIntervals;
  clock: Clock;
}

/** Turns observations into outbox records. Each method resolves when they are on disk. */
export class Reporter {
  readonly ship: ShipState;
  private readonly throttle: ReportThrottle;
  private readonly pendingWrites: ((transaction: Transaction) => void)[] = [];

  constructor(private readonly dependencies: ReporterDependencies) {
    const { alerts, voyage, intervalsMs, clock } = dependencies;
    this.throttle = new ReportThrottle(intervalsMs, clock);
    this.ship = new ShipState('live', clock, {
      onTelemetry: record => this.addTelemetry(record),
      onAisVoyage: (aisVoyage, nowMs) =>
        this.pendingWrites.push(transaction => voyage.followAis(transaction, aisVoyage, nowMs)),
      onBridgeAlert: (observation, context) =>
        this.pendingWrites.push(transaction =>
          applyBridgeAlert(alerts.openRegister(transaction), observation, context),
        ),
    });
  }

  addObservations(observations: readonly Observation[]): Promise<void> {
    this.ship.addObservations(observations);
    return this.commitWrites();
  }

  /** Called periodically, so that no record waits for a sentence that does not come. */
  releaseExpired(): Promise<void> {
    this.ship.ownShip.releaseExpired();
    this.throttle.releaseExpired();
    return this.commitWrites();
  }

  /** Called when the inputs have ended. */
  releaseAll(): Promise<void> {
    this.ship.ownShip.releaseAll();
    this.throttle.releaseAll();
    return this.commitWrites();
  }

  private addTelemetry(record: TelemetryRecord): void {
    const { voyage, seaState } = this.dependencies;
    if (record.kind === 'position') {
      this.pendingWrites.push(transaction => voyage.checkCrossTrack(transaction, record));
    }
    this.throttle.addRecord(record.kind === 'weather' ? seaState.addSeaState(record) : record);
  }

  /** Whatever accumulates during one fsync is committed by the next. */
  private commitWrites(): Promise<void> {
    const { store, outbox } = this.dependencies;
    return store.runTransaction(transaction => {
      this.pendingWrites.splice(0).forEach(addWrites => addWrites(transaction));
      this.throttle.takeRecords().forEach(record => outbox.enqueueRecord(transaction, record));
    });
  }
}
