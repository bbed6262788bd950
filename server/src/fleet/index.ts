export { pruneAisTargets } from './aisQueries';
export { createFleetHandlers } from './fleetRoutes';
export { findPositionUpdates, findVesselUpdates } from './liveQueries';
export { isMember, listFleetVesselIds, selectFleetVesselIds } from './membershipQueries';
export { claimRecord, updateUrgentReceipt } from './receiptQueries';
export { listTrackPoints, selectPositions, type TimeRange } from './trackQueries';
export {
  compareNames,
  getVesselParticulars,
  lockUrgentState,
  VESSEL_PARTICULARS,
  type LockedVessel,
} from './vesselQueries';
export { getVoyageWithRoute } from './voyageQueries';
export { listWeatherSamples } from './weatherQueries';
