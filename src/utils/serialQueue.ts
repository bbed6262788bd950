/** Returns a function that runs each given task after the previous one has settled. */
export const createSerialQueue = () => {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = tail.then(task, task);
    tail = result;
    return result;
  };
};
