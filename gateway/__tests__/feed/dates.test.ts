import { DAY_MS, formatTimestamp } from '@headland/contract';
import { FeedDecoder } from '../../src/feed/feedDecoder';
import { decodeKind } from '../support/decode';
import { buildGga, buildRmc, buildSentence, buildTagBlock, START_MS } from '../support/sentences';

const ROLLOVER_MS = 1024 * 7 * DAY_MS;
const NEW_YEAR_MS = Date.UTC(2021, 0, 1);

const decodeTimes = async lines => (await decodeKind('position', lines)).map(fix => fix.at);

const decodeLiveTime = (line, nowMs) =>
  new FeedDecoder('live', () => nowMs).decodeLines([line]).find(({ type }) => type === 'fix').atMs;

describe('in a recording', () => {
  test('midnight rolls the date', async () => {
    const lines = [buildRmc({ atMs: NEW_YEAR_MS - 1000 }), buildGga({ atMs: NEW_YEAR_MS })];
    expect(await decodeTimes(lines)).toEqual([
      '2020-12-31T23:59:59.000Z',
      '2021-01-01T00:00:00.000Z',
    ]);
  });

  test('a fix before the first date takes it from a later sentence', async () => {
    const lines = [
      buildGga({ atMs: NEW_YEAR_MS - 1000 }),
      buildSentence('GPZDA,000000,01,01,2021,,'),
    ];
    expect(await decodeTimes(lines)).toEqual(['2020-12-31T23:59:59.000Z']);
  });

  test("a feed without a date takes the clock's", async () => {
    expect(await decodeTimes([buildGga({ atMs: NEW_YEAR_MS + 1000 })])).toEqual([
      '2026-03-14T00:00:01.000Z',
    ]);
  });

  test('a TAG time dates a feed that has no other date', async () => {
    const line = buildTagBlock(`c:${NEW_YEAR_MS}`) + buildGga({ atMs: NEW_YEAR_MS });
    expect(await decodeTimes([line])).toEqual(['2021-01-01T00:00:00.000Z']);
  });

  test('a date before 2000 is corrected by 1,024 weeks', async () => {
    expect(await decodeTimes([buildRmc({ atMs: Date.UTC(1999, 8, 1) })])).toEqual([
      '2019-04-17T00:00:00.000Z',
    ]);
  });

  test('a date from 2000 on is kept', async () => {
    const atMs = START_MS - ROLLOVER_MS;
    expect(await decodeTimes([buildRmc({ atMs })])).toEqual([formatTimestamp(atMs)]);
  });

  test("a valid fix's date outranks that of ZDA", async () => {
    const lines = [
      buildRmc(),
      buildSentence('ZAZDA,120000,01,01,2006,,'),
      buildGga({ atMs: START_MS + 1000 }),
    ];
    expect((await decodeTimes(lines))[1]).toBe('2026-03-14T12:00:01.000Z');
  });

  test('a cycle after a gap of days gives one fix, on its stated date', async () => {
    const atMs = START_MS + 3 * DAY_MS + 1000;
    const lines = [buildRmc(), buildGga({ atMs }), buildRmc({ atMs })];
    expect(await decodeTimes(lines)).toEqual([START_MS, atMs].map(formatTimestamp));
  });
});

describe('live', () => {
  test.each([1, 2])('a date %d rollovers early is corrected against the clock', count => {
    expect(
      decodeLiveTime(buildRmc({ atMs: START_MS - count * ROLLOVER_MS }), START_MS + DAY_MS),
    ).toBe(START_MS);
  });

  test('a stated date outranks a wrong clock', () => {
    expect(decodeLiveTime(buildRmc(), 0)).toBe(START_MS);
  });

  test('a feed without a date crosses midnight ahead of a slow clock', () => {
    expect(decodeLiveTime(buildGga({ atMs: NEW_YEAR_MS }), NEW_YEAR_MS - 5000)).toBe(NEW_YEAR_MS);
  });
});
