import { BoundedMap } from '../boundedMap';
import type { AlertDescriptionReading, AlertListPartReading } from '../sentences';
import type { AlertObservation, Observation } from './observations';

const MAX_PARTIAL_LISTS = 100;

/** Joins the two sentences of an ALF alert and the parts of an ALC list, for each source. */
export class AlertAssembler {
  private readonly undescribedAlerts = new Map<string, AlertObservation>();
  private readonly partialLists = new BoundedMap<string, AlertListPartReading>(MAX_PARTIAL_LISTS);
  private expiringAlerts = new Set<AlertObservation>();

  addAlert(alert: AlertObservation): Observation[] {
    // A list that was begun before this change would undo it.
    if (alert.reading.formatter === 'ALF') {
      this.partialLists.delete(alert.source);
    }
    const released = this.releaseAlert(alert.source);
    if (alert.reading.descriptionMessageId === null) {
      return [...released, alert];
    }
    this.undescribedAlerts.set(alert.source, alert);
    return released;
  }

  addDescription(source: string, description: AlertDescriptionReading): Observation[] {
    return this.releaseAlert(source).map(alert => {
      if (alert.reading.descriptionMessageId !== description.messageId) {
        return alert;
      }
      const text = [alert.reading.text, description.text].filter(Boolean).join(': ');
      return { ...alert, reading: { ...alert.reading, text } };
    });
  }

  /** A list is returned only when all its parts have arrived in order. */
  addListPart(source: string, part: AlertListPartReading): Observation[] {
    const previous = this.partialLists.get(source);
    this.partialLists.delete(source);
    const isContinuation =
      previous?.messageId === part.messageId && previous.partNumber === part.partNumber - 1;
    if (part.partNumber > 1 && !isContinuation) {
      return [];
    }
    const entries = isContinuation ? [...previous.entries, ...part.entries] : part.entries;
    if (part.partNumber < part.partCount) {
      this.partialLists.set(source, { ...part, entries });
      return [];
    }
    return [...this.releaseAlert(source), { type: 'alertList', source, formatter: 'ALF', entries }];
  }

  /** Releases the alerts that have waited for their description since before the last call. */
  releaseExpired(): Observation[] {
    if (this.undescribedAlerts.size === 0) {
      return [];
    }
    const expired = [...this.undescribedAlerts.values()]
      .filter(alert => this.expiringAlerts.has(alert))
      .flatMap(alert => this.releaseAlert(alert.source));
    this.expiringAlerts = new Set(this.undescribedAlerts.values());
    return expired;
  }

  releaseAll(): Observation[] {
    return [...this.undescribedAlerts.keys()].flatMap(source => this.releaseAlert(source));
  }

  private releaseAlert(source: string): AlertObservation[] {
    const alert = this.undescribedAlerts.get(source);
    this.undescribedAlerts.delete(source);
    return alert ? [alert] : [];
  }
}
