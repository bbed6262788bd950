export * from './createStandIns';
export { FakeNotifier } from './device/fakeNotifier';
export { ONE_TIME_PASSWORD, UNIT_KEY } from './server/adminHandlers';
export { buildSessionToken } from './server/queries';
export type { ServerData, VesselDetails } from './server/serverData';
