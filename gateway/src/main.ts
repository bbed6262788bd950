import { createProgram } from './cli/program';
import { getErrorMessage } from './errors';

createProgram()
  .parseAsync()
  .catch((error: unknown) => {
    process.stderr.write(`error: ${getErrorMessage(error).replace(/[\s\p{Cc}]+/gu, ' ')}\n`);
    process.exitCode = 1;
  });
