import { gzipSync } from 'node:zlib';
import { LIMITS, UPLINK_PATH } from '@headland/contract';
import { setUpTestBed } from '../support';

const bed = setUpTestBed();

const JSON_TYPE = 'application/json';

test.each([
  ['malformed JSON', '/v1/sessions', JSON_TYPE, '{"email":', 400, 'invalidRequest'],
  ['a missing body', '/v1/sessions', JSON_TYPE, '', 400, 'invalidRequest'],
  [
    'deep nesting',
    '/v1/sessions',
    JSON_TYPE,
    '['.repeat(1e5) + ']'.repeat(1e5),
    400,
    'invalidRequest',
  ],
  [
    'an oversized body',
    '/v1/sessions',
    JSON_TYPE,
    `"${'x'.repeat(1024 * 1024)}"`,
    413,
    'payloadTooLarge',
  ],
  ['another media type', '/v1/sessions', 'text/plain', '{}', 415, 'unsupportedMediaType'],
  ['an unknown route', '/v1/unknown', JSON_TYPE, '{}', 404, 'notFound'],
  ['an undecodable URL', '/v1/alerts/%zz/notes', JSON_TYPE, '{}', 404, 'notFound'],
])('refuses %s with a clear error', async (_, path, contentType, body, status, code) => {
  const response = await fetch(bed.server.url + path, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ code, message: expect.any(String) });
});

test('names the invalid field', async () => {
  const { user } = await bed.addFleet();
  const { body } = await user.request('updatePreferences', { body: { speedUnit: 'mph' } });
  expect(body.message).toMatch(/^speedUnit: /);
});

test('refuses a batch with too many records', async () => {
  const { vessel } = await bed.addFleet();
  const records = Array(LIMITS.uplinkBatchRecords + 1).fill({});
  await expect(vessel.postRecords(records)).rejects.toThrow('at most 1000 records');
});

test.each(['listAlerts', 'listMessages', 'listAuditEntries'])(
  '%s refuses a damaged cursor',
  async name => {
    const { admin, vessel } = await bed.addFleet();
    const input = { params: vessel.params, query: { cursor: 'damaged' } };
    expect(await admin.getErrorCode(name, input)).toBe('invalidRequest');
  },
);

test('reads an empty query value as absent', async () => {
  const { user } = await bed.addFleet();
  expect(await user.listAlerts({ vesselId: '', type: '', status: '', cursor: '' })).toEqual([]);
});

const compressBatch = padding =>
  gzipSync(JSON.stringify({ type: 'batch', seq: 1, records: [], padding }));

test.each([
  ['within the limit', compressBatch('x'.repeat(LIMITS.uplinkBatchBytes - 100)), 200],
  ['that inflates past the limit', compressBatch('x'.repeat(LIMITS.uplinkBatchBytes)), 413],
  ['that is cut short', compressBatch('x').subarray(0, 20), 400],
  ['that is not gzip at all', Buffer.from('plain text'), 400],
])('a gzipped batch %s gets its status', async (_, body, expectedStatus) => {
  const { unitKey } = (await bed.addFleet()).vessel;
  const headers = {
    authorization: `Bearer ${unitKey}`,
    'content-type': JSON_TYPE,
    'content-encoding': 'gzip',
  };
  const response = await fetch(bed.server.url + UPLINK_PATH, { method: 'POST', headers, body });
  expect(response.status).toBe(expectedStatus);
});
