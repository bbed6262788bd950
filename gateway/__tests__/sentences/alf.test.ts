import { decodeAlf } from '../../src/sentences/alf';

const decodeData = data => decodeAlf(data.split(','));

test('reads an alert', () => {
  expect(decodeData('1,1,0,000010.00,B,W,V,ACM,3008,2,1,0,Lost position')).toMatchObject({
    type: 'alert',
    mnemonic: 'ACM',
    alertId: 3008,
    instance: 2,
    timeOfDayMs: 10_000,
    condition: 'active',
    priority: 'warning',
    text: 'Lost position',
    descriptionMessageId: null,
  });
});

test('reads the second sentence as a description', () => {
  expect(decodeData('2,2,4,,,,,,3008,2,1,0,Check antenna')).toMatchObject({
    type: 'alertDescription',
    messageId: '4',
    text: 'Check antenna',
  });
});

test('accepts sentence number 0', () => {
  expect(decodeData('1,0,1,,B,E,V,,3008,,1,0,Fire')).toMatchObject({
    priority: 'emergency',
    instance: 0,
  });
});

test('keeps an alert whose time and priority are malformed', () => {
  expect(decodeData('1,1,0,2x0000,B,x,V,,3008,1,1,0,Fire')).toMatchObject({
    timeOfDayMs: null,
    priority: 'alarm',
  });
});

test('skips an unknown state', () => {
  expect(decodeData('1,1,0,,B,A,x,,3008,1,1,0,Fire')).toBeNull();
});
