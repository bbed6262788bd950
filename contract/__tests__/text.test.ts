import * as v from 'valibot';
import { ChatBodySchema, sanitizeText, truncateText } from '../src';

test('counts a chat body in code points', () => {
  expect(v.is(ChatBodySchema, '🔥'.repeat(500))).toBe(true);
  expect(v.is(ChatBodySchema, '🔥'.repeat(501))).toBe(false);
});

test.each(['', '   ', '\n\t', '\u3000', '\u0000'])('rejects the blank chat body %j', body => {
  expect(v.is(ChatBodySchema, body)).toBe(false);
});

test('truncates without splitting a surrogate pair', () => {
  expect(truncateText('a🔥🔥', 2)).toBe('a🔥');
});

test('replaces control characters and keeps line breaks', () => {
  expect(sanitizeText('Fire\u0000in\r\nhold\u001b2')).toBe('Fire in\nhold 2');
});

test('replaces an unpaired surrogate', () => {
  expect(sanitizeText('🔥\ud83d')).toBe('🔥\ufffd');
});
