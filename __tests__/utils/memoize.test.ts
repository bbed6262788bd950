import { memoizeByIdentity } from '../../src/utils/memoize';

describe('memoizeByIdentity', () => {
  it('computes once for the same object, also when the result is false', () => {
    const compute = jest.fn(() => false);
    const getResult = memoizeByIdentity(compute);
    const input = {};

    expect([getResult(input), getResult(input)]).toEqual([false, false]);
    expect(compute).toHaveBeenCalledTimes(1);
  });

  it('computes again for another object', () => {
    const getName = memoizeByIdentity(({ name }) => name);

    expect([getName({ name: 'Tern' }), getName({ name: 'Skua' })]).toEqual(['Tern', 'Skua']);
  });
});
