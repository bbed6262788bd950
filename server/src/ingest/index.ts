export type { Entry } from './batch';
export { IngestPipeline } from './ingestPipeline';
