export { createLiveEndpoint } from './liveEndpoint';
