/** Caches the result of `compute` for each immutable object, for as long as that object lives. */
export const memoizeByIdentity = <Input extends object, Result>(
  compute: (input: Input) => Result,
): ((input: Input) => Result) => {
  const results = new WeakMap<Input, Result>();
  return input => {
    let result = results.get(input);
    if (result === undefined) {
      result = compute(input);
      results.set(input, result);
    }
    return result;
  };
};
