import { decodeChunks, decodeKind } from '../support/decode';
import { buildRmc, START_MS } from '../support/sentences';

test.each(['\n', '\r\n', '\r', '\n\n'])('reads lines that end with %j', async ending => {
  const text = [buildRmc(), buildRmc({ atMs: START_MS + 1000 })].join(ending);
  expect(await decodeChunks([Buffer.from(text)])).toHaveLength(2);
});

test('reads on after an overlong line', async () => {
  expect(await decodeKind('position', ['\0'.repeat(100_000), buildRmc()])).toHaveLength(1);
});

test('refuses an endless line', async () => {
  function* generateChunks() {
    for (;;) {
      yield Buffer.alloc(65_536, '$');
    }
  }
  await expect(decodeChunks(generateChunks())).rejects.toThrow('a line is longer than 16 MB');
});

test('refuses a file without sentences', async () => {
  await expect(decodeChunks([Buffer.from(buildRmc(), 'utf16le')])).rejects.toThrow(
    'No NMEA sentences found',
  );
});
