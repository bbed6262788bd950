import { randomUUID } from 'node:crypto';
import type { Outbox } from '../outbox/outbox';
import type { Store, Transaction } from '../store/store';
import type { Table } from '../store/table';
import { AlertRegister, type AlertContext, type RegisteredAlert } from './alertRegister';

/** Keeps the alert register on disk. A change and its outbox record are committed together. */
export class AlertService {
  constructor(
    private readonly store: Store,
    private readonly outbox: Outbox,
    private readonly alerts: Table<RegisteredAlert>,
  ) {}

  listActiveAlerts(): RegisteredAlert[] {
    return this.alerts.listValues().filter(alert => alert.isActive);
  }

  openRegister(transaction: Transaction): AlertRegister {
    return new AlertRegister(this.alerts.edit(transaction), record =>
      this.outbox.enqueueRecord(transaction, record),
    );
  }

  /** Raises an emergency for the crew. Its fresh code keeps it apart from any other. */
  raiseEmergency(text: string, context: AlertContext): Promise<void> {
    const code = `bridge:${randomUUID()}`;
    return this.store.runTransaction(transaction =>
      this.openRegister(transaction).raiseAlert(
        { code, type: 'emergency', severity: 'alarm', text, listSource: null },
        context,
      ),
    );
  }

  clearAlert(code: string, context: AlertContext): Promise<void> {
    return this.store.runTransaction(transaction =>
      this.openRegister(transaction).clearAlert(code, context),
    );
  }
}
