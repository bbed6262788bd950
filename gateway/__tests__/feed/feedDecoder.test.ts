import { FeedDecoder } from '../../src/feed/feedDecoder';
import { buildAlf, buildTagBlock, START_MS } from '../support/sentences';

test('keeps apart the TAG groups of two devices that use the same group id', () => {
  const decoder = new FeedDecoder('live', () => START_MS);
  decoder.decodeLines([buildTagBlock('g:1-2-7,s:FD0001') + buildAlf()], 'first');
  decoder.decodeLines([buildTagBlock('g:1-2-7,s:FD0002') + buildAlf()], 'second');
  const line = buildTagBlock('g:2-2-7') + buildAlf({ state: 'N' });
  expect(decoder.decodeLines([line], 'first')).toMatchObject([{ source: 'FD0001' }]);
});
