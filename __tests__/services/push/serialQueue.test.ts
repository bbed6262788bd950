import { createSerialQueue } from '../../../src/services/push/serialQueue';

const runForever = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does not start a task while the previous one runs', async () => {
  const enqueue = createSerialQueue();
  const nextTask = jest.fn(async () => {});

  enqueue(runForever);
  enqueue(nextTask);
  await jest.advanceTimersByTimeAsync(14_999);

  expect(nextTask).not.toHaveBeenCalled();
});

test.each([
  ['rejects', () => Promise.reject(new Error('task failed'))],
  ['times out', runForever],
])('runs the next task after one that %s', async (_outcome, task) => {
  const enqueue = createSerialQueue();

  const results = Promise.allSettled([enqueue(task), enqueue(async () => {})]);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
