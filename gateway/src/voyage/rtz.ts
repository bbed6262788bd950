import {
  LIMITS,
  METRES_PER_NAUTICAL_MILE,
  RoutePlanSchema,
  type LegGeometry,
  type RoutePlan,
} from '@headland/contract';
import * as v from 'valibot';
import { getErrorMessage } from '../errors';
import { assertSize, decodeText } from './fileContent';
import { extractRoute, isZipArchive, MAX_ROUTE_BYTES } from './rtzArchive';
import { findChild, getAttribute, listChildren, parseXml, type XmlElement } from './xml';

export interface PlannedRoute {
  plan: RoutePlan;
  /** The planned turn radius at each waypoint, or 0. Only the gateway uses it. */
  turnRadiiM: number[];
}

const MAX_DISTANCE_NM = 500;

const LEG_GEOMETRIES = new Map<string, LegGeometry>([
  ['loxodrome', 'rhumb'],
  ['orthodrome', 'greatCircle'],
]);

/** Accepts a decimal comma, which exporters write under some locales. */
const readNumber = (
  element: XmlElement | undefined,
  name: string,
  min: number,
  max: number,
): number | undefined => {
  const text = getAttribute(element, name);
  if (text === undefined) {
    return undefined;
  }
  const value = Number(text.replace(',', '.'));
  if (!(value >= min && value <= max)) {
    throw new Error(`${name}="${text.slice(0, 40)}" is not a number from ${min} to ${max}`);
  }
  return value;
};

const readDistanceM = (element: XmlElement | undefined, name: string): number | undefined => {
  const distanceNm = readNumber(element, name, 0, MAX_DISTANCE_NM);
  return distanceNm === undefined ? undefined : Math.round(distanceNm * METRES_PER_NAUTICAL_MILE);
};

const readGeometry = (leg: XmlElement | undefined): LegGeometry | undefined => {
  const text = getAttribute(leg, 'geometryType');
  const geometry = LEG_GEOMETRIES.get(text?.toLowerCase() ?? '');
  if (text !== undefined && !geometry) {
    throw new Error(`geometryType="${text.slice(0, 40)}" is neither Loxodrome nor Orthodrome`);
  }
  return geometry;
};

/** Reads what a waypoint may inherit from `defaultWaypoint`. A limit of 0 means none is set. */
const readInheritable = (waypoint: XmlElement | undefined) => {
  const leg = findChild(waypoint, 'leg');
  return {
    leg: readGeometry(leg),
    portLimitM: readDistanceM(leg, 'portsideXTD') || undefined,
    starboardLimitM: readDistanceM(leg, 'starboardXTD') || undefined,
    turnRadiusM: readDistanceM(waypoint, 'radius'),
  };
};

type Inheritable = ReturnType<typeof readInheritable>;

const readWaypoint = (element: XmlElement, index: number, defaults: Inheritable) => {
  try {
    const position = findChild(element, 'position');
    const lat = readNumber(position, 'lat', -90, 90);
    const lon = readNumber(position, 'lon', -180, 180);
    if (lat === undefined || lon === undefined) {
      throw new Error('it has no position with lat and lon');
    }
    const own = readInheritable(element);
    // A leg leads to its waypoint, so the first has none.
    const leg = index > 0 && {
      leg: own.leg ?? defaults.leg ?? 'rhumb',
      portLimitM: own.portLimitM ?? defaults.portLimitM,
      starboardLimitM: own.starboardLimitM ?? defaults.starboardLimitM,
    };
    const turnRadiusM = own.turnRadiusM ?? defaults.turnRadiusM ?? 0;
    return { lat, lon, name: getAttribute(element, 'name'), turnRadiusM, ...leg };
  } catch (cause) {
    throw new Error(`Waypoint ${index + 1}: ${getErrorMessage(cause)}`, { cause });
  }
};

const findWidestLimitM = (legs: Partial<Inheritable>[]): number | undefined => {
  const limitsM = legs.flatMap(leg => [leg.portLimitM ?? 0, leg.starboardLimitM ?? 0]);
  return Math.max(...limitsM) || undefined;
};

/**
 * Parses an RTZ 1.0 to 1.2 route, or an `.rtzp` archive that holds one. `fallbackLimitM` is the
 * cross-track limit of a route that states none.
 */
export const parseRoute = (content: Uint8Array, fallbackLimitM: number): PlannedRoute => {
  const xml = isZipArchive(content) ? extractRoute(content) : content;
  assertSize('The route', xml.length, MAX_ROUTE_BYTES);
  const route = findChild(parseXml(decodeText(xml)), 'route');
  if (!route) {
    throw new Error('Not an RTZ route: the root element is not <route>');
  }
  const waypointList = findChild(route, 'waypoints');
  const elements = listChildren(waypointList, 'waypoint');
  if (elements.length < 2 || elements.length > LIMITS.routeWaypoints) {
    throw new Error(`Expected 2 to ${LIMITS.routeWaypoints} waypoints, found ${elements.length}`);
  }
  const defaults = readInheritable(findChild(waypointList, 'defaultWaypoint'));
  const waypoints = elements.map((element, index) => readWaypoint(element, index, defaults));
  const plan = v.parse(RoutePlanSchema, {
    name: getAttribute(findChild(route, 'routeInfo'), 'routeName'),
    crossTrackLimitM: findWidestLimitM([defaults]) ?? findWidestLimitM(waypoints) ?? fallbackLimitM,
    waypoints,
  });
  return { plan, turnRadiiM: waypoints.map(waypoint => waypoint.turnRadiusM) };
};
