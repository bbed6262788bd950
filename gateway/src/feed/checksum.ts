/** Computes the XOR of the characters of `text` from `startIndex` up to `endIndex`. */
const computeChecksum = (text: string, startIndex: number, endIndex: number): number => {
  let checksum = 0;
  for (let index = startIndex; index < endIndex; index++) {
    checksum ^= text.charCodeAt(index);
  }
  return checksum;
};

/** Checks the text from `startIndex` up to the asterisk against the two digits after it. */
export const hasValidChecksum = (
  text: string,
  startIndex: number,
  asteriskIndex: number,
): boolean =>
  computeChecksum(text, startIndex, asteriskIndex) ===
  parseInt(text.slice(asteriskIndex + 1, asteriskIndex + 3), 16);

export const appendChecksum = (body: string): string =>
  `${body}*${computeChecksum(body, 0, body.length).toString(16).toUpperCase().padStart(2, '0')}`;
