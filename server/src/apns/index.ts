export { startApnsWorker } from './apnsWorker';
