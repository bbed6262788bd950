export * from './databaseProxy';
export * from './tcpProxy';
