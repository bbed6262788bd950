import { createReadStream } from 'node:fs';
import type { Clock } from '../clock';
import { waitForDelay } from '../delays';
import type { InputContext } from './input';
import { readRecording } from './recording';
import { ReplayScheduler } from './replayScheduler';

/** Plays a recording at its recorded pace, with its times moved to the present. */
export const replayFile = async (
  filePath: string,
  clock: Clock,
  { decoder, signal, onObservations, onWarning }: InputContext,
): Promise<void> => {
  const scheduler = new ReplayScheduler(clock());
  for await (const chunk of readRecording(createReadStream(filePath), decoder, onWarning)) {
    for (const { dueAtMs, observations } of scheduler.scheduleChunk(chunk)) {
      await waitForDelay(Math.max(0, dueAtMs - clock()), signal);
      if (signal.aborted) {
        return;
      }
      await onObservations(observations);
    }
  }
};
