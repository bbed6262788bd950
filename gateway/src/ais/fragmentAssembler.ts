import { BoundedMap } from '../boundedMap';
import type { AisFragmentReading } from '../sentences';

const MAX_PARTIAL_MESSAGES = 100;
/** Message ids are reused, so a partial message expires after this many other fragments. */
const MAX_FRAGMENT_GAP = 20;

interface PartialMessage {
  payloads: string[];
  lastFragmentIndex: number;
}

/** Joins the fragments of AIS messages, which may be interleaved with other messages. */
export class AisFragmentAssembler {
  private readonly partialMessages = new BoundedMap<string, PartialMessage>(MAX_PARTIAL_MESSAGES);
  private fragmentIndex = 0;

  /** Returns the whole payload when `fragment` completes a message, otherwise null. */
  addFragment(source: string, fragment: AisFragmentReading): string | null {
    const { isOwnShip, fragmentCount, fragmentNumber, messageId, channel, payload } = fragment;
    this.fragmentIndex++;
    if (fragmentCount === 1) {
      return payload;
    }
    const key = `${source},${isOwnShip},${fragmentCount},${messageId},${channel}`;
    const partial = this.partialMessages.get(key);
    this.partialMessages.delete(key);

    const isContinuation =
      partial?.payloads.length === fragmentNumber - 1 &&
      this.fragmentIndex - partial.lastFragmentIndex <= MAX_FRAGMENT_GAP;
    if (fragmentNumber > 1 && !isContinuation) {
      return null;
    }
    const payloads = isContinuation ? [...partial.payloads, payload] : [payload];
    if (fragmentNumber === fragmentCount) {
      return payloads.join('');
    }
    this.partialMessages.set(key, { payloads, lastFragmentIndex: this.fragmentIndex });
    return null;
  }
}
