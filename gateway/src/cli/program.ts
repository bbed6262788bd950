import { Command, InvalidArgumentError } from 'commander';
import { DEFAULTS } from '../defaults';
import { getErrorMessage } from '../errors';
import type { RunFlags } from './runCommand';

const createNumberParser =
  (min: number, max: number) =>
  (text: string): number => {
    const value = text.trim() === '' ? NaN : Number(text);
    if (!(value >= min && value <= max)) {
      throw new InvalidArgumentError(`Expected a number from ${min} to ${max}.`);
    }
    return value;
  };

const createIntegerParser =
  (min: number, max: number) =>
  (text: string): number => {
    const value = createNumberParser(min, max)(text);
    if (!Number.isInteger(value)) {
      throw new InvalidArgumentError('Expected a whole number.');
    }
    return value;
  };

const parseSeconds = createNumberParser(0.1, 86_400);

const createFileErrorHandler = (filePath: string) => (cause: unknown) => {
  throw new Error(`${filePath}: ${getErrorMessage(cause)}`, { cause });
};

const RUN_HELP = `
Sources:
  tcp://HOST:PORT   connect to a multiplexer or serial server
  udp://HOST:PORT   listen on a local address or a multicast group (IEC 61162-450);
                    add ?interface=ADDRESS to choose the group's network
  replay:FILE       play a recording at its pace, with its clock moved to now
  -                 standard input

Environment:
  UNIT_KEY          the vessel's key (required)
  BRIDGE_PASSCODE   the bridge page's passcode (required outside loopback)`;

/** Each command imports its code when it runs, so that `decode` and `route` start quickly. */
export const createProgram = (): Command => {
  const program = new Command('gateway')
    .description("Headland's onboard unit")
    .showSuggestionAfterError(false);

  program
    .command('run')
    .description("send the ship's data ashore and serve the bridge page")
    .requiredOption('--server <url>', "the server's address; https outside loopback")
    .requiredOption('--input <source...>', 'where sentences come from; see Sources')
    .requiredOption('--data-dir <directory>', 'where the outbox and the chat are kept')
    .option('--voyage-dir <directory>', 'watched for routes and charts (default: DATA_DIR/voyage)')
    .option(
      '--position-interval <seconds>',
      'time between positions',
      parseSeconds,
      DEFAULTS.positionIntervalMs / 1000,
    )
    .option(
      '--ais-interval <seconds>',
      'time between reports of one AIS target',
      parseSeconds,
      DEFAULTS.aisIntervalMs / 1000,
    )
    .option(
      '--weather-interval <seconds>',
      'time between weather samples',
      parseSeconds,
      DEFAULTS.weatherIntervalMs / 1000,
    )
    .option(
      '--cross-track-limit <metres>',
      'limit for a route that states none',
      createIntegerParser(1, 1_000_000),
      DEFAULTS.crossTrackLimitM,
    )
    .option(
      '--outbox-limit <records>',
      'outbox size above which old telemetry is dropped',
      createIntegerParser(100, 1_000_000_000),
      DEFAULTS.outboxMaxRecords,
    )
    .option('--bridge-host <address>', 'address of the bridge page', DEFAULTS.bridgeHost)
    .option(
      '--bridge-port <port>',
      `port of the bridge page (default: ${DEFAULTS.bridgePort}, or a free one)`,
      createIntegerParser(0, 65_535),
    )
    .option('--bridge-name <name...>', 'further DNS names of the bridge page')
    .addHelpText('after', RUN_HELP)
    .action(async (flags: RunFlags) => {
      const { runGateway } = await import('./runCommand');
      await runGateway(flags);
    });

  program
    .command('decode')
    .description('print the uplink records in a recording, one JSON object a line')
    .argument('<file>', 'an NMEA 0183 log, or - for standard input')
    .action(async (filePath: string) => {
      const { printRecords } = await import('./decodeCommand');
      await printRecords(filePath).catch(createFileErrorHandler(filePath));
    });

  program
    .command('route')
    .description('print an RTZ file as one route object')
    .argument('<file>', 'an .rtz or .rtzp file')
    .action(async (filePath: string) => {
      const { printRoute } = await import('./routeCommand');
      await printRoute(filePath).catch(createFileErrorHandler(filePath));
    });

  return program;
};
