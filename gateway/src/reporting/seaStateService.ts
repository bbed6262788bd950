import { HOUR_MS, type RecordOfKind } from '@headland/contract';
import type { Outbox } from '../outbox/outbox';
import type { Store } from '../store/store';
import type { Table } from '../store/table';

type WeatherRecord = RecordOfKind<'weather'>;

export type SeaState = Pick<WeatherRecord, 'at' | 'waveM' | 'swellM'>;

/** One watch. */
const VALIDITY_MS = 4 * HOUR_MS;
const ROW_KEY = 'latest';

/** The waves and swell that the crew observes, which no sentence carries. */
export class SeaStateService {
  constructor(
    private readonly store: Store,
    private readonly outbox: Outbox,
    private readonly observations: Table<SeaState>,
  ) {}

  getSeaState(nowMs: number): SeaState | null {
    const seaState = this.observations.get(ROW_KEY);
    return seaState && Math.abs(nowMs - Date.parse(seaState.at)) <= VALIDITY_MS ? seaState : null;
  }

  /** Stores the waves and swell of `record`, and queues it. */
  reportObservation(record: WeatherRecord): Promise<void> {
    const { at, waveM, swellM } = record;
    return this.store.runTransaction(transaction => {
      this.observations.edit(transaction).set(ROW_KEY, { at, waveM, swellM });
      this.outbox.enqueueRecord(transaction, record);
    });
  }

  addSeaState(record: WeatherRecord): WeatherRecord {
    const seaState = this.getSeaState(Date.parse(record.at));
    return seaState ? { ...record, waveM: seaState.waveM, swellM: seaState.swellM } : record;
  }
}
