// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- ggencoder ships no types.
/// <reference path="./ggencoder.d.ts" />
import type { Coordinates } from '@headland/contract';
import { AisDecode } from 'ggencoder';
import { appendChecksum } from '../feed/checksum';
import type { Motion } from '../sentences';
import type { AisEta } from './eta';

export interface AisPosition extends Coordinates, Motion {
  headingDeg: number | null;
  /** The UTC second at which the fix was taken. */
  second: number | null;
  /** False for manual input, dead reckoning or a positioning system that is out of order. */
  isMeasured: boolean;
}

export interface AisVoyage {
  destination: string | null;
  eta: AisEta | null;
}

export interface AisMessage {
  mmsi: string;
  name: string | null;
  position: AisPosition | null;
  voyage: AisVoyage | null;
}

const VOYAGE_TYPE = 5;
const LONG_RANGE_TYPE = 27;
/** The codes 61 to 63 replace the second of a position that was not measured. */
const MIN_UNMEASURED_SECOND = 61;
const MAX_MMSI = 999_999_999;
/** The characters that stand for the six-bit values 0 to 63. */
const PAYLOAD_ALPHABET = '0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVW`abcdefghijklmnopqrstuvw';
// The version of a type 5 message is bits 38 and 39, in the middle of its seventh character.
const VERSION_INDEX = 6;
const VERSION_MASK = 0b001100;

/**
 * The payload length that covers the fields in use, by first character (types 1, 2, 3, 5, 18,
 * 19, 24 and 27). ggencoder reads missing bits as zeros, and prints to stdout on other types.
 */
const MIN_PAYLOAD_LENGTHS = new Map([
  ['1', 24],
  ['2', 24],
  ['3', 24],
  ['5', 51],
  ['B', 24],
  ['C', 44],
  ['H', 8],
  ['K', 16],
]);

/** AIS codes "not available" as the first value above a field's range. */
const readAvailable = (value: number | undefined, notAvailableCode: number): number | null =>
  value !== undefined && value < notAvailableCode ? value : null;

const readPosition = ({ lat, lon, sog, cog, hdg, utc }: AisDecode): AisPosition | null =>
  lat === undefined || lon === undefined
    ? null
    : {
        lat,
        lon,
        sogKn: readAvailable(sog, 102.3),
        cogDeg: readAvailable(cog, 360),
        headingDeg: readAvailable(hdg, 360),
        second: readAvailable(utc, 60),
        isMeasured: utc === undefined || utc < MIN_UNMEASURED_SECOND,
      };

// ggencoder reads these coordinates as unsigned, which loses the south and the west.
const readLongRangePosition = (decoded: AisDecode): AisPosition => ({
  lat: decoded.GetInt(62, 17, true) / 600,
  lon: decoded.GetInt(44, 18, true) / 600,
  sogKn: readAvailable(decoded.sog, 63),
  cogDeg: readAvailable(decoded.cog, 360),
  headingDeg: null,
  second: null,
  isMeasured: true,
});

const readVoyage = ({ destination, etaMo, etaDay, etaHr, etaMin }: AisDecode): AisVoyage => {
  const month = readAvailable(etaMo, 13);
  const hour = readAvailable(etaHr, 24);
  const minute = readAvailable(etaMin, 60);
  const hasEta = month && etaDay && hour !== null && minute !== null;
  return {
    destination: destination || null,
    eta: hasEta ? { month, day: etaDay, hour, minute } : null,
  };
};

/** ggencoder skips a type 5 message of AIS version 3, although its layout is the same. */
const clearVersion = (payload: string): string => {
  const value = PAYLOAD_ALPHABET.indexOf(payload.charAt(VERSION_INDEX)) & ~VERSION_MASK;
  return (
    payload.slice(0, VERSION_INDEX) +
    PAYLOAD_ALPHABET.charAt(value) +
    payload.slice(VERSION_INDEX + 1)
  );
};

export const isVesselPayload = (payload: string): boolean =>
  payload.length >= (MIN_PAYLOAD_LENGTHS.get(payload.charAt(0)) ?? Infinity);

/** Decodes a payload that passes `isVesselPayload`. Returns null if its MMSI is invalid. */
export const decodeAisPayload = (payload: string): AisMessage | null => {
  const readable = payload.startsWith('5') ? clearVersion(payload) : payload;
  const decoded = new AisDecode(`!${appendChecksum(`AIVDM,1,1,,A,${readable},0`)}`);
  if (decoded.immsi === 0 || decoded.immsi > MAX_MMSI) {
    return null;
  }
  const position =
    decoded.aistype === LONG_RANGE_TYPE ? readLongRangePosition(decoded) : readPosition(decoded);
  const isInRange = position && Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180;
  return {
    mmsi: decoded.mmsi,
    name: decoded.shipname || null,
    position: isInRange ? position : null,
    voyage: decoded.aistype === VOYAGE_TYPE ? readVoyage(decoded) : null,
  };
};
