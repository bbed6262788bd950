import * as v from 'valibot';
import type { CleanupStack } from '../cleanupStack';
import { spawnProgram, type ProgramProcess } from './programProcess';

const ReadyLogSchema = v.object({ bridgeUrl: v.string() });

export type GatewayProcess = ProgramProcess & v.InferOutput<typeof ReadyLogSchema>;

export interface GatewayProcessOptions {
  entryFile: string;
  serverUrl: string;
  unitKey: string;
  dataDirectory: string;
  /** Further flags of `run`. */
  flags?: string[];
  env?: NodeJS.ProcessEnv;
}

/** Runs the built gateway on its standard input, with the bridge page on an ephemeral port. */
export const spawnGateway = (
  cleanup: CleanupStack,
  { entryFile, serverUrl, unitKey, dataDirectory, flags = [], env }: GatewayProcessOptions,
): Promise<GatewayProcess> =>
  spawnProgram(cleanup, {
    entryFile,
    args: [
      'run',
      `--server=${serverUrl}`,
      '--input=-',
      `--data-dir=${dataDirectory}`,
      '--bridge-port=0',
      ...flags,
    ],
    env: { ...env, UNIT_KEY: unitKey },
    readySchema: ReadyLogSchema,
  });
