import type { Coordinates } from '@headland/contract';
import type { Motion } from '../sentences';

/** Lower is better. */
export const FIX_RANKS = { timed: 0, untimed: 1, ownAis: 2 } as const;

export interface Fix extends Coordinates {
  source: string;
  rank: number;
  atMs: number;
  isMeasured: boolean;
  /** Whether the sentence itself stated the date of `atMs`. */
  hasDate: boolean;
  /** Whether the sentence itself stated `motion`. */
  hasMotion: boolean;
  motion: Motion | null;
  headingDeg: number | null;
}
