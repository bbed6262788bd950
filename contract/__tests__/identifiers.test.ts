import * as v from 'valibot';
import { EmailSchema, ImoSchema, MmsiSchema } from '../src';

test.each(['4001076', 'IMO 4001076', 'imo4001076', ' IMO No. 400 1076 ', 'IMO:４００１０７６'])(
  'reads the IMO number typed as %j',
  text => {
    expect(v.parse(ImoSchema, text)).toBe('4001076');
  },
);

test('rejects an IMO number with a wrong check digit', () => {
  expect(() => v.parse(ImoSchema, '4001077')).toThrow('check digit');
});

test('rejects an IMO number of six digits', () => {
  expect(() => v.parse(ImoSchema, '400107')).toThrow('seven digits');
});

test('keeps the leading zeros of an MMSI typed in groups', () => {
  expect(v.parse(MmsiSchema, 'MMSI 002 990 001')).toBe('002990001');
});

test('ignores the letter case and surrounding spaces of an e-mail address', () => {
  expect(v.parse(EmailSchema, "  Duty.O'Ficer@Example.COM ")).toBe("duty.o'ficer@example.com");
});
