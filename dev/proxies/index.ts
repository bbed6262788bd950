export * from './databaseProxy';
export * from './tcpProxy';
export * from './tlsProxy';
