import { decodeAlr } from '../../src/sentences/alr';

const decodeData = data => decodeAlr(data.split(','));

test('reads an active alarm', () => {
  expect(decodeData('000010,012,A,V,Low oil pressure')).toMatchObject({
    type: 'alert',
    alertId: 12,
    timeOfDayMs: 10_000,
    condition: 'active',
    priority: 'alarm',
    text: 'Low oil pressure',
  });
});

test('reads condition V as normal', () => {
  expect(decodeData('000010,012,V,V,Low oil pressure')).toMatchObject({ condition: 'normal' });
});

test('skips an unknown condition', () => {
  expect(decodeData('000010,012,x,V,Low oil pressure')).toBeNull();
});
