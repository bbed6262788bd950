export { startApnsWorker, type ApnsWorker } from './apnsWorker';
