import { decodeVdm } from '../../src/sentences/vdm';

const decodeData = data => decodeVdm(data.split(','));

test('reads a fragment', () => {
  expect(decodeData('2,1,7,B,13abc,0')).toMatchObject({
    type: 'aisFragment',
    isOwnShip: false,
    fragmentCount: 2,
    fragmentNumber: 1,
    messageId: '7',
    channel: 'B',
    payload: '13abc',
  });
});

test('accepts an extra trailing field', () => {
  expect(decodeData('1,1,3,,13abc,0,0')).toMatchObject({ payload: '13abc' });
});

test('skips a payload outside the six-bit alphabet', () => {
  expect(decodeData('1,1,,A,13xyz,0')).toBeNull();
});
