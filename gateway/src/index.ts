export { appendChecksum } from './feed/checksum';
export type { GatewayOptions } from './options';
export { startGateway, type Gateway } from './startGateway';
