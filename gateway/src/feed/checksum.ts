export const CHECKSUM_LENGTH = '*00'.length;

/** Formatting and parsing hexadecimal numbers takes longer than computing a checksum. */
const HEX_BYTES = Array.from({ length: 256 }, (_, value) =>
  value.toString(16).toUpperCase().padStart(2, '0'),
);

/** Computes the XOR of the bytes of `text` from `startIndex` up to `endIndex`, as two hex digits. */
const computeChecksum = (text: string, startIndex = 0, endIndex = text.length): string => {
  let checksum = 0;
  for (let index = startIndex; index < endIndex; index++) {
    checksum ^= text.charCodeAt(index);
  }
  return HEX_BYTES[checksum & 0xff] ?? '';
};

/** Checks the text from `startIndex` up to the asterisk against the two digits after it. */
export const hasValidChecksum = (
  text: string,
  startIndex: number,
  asteriskIndex: number,
): boolean => {
  const expected = computeChecksum(text, startIndex, asteriskIndex);
  const stated = text.slice(asteriskIndex + 1, asteriskIndex + 3);
  return stated === expected || stated.toUpperCase() === expected;
};

export const appendChecksum = (body: string): string => `${body}*${computeChecksum(body)}`;
