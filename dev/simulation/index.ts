export * from './chatReply';
export type * from './passage';
export * from './sampleTimes';
export * from './shipSimulation';
