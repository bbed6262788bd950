import { createCoalescedTask } from '../../src/utils/coalescedTask';

test('calls during a run share one further run', async () => {
  const task = jest.fn().mockResolvedValue();
  const run = createCoalescedTask(task);

  await Promise.all([run(), run(), run()]);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not fail the next one', async () => {
  const run = createCoalescedTask(
    jest.fn().mockRejectedValueOnce(new Error('first run')).mockResolvedValue(),
  );

  const results = await Promise.allSettled([run(), run()]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
