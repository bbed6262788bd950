import { randomUUID } from 'node:crypto';
import {
  AlertSeveritySchema,
  formatTimestamp,
  LIMITS,
  sanitizeText,
  truncateText,
  type AlertSeverity,
  type Coordinates,
  type RecordOfKind,
  type UnitAlertType,
} from '@headland/contract';

/** When and where an alert changes. */
export interface AlertContext {
  atMs: number;
  coordinates: Coordinates | null;
}

export interface AlertDefinition {
  code: string;
  type: UnitAlertType;
  severity: AlertSeverity;
  text: string;
  /** Identifies the device's lists that cover this alert. Null if none does. */
  listSource: string | null;
}

export interface RegisteredAlert extends AlertDefinition {
  /** The id of the record that raised it. */
  recordId: string;
  raisedAt: string;
  /** False once it is cleared, for as long as its device still lists it as unacknowledged. */
  isActive: boolean;
  /** The device's revision of a rectified alert. */
  revision?: number | null;
}

/** The part of `Map` that the register needs, keyed by alert code. */
interface AlertMap {
  get(code: string): RegisteredAlert | undefined;
  set(code: string, alert: RegisteredAlert): void;
  delete(code: string): void;
  values(): Iterable<RegisteredAlert>;
}

/** Higher is more urgent. */
const getUrgency = ({ type, severity }: AlertDefinition): number =>
  type === 'emergency' ? 1 : -AlertSeveritySchema.options.indexOf(severity);

/** Tracks which alerts are active, and emits a record only when that changes. */
export class AlertRegister {
  constructor(
    private readonly alerts: AlertMap,
    private readonly onRecord: (record: RecordOfKind<'alert' | 'alertCleared'>) => void,
  ) {}

  getAlert(code: string): RegisteredAlert | undefined {
    return this.alerts.get(code);
  }

  listCodes(listSource: string): string[] {
    return [...this.alerts.values()]
      .filter(alert => alert.listSource === listSource)
      .map(alert => alert.code);
  }

  /** An alert that is already active is sent again only if it has escalated. */
  raiseAlert(definition: AlertDefinition, context: AlertContext): void {
    const { code, type, severity } = definition;
    const existing = this.alerts.get(code);
    if (existing?.isActive && getUrgency(definition) <= getUrgency(existing)) {
      return;
    }
    if (existing && existing.type !== type) {
      this.clearAlert(code, context);
    }
    const id = randomUUID();
    const raisedAt = formatTimestamp(context.atMs);
    const text = truncateText(sanitizeText(definition.text), LIMITS.alertTextLength);
    const { lat, lon } = context.coordinates ?? { lat: null, lon: null };
    this.alerts.set(code, { ...definition, text, recordId: id, raisedAt, isActive: true });
    this.onRecord({ kind: 'alert', id, raisedAt, type, code, severity, text, lat, lon });
  }

  clearAlert(code: string, { atMs }: AlertContext): void {
    const alert = this.alerts.get(code);
    if (!alert) {
      return;
    }
    this.alerts.delete(code);
    if (alert.isActive) {
      const at = formatTimestamp(atMs);
      const { type, text } = alert;
      this.onRecord({ kind: 'alertCleared', id: randomUUID(), at, type, code, text });
    }
  }

  /** Clears an alert and keeps its code, so that a list that still names it raises nothing. */
  rectifyAlert(definition: AlertDefinition, revision: number | null, context: AlertContext): void {
    const existing = this.alerts.get(definition.code);
    if (existing?.isActive === false && existing.revision === revision) {
      return;
    }
    this.clearAlert(definition.code, context);
    const alert = existing ?? {
      ...definition,
      recordId: '',
      raisedAt: formatTimestamp(context.atMs),
    };
    this.alerts.set(definition.code, { ...alert, isActive: false, revision });
  }
}
