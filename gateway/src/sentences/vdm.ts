import { parseInteger } from './fields';
import type { SentenceDecoder } from './readings';

const MAX_FRAGMENT_COUNT = 9;
const ARMORED_PAYLOAD = /^[0-W`-w]{0,200}$/;

/** VDM and VDO: fragment count, fragment number, message id, channel, payload, fill bits. */
const createFragmentDecoder =
  (isOwnShip: boolean): SentenceDecoder =>
  ([count, number, messageId = '', channel = '', payload = '']) => {
    const fragmentCount = parseInteger(count);
    const fragmentNumber = parseInteger(number);
    if (!fragmentCount || !fragmentNumber || fragmentCount > MAX_FRAGMENT_COUNT) {
      return null;
    }
    if (fragmentNumber > fragmentCount || !ARMORED_PAYLOAD.test(payload)) {
      return null;
    }
    return {
      type: 'aisFragment',
      isOwnShip,
      fragmentCount,
      fragmentNumber,
      messageId,
      channel,
      payload,
    };
  };

export const decodeVdm = createFragmentDecoder(false);
export const decodeVdo = createFragmentDecoder(true);
