import { createInterface } from 'node:readline';

/** Reads the first line of standard input. On a terminal it prompts and shows no characters. */
export const readPassword = async (): Promise<string> => {
  const { stdin, stderr } = process;
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY });
  if (stdin.isTTY) {
    stderr.write('Password: ');
    lines.once('close', () => stderr.write('\n'));
  }
  for await (const line of lines) {
    lines.close();
    return line;
  }
  throw new Error('Expected the password on standard input');
};
