import { appendChecksum } from '../../src/feed/checksum';

// Messages are packed bit by bit, independently of the decoder.

const packInteger = (value: number, bitCount: number) =>
  (Math.round(value) >>> 0).toString(2).padStart(bitCount, '0').slice(-bitCount);

const packText = (text: string) =>
  [...text.padEnd(20, '@')].map(character => packInteger(character.charCodeAt(0), 6)).join('');

/** Each field is its first bit's index and its bits. The bits between fields are zero. */
const packMessage = (type: number, mmsi: number, bitCount: number, fields: [number, string][]) => {
  let bits = `${packInteger(type, 6)}00${packInteger(mmsi, 30)}`;
  for (const [startBit, fieldBits] of fields) {
    bits = bits.padEnd(startBit, '0') + fieldBits;
  }
  const sextets = bits.padEnd(Math.ceil(bitCount / 6) * 6, '0').match(/.{6}/g) ?? [];
  const values = sextets.map(sextet => parseInt(sextet, 2));
  return String.fromCharCode(...values.map(value => value + (value < 40 ? 48 : 56)));
};

const DEFAULT_REPORT = {
  mmsi: 257000001,
  lat: 59.5,
  lon: 10.25,
  sogKn: 11.5,
  cogDeg: 200,
  headingDeg: 198,
  second: 0,
};

type Report = Partial<typeof DEFAULT_REPORT>;

const packPosition = (type: number, speedBit: number, report: Report, name?: string) => {
  const { mmsi, lat, lon, sogKn, cogDeg, headingDeg, second } = { ...DEFAULT_REPORT, ...report };
  return packMessage(type, mmsi, name ? 312 : 168, [
    [speedBit, packInteger(sogKn * 10, 10)],
    [speedBit + 11, packInteger(lon * 600_000, 28) + packInteger(lat * 600_000, 27)],
    [
      speedBit + 66,
      packInteger(cogDeg * 10, 12) + packInteger(headingDeg, 9) + packInteger(second, 6),
    ],
    [143, name ? packText(name) : ''],
  ]);
};

export const packClassA = (report: Report = {}) => packPosition(1, 50, report);
export const packClassB = (report: Report = {}) => packPosition(18, 46, report);
export const packExtendedClassB = (name: string) => packPosition(19, 46, {}, name);

export const packClassBName = (name: string, mmsi = DEFAULT_REPORT.mmsi) =>
  packMessage(24, mmsi, 160, [[40, packText(name)]]);

export const packLongRange = (report: Report) => {
  const { mmsi, lat, lon, sogKn, cogDeg } = { ...DEFAULT_REPORT, ...report };
  return packMessage(27, mmsi, 96, [
    [44, packInteger(lon * 600, 18) + packInteger(lat * 600, 17)],
    [79, packInteger(sogKn, 6) + packInteger(cogDeg, 9)],
  ]);
};

export const packVoyage = ({
  mmsi = DEFAULT_REPORT.mmsi,
  name = 'SKARV',
  destination = 'BERGEN',
  month = 3,
  day = 20,
  hour = 6,
  minute = 30,
  version = 0,
} = {}) =>
  packMessage(5, mmsi, 424, [
    [38, packInteger(version, 2)],
    [112, packText(name)],
    [
      274,
      packInteger(month, 4) + packInteger(day, 5) + packInteger(hour, 5) + packInteger(minute, 6),
    ],
    [302, packText(destination)],
  ]);

/** Splits a payload into VDM sentences, or VDO for the own ship. */
export const buildAisSentences = (payload: string, formatter = 'VDM', messageId = 1) => {
  const parts = payload.match(/.{1,60}/g) ?? [];
  const id = parts.length > 1 ? messageId : '';
  return parts.map(
    (part, index) =>
      `!${appendChecksum(`AI${formatter},${parts.length},${index + 1},${id},A,${part},0`)}`,
  );
};
