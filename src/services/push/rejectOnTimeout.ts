/** Settles like `promise`, or rejects with an error that names `operation` after `timeoutMs`. */
export const rejectOnTimeout = <Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  operation: string,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${operation} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
