import { FeedDecoder } from '../../src/feed/feedDecoder';
import { ReplayScheduler } from '../../src/inputs/replayScheduler';
import { buildRmc, buildSentence, START_MS } from '../support/sentences';

const NOW_MS = Date.UTC(2030, 0, 1);

const scheduleLines = lines =>
  new ReplayScheduler(NOW_MS).scheduleChunk(
    new FeedDecoder('recording', () => NOW_MS).decodeLines(lines),
  );
const listDelaysMs = lines => scheduleLines(lines).map(step => step.dueAtMs - NOW_MS);
const buildFixes = offsetsMs => offsetsMs.map(offsetMs => buildRmc({ atMs: START_MS + offsetMs }));

test('keeps the recorded pace', () => {
  expect(listDelaysMs(buildFixes([0, 1000, 6000]))).toEqual([0, 1000, 6000]);
});

test('moves the recorded times to the present', () => {
  expect(scheduleLines(buildFixes([0, 1000]))[1].observations).toMatchObject([
    { atMs: NOW_MS + 1000 },
  ]);
});

test('does not wait through the time before the first fix', () => {
  expect(listDelaysMs([buildSentence('GPZDA,115500,14,03,2026,,'), buildRmc()])).toEqual([0]);
});

test.each([86_400_000, -600_000])('continues across a splice of %d ms', offsetMs => {
  expect(listDelaysMs(buildFixes([0, offsetMs, offsetMs + 2000]))).toEqual([0, 1000, 3000]);
});

test('paces a recording that has no times', () => {
  expect(listDelaysMs(['HEHDT,1,T', 'HEHDT,2,T'].map(buildSentence))).toEqual([20, 40]);
});
