export * from './createStandIns';
export { FakeNotifier } from './device/fakeNotifier';
export { buildSessionToken } from './server/queries';
export type { ServerData, VesselDetails } from './server/serverData';
