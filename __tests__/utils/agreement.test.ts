import { formatAgreementWarning } from '../../src/utils/agreement';

test.each([
  ['2027-02-08', null],
  ['2027-02-07', 'Your service agreement ends in 30 days, on 7 Feb 2027 (UTC).'],
  ['2027-01-08', 'Your service agreement ends today, on 8 Jan 2027 (UTC).'],
])('the warning on 8 January for an agreement until %s is %j', (validUntil, expected) => {
  expect(formatAgreementWarning(validUntil, Date.parse('2027-01-08T23:59:00Z'))).toBe(expected);
});
