import {
  formatTimestamp,
  HOUR_MS,
  METRES_PER_NAUTICAL_MILE,
  wrap360,
  type AisTarget,
} from '@headland/contract';
import { computeAbeamPoint, wrapToPeriod, type LocateOnLane } from './lanePosition';
import { hashToFraction, roundToTenth } from './numbers';

const NAME_PREFIXES = ['AMBER', 'COBALT', 'INDIGO', 'JADE', 'OCHRE', 'SAFFRON', 'UMBER'];
const NAME_SUFFIXES = ['HERON', 'MARLIN', 'LOTUS', 'MONSOON', 'COMET', 'BANYAN'];
/** The country code 298 is not allocated, so these MMSIs belong to no real vessel. */
const FIRST_MMSI = 298_000_100;
const RECEPTION_RANGE_M = 20 * METRES_PER_NAUTICAL_MILE;

interface TrafficOptions {
  /** Locates a point by its distance ahead of the own ship. */
  locateAhead: LocateOnLane;
  ownSpeedKn: number;
  targetCount: number;
  seaRoomM: number;
}

const buildTargetName = (index: number): string =>
  `${NAME_PREFIXES[index % NAME_PREFIXES.length]} ${NAME_SUFFIXES[index % NAME_SUFFIXES.length]}`;

/** Simulates AIS targets on the own ship's lane. Oncoming ones pass to port. */
export const simulateTraffic = (
  { locateAhead, ownSpeedKn, targetCount, seaRoomM }: TrafficOptions,
  atMs: number,
): AisTarget[] =>
  Array.from({ length: targetCount }, (_, index) => {
    const mmsi = FIRST_MMSI + index;
    const isOncoming = index % 2 === 0;
    const hasName = index % 9 !== 8;
    const sogKn = roundToTenth(8 + 11 * hashToFraction(mmsi));
    const relativeSpeedKn = (isOncoming ? -sogKn : sogKn) - ownSpeedKn;
    const travelledM = (relativeSpeedKn * METRES_PER_NAUTICAL_MILE * atMs) / HOUR_MS;
    // A target that leaves reception range at one end enters it again at the other.
    const position = locateAhead(
      wrapToPeriod(travelledM, 2 * RECEPTION_RANGE_M) - RECEPTION_RANGE_M,
    );
    const abeamM = seaRoomM * (0.2 + 0.8 * hashToFraction(mmsi / 2));
    return {
      at: formatTimestamp(atMs),
      mmsi: String(mmsi),
      name: hasName ? buildTargetName(index) : null,
      ...computeAbeamPoint(position, isOncoming ? -abeamM : abeamM),
      sogKn,
      cogDeg: wrap360(Math.round(position.courseDeg + (isOncoming ? 180 : 0))),
    };
  });
