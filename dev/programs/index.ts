export * from './bridgeClient';
export * from './buildPrograms';
export * from './gatewayProcess';
export * from './programProcess';
export * from './residentMemory';
export * from './serverProcess';
export * from './temporaryDirectory';
