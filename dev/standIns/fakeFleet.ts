import {
  computeDestination,
  HOUR_MS,
  METRES_PER_NAUTICAL_MILE,
  MINUTE_MS,
  SECOND_MS,
  type Alert,
  type ChatMessage,
  type Position,
} from '@headland/contract';
import { buildAlert, buildPosition, formatNow, SAMPLE_ALERTS } from '../fixtures';
import { composeChatReply } from '../simulation';
import type { FakeSocket } from './fakeSocket';
import { applyClear } from './server/alertHandlers';
import { appendMessage, getById } from './server/queries';
import { getDetails, updateDetails, type ServerData } from './server/serverData';

const POSITION_INTERVAL_MS = 5 * SECOND_MS;
const CHAT_INTERVAL_MS = 2 * SECOND_MS;
const ALERT_INTERVAL_MS = MINUTE_MS;
/** A vessel whose fix is older stays where it is, so that it keeps its freshness colour. */
const MAX_REPORTING_AGE_MS = 15 * MINUTE_MS;

/** Plays the ships. Each action changes the in-memory data and emits the matching frame. */
export class FakeFleet {
  private readonly data: ServerData;
  private readonly socket: FakeSocket;
  private timedAlertId: string | null = null;

  constructor(data: ServerData, socket: FakeSocket) {
    this.data = data;
    this.socket = socket;
  }

  /** Reports a new fix: the vessel's last one, at the current time, with `changes` applied. */
  reportPosition(vesselId: string, changes: Partial<Position> = {}): void {
    const vessel = getById(this.data.vessels, vesselId);
    const lastReceivedAt = formatNow();
    const position = buildPosition({ ...vessel.position, at: lastReceivedAt, ...changes });
    vessel.position = position;
    vessel.lastReceivedAt = lastReceivedAt;
    updateDetails(this.data, vesselId, {
      track: [...getDetails(this.data, vesselId).track, position],
    });
    this.socket.emitFrame({
      type: 'position.update',
      positions: [
        { ...position, vesselId, lastReceivedAt, trustedPosition: vessel.trustedPosition },
      ],
    });
  }

  raiseAlert(vesselId: string, overrides: Partial<Alert> = {}): Alert {
    const alert = buildAlert(getById(this.data.vessels, vesselId), overrides);
    this.data.alerts.unshift(alert);
    this.socket.emitFrame({ type: 'alert.new', alert });
    return alert;
  }

  clearAlert(alertId: string): void {
    const alert = getById(this.data.alerts, alertId);
    applyClear(alert);
    this.socket.emitFrame({ type: 'alert.update', alert });
  }

  sendMessage(vesselId: string, body: string): ChatMessage {
    const message = appendMessage(this.data, vesselId, { body });
    this.socket.emitFrame({ type: 'chat.message', message });
    return message;
  }

  /** Confirms the shore messages that the vessel has not confirmed yet, and returns them. */
  confirmMessages(vesselId: string): ChatMessage[] {
    const messages = this.data.messages.filter(
      message => message.vesselId === vesselId && message.state === 'sent',
    );
    for (const message of messages) {
      message.state = 'delivered';
      this.socket.emitFrame({ type: 'chat.delivered', message });
    }
    return messages;
  }

  /** Emits positions, chat replies and an alert on timers, until the returned function is called. */
  startTimers(): () => void {
    const timers = [
      setInterval(() => this.advanceVessels(), POSITION_INTERVAL_MS),
      setInterval(() => this.answerMessages(), CHAT_INTERVAL_MS),
      setInterval(() => this.toggleAlert(), ALERT_INTERVAL_MS),
    ];
    return () => timers.forEach(clearInterval);
  }

  private listReportingVessels(): { id: string; position: Position }[] {
    return this.data.vessels.flatMap(({ id, position }) =>
      position && Date.now() - Date.parse(position.at) < MAX_REPORTING_AGE_MS
        ? { id, position }
        : [],
    );
  }

  private advanceVessels(): void {
    for (const { id, position } of this.listReportingVessels()) {
      const elapsedHours = (Date.now() - Date.parse(position.at)) / HOUR_MS;
      const distanceM = (position.sogKn ?? 0) * elapsedHours * METRES_PER_NAUTICAL_MILE;
      this.reportPosition(id, computeDestination(position, position.cogDeg ?? 0, distanceM));
    }
  }

  private answerMessages(): void {
    for (const { id, position } of this.listReportingVessels()) {
      for (const { body } of this.confirmMessages(id)) {
        this.sendMessage(id, composeChatReply(body, position));
      }
    }
  }

  private toggleAlert(): void {
    const [vessel] = this.listReportingVessels();
    if (this.timedAlertId) {
      this.clearAlert(this.timedAlertId);
      this.timedAlertId = null;
    } else if (vessel) {
      this.timedAlertId = this.raiseAlert(vessel.id, SAMPLE_ALERTS.crossTrack).id;
    }
  }
}
