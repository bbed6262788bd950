import {
  formatTimestamp,
  HOUR_MS,
  METRES_PER_NAUTICAL_MILE,
  MINUTE_MS,
  wrap360,
  type AisTarget,
  type ChartShape,
  type Coordinates,
  type Position,
  type RoutePlan,
  type WeatherSample,
} from '@headland/contract';
import {
  computeAbeamPoint,
  createLaneLocator,
  CROSS_TRACK_LIMIT_M,
  type LanePosition,
  type LocateOnLane,
} from './lanePosition';
import { roundToTenth, sampleSine } from './numbers';
import type { Passage } from './passage';
import { simulateTraffic } from './traffic';
import { buildUserChart } from './userChart';
import { simulateWeather } from './weather';

const OPEN_SEA_ROOM_M = 20_000;
const OVERDUE_MS = 5 * HOUR_MS;

const DRIFT_DURATION_MS = 2 * HOUR_MS;
const DRIFT_DISTANCE_M = 1.5 * CROSS_TRACK_LIMIT_M;

// Spoofing pauses in each cycle, because a false position is trusted once it has lasted 6 hours.
const SPOOFING_LEAD_MS = 50 * MINUTE_MS;
const SPOOFING_CYCLE_MS = 4 * HOUR_MS;
const SPOOFING_PAUSE_MS = 2 * MINUTE_MS;
const SPOOFING_DISTANCE_M = 30 * METRES_PER_NAUTICAL_MILE;

export type SimulatedFix = Omit<Position, 'suspect'>;

export interface SimulatedVoyage {
  at: string;
  destination: string;
  eta: string;
  route: RoutePlan;
}

/** Shifts `position` to starboard, less near a waypoint so that the track has no jump at a turn. */
const shiftOffRoute = (position: LanePosition, offsetM: number): Coordinates =>
  computeAbeamPoint(position, Math.min(offsetM, position.nearestWaypointDistanceM / 10));

/** Computes what a ship reports as a function of time, so that any period can be generated. */
export class ShipSimulation {
  private readonly passage: Passage;
  private readonly epochMs: number;
  private readonly seaRoomM: number;
  private readonly locateOnLane: LocateOnLane;

  constructor(passage: Passage, epochMs: number) {
    this.passage = passage;
    this.epochMs = epochMs;
    this.seaRoomM = passage.seaRoomM ?? OPEN_SEA_ROOM_M;
    this.locateOnLane = createLaneLocator(passage.lane);
  }

  computeFix(atMs: number): SimulatedFix {
    const { courseDeg } = this.locate(atMs);
    return {
      at: formatTimestamp(atMs),
      ...this.computeReportedPoint(atMs),
      sogKn: roundToTenth(this.passage.speedKn + 0.3 * sampleSine(atMs, 17 * MINUTE_MS)),
      cogDeg: wrap360(roundToTenth(courseDeg)),
      headingDeg: wrap360(Math.round(courseDeg + 3 * sampleSine(atMs, 7 * MINUTE_MS))),
    };
  }

  computeVoyage(atMs: number): SimulatedVoyage {
    const { destination, route, remainingDistanceM } = this.locate(atMs);
    const remainingHours = remainingDistanceM / METRES_PER_NAUTICAL_MILE / this.passage.speedKn;
    const etaMs =
      this.passage.anomaly === 'overdue' ? atMs - OVERDUE_MS : atMs + remainingHours * HOUR_MS;
    const eta = formatTimestamp(Math.ceil(etaMs / HOUR_MS) * HOUR_MS);
    return { at: formatTimestamp(atMs), destination, eta, route };
  }

  computeWeather(atMs: number): WeatherSample {
    return simulateWeather(this.passage.meanWindKn, atMs);
  }

  computeAisTargets(atMs: number): AisTarget[] {
    return simulateTraffic(
      {
        locateAhead: aheadM => this.locate(atMs, aheadM),
        ownSpeedKn: this.passage.speedKn,
        targetCount: this.passage.aisTargetCount,
        seaRoomM: this.seaRoomM,
      },
      atMs,
    );
  }

  computeUserChart(atMs: number): ChartShape[] {
    return buildUserChart(aheadM => this.locate(atMs, aheadM), this.seaRoomM);
  }

  isSpoofed(atMs: number): boolean {
    const elapsedMs = atMs - (this.epochMs - SPOOFING_LEAD_MS);
    return (
      this.passage.anomaly === 'spoofed' &&
      elapsedMs >= 0 &&
      elapsedMs % SPOOFING_CYCLE_MS < SPOOFING_CYCLE_MS - SPOOFING_PAUSE_MS
    );
  }

  private locate(atMs: number, aheadM = 0): LanePosition {
    const { epochDistanceNm, speedKn } = this.passage;
    const distanceNm = epochDistanceNm + (speedKn * (atMs - this.epochMs)) / HOUR_MS;
    return this.locateOnLane(distanceNm * METRES_PER_NAUTICAL_MILE + aheadM);
  }

  private computeReportedPoint(atMs: number): Coordinates {
    if (this.isSpoofed(atMs)) {
      return shiftOffRoute(this.locate(atMs, SPOOFING_DISTANCE_M), SPOOFING_DISTANCE_M);
    }
    const driftFraction = Math.min(1, 1 + (atMs - this.epochMs) / DRIFT_DURATION_MS);
    const isDrifting = this.passage.anomaly === 'offRoute' && driftFraction > 0;
    return shiftOffRoute(this.locate(atMs), isDrifting ? DRIFT_DISTANCE_M * driftFraction : 0);
  }
}
