import type { Waypoint } from '@headland/contract';

export interface Lane {
  from: string;
  to: string;
  waypoints: Waypoint[];
}

/** How a simulated ship sails back and forth along its lane, and what it meets there. */
export interface Passage {
  lane: Lane;
  speedKn: number;
  /** The distance from the lane's first waypoint at the simulation's epoch. */
  epochDistanceNm: number;
  meanWindKn: number;
  aisTargetCount: number;
  /** How far from the route its AIS targets and user chart objects lie. Defaults to open sea. */
  seaRoomM?: number;
  anomaly?: 'offRoute' | 'overdue' | 'spoofed';
}
