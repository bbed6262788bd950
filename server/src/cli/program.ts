import { Command } from 'commander';
import { readDatabaseUrl } from '../config';
import { isDatabaseOutage, isMissingTable, migrate } from '../db';
import { addOperatorCommands } from './operatorCommands';

const describeFailure = (error: unknown): string => {
  const { message, code, syscall } = error as NodeJS.ErrnoException;
  // A refused connection to several addresses is an AggregateError without a message.
  const detail = (message || String(code)).replace(/\s+/g, ' ');
  if (syscall === 'listen') {
    return `Cannot open the port: ${detail}`;
  }
  if (isMissingTable(error)) {
    return 'The database is not migrated. Run the "migrate" command first.';
  }
  return isDatabaseOutage(error) ? `Cannot use the database at DATABASE_URL: ${detail}` : detail;
};

const buildProgram = (): Command => {
  const program = new Command('headland-server')
    .description("Headland's shore server. Every command reads DATABASE_URL.")
    .showSuggestionAfterError(false);
  program
    .command('serve')
    .description('migrate the database, then serve on HOST (127.0.0.1) and PORT (4000)')
    .action(async () => {
      const { serveUntilSignal } = await import('./serve');
      await serveUntilSignal();
    });
  program
    .command('migrate')
    .description('apply the pending database migrations')
    .action(async () => {
      console.log(JSON.stringify({ applied: await migrate(readDatabaseUrl(process.env)) }));
    });
  addOperatorCommands(program);
  return program;
};

export const runCli = async (argv: string[]): Promise<void> => {
  try {
    await buildProgram().parseAsync(argv);
  } catch (error) {
    console.error(`error: ${describeFailure(error)}`);
    process.exitCode = 1;
  }
};
