import { readFile } from 'node:fs/promises';

interface ResidentMemory {
  currentMegabytes: number;
  peakMegabytes: number;
}

/** Reads a process's resident set size from procfs. Returns null where there is no entry. */
export const readResidentMemory = async (pid: number): Promise<ResidentMemory | null> => {
  const status = await readFile(`/proc/${pid}/status`, 'utf8').catch(() => '');
  const match = /VmHWM:\s+(\d+) kB\nVmRSS:\s+(\d+) kB/.exec(status);
  const convertToMegabytes = (kibibytes?: string) => Math.round((Number(kibibytes) * 1024) / 1e6);
  return (
    match && {
      peakMegabytes: convertToMegabytes(match[1]),
      currentMegabytes: convertToMegabytes(match[2]),
    }
  );
};
