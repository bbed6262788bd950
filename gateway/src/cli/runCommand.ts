import { SECOND_MS } from '@headland/contract';
import { runGatewayThread } from './gatewayThread';

export interface RunFlags {
  server: string;
  input: string[];
  dataDir: string;
  voyageDir?: string;
  positionInterval: number;
  aisInterval: number;
  weatherInterval: number;
  crossTrackLimit: number;
  outboxLimit: number;
  bridgeHost: string;
  bridgePort?: number;
  bridgeName?: string[];
}

export const runGateway = async (flags: RunFlags): Promise<void> => {
  const { UNIT_KEY, BRIDGE_PASSCODE } = process.env;
  if (!UNIT_KEY) {
    throw new Error("UNIT_KEY is not set: expected the vessel's unit key");
  }
  await runGatewayThread({
    serverUrl: flags.server,
    unitKey: UNIT_KEY,
    inputs: flags.input,
    dataDirectory: flags.dataDir,
    voyageDirectory: flags.voyageDir,
    positionIntervalMs: flags.positionInterval * SECOND_MS,
    aisIntervalMs: flags.aisInterval * SECOND_MS,
    weatherIntervalMs: flags.weatherInterval * SECOND_MS,
    crossTrackLimitM: flags.crossTrackLimit,
    outboxMaxRecords: flags.outboxLimit,
    bridgeHost: flags.bridgeHost,
    bridgePort: flags.bridgePort,
    bridgeNames: flags.bridgeName,
    bridgePasscode: BRIDGE_PASSCODE || undefined,
  });
};
