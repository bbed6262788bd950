import { parseLine } from '../../src/feed/parseLine';
import { buildSentence, buildTagBlock } from '../support/sentences';

const HEADING = '$HEHDT,10.0,T*1E';
const listData = line => parseLine(line).sentences.map(sentence => sentence.data);

test.each([
  ['a plain sentence', HEADING],
  ['a lower-case checksum', '$HEHDT,10.0,T*1e'],
  ['a logger prefix', `2026-03-14T12:00:00Z ${HEADING}`],
  ['a logger suffix', `${HEADING},1773489600`],
  ['a truncated sentence before it', `$GPRMC,1200${HEADING}`],
  ['the IEC 61162-450 header', `UdPbC\0${buildTagBlock('s:HE0001')}${HEADING}`],
])('reads a line with %s', (_, line) => {
  expect(listData(line)).toEqual(['10.0,T']);
});

test.each([
  ['a wrong checksum', '$HEHDT,11.0,T*1E'],
  ['no checksum', '$HEHDT,10.0,T'],
  ['a wrong TAG checksum', `\\s:HE0001*00\\${HEADING}`],
])('counts a sentence with %s as corrupt', (_, line) => {
  expect(parseLine(line)).toEqual({ sentences: [], corruptCount: 1 });
});

test('reads two sentences that lack a line break between them', () => {
  expect(listData(HEADING + HEADING)).toHaveLength(2);
});

test('skips a comment', () => {
  expect(listData(`# example: ${HEADING}`)).toEqual([]);
});

test('keeps reserved characters in an alert text', () => {
  expect(listData(buildSentence('FDALR,,1,A,V,** FIRE! **'))).toEqual([',1,A,V,** FIRE! **']);
});

test('merges several TAG blocks', () => {
  const line = buildTagBlock('s:HE0001') + buildTagBlock('n:7,c:1773489600') + HEADING;
  expect(parseLine(line).sentences[0].tags).toMatchObject({
    source: 'HE0001',
    timeMs: 1773489600_000,
  });
});

test.each([
  ['1773489600123', 1773489600_123],
  ['86400', null],
])('reads the TAG time %s as %p', (value, expected) => {
  expect(parseLine(buildTagBlock(`c:${value}`) + HEADING).sentences[0].tags.timeMs).toBe(expected);
});
