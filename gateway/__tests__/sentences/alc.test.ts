import { decodeAlc } from '../../src/sentences/alc';

const decodeData = data => decodeAlc(data.split(','));

test('reads entries', () => {
  expect(decodeData('02,01,07,2,,3008,1,4,ACM,010,,2')).toMatchObject({
    type: 'alertListPart',
    partCount: 2,
    partNumber: 1,
    messageId: '07',
    entries: [
      { mnemonic: '', alertId: 3008, instance: 1 },
      { mnemonic: 'ACM', alertId: 10, instance: 0 },
    ],
  });
});

test('reads an empty list', () => {
  expect(decodeData('01,01,07,0')).toMatchObject({ entries: [] });
});

test('skips a list with fewer entries than it states', () => {
  expect(decodeData('01,01,07,2,,3008,1,4')).toBeNull();
});
