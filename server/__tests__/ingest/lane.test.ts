import { Lane } from '../../src/ingest/lane';

const LIMITS = { maxConcurrentGroups: 1, groupRecordCount: 4, turnRecordCount: 2 };

const submitBatch = (lane, vesselId, recordCount) =>
  new Promise((resolve, reject) => {
    lane.enqueue({ vesselId, uncommittedSliceCount: 0, resolve, reject }, [
      ...Array(recordCount).keys(),
    ]);
  });

const formatGroup = slices =>
  slices.flatMap(({ batch, indexes }) => indexes.map(index => batch.vesselId + index)).join(' ');

test('vessels share groups in turns, each in its own order', async () => {
  const groups = [];
  const lane = new Lane(LIMITS, async slices => groups.push(formatGroup(slices)));
  await Promise.all([
    submitBatch(lane, 'a', 6),
    submitBatch(lane, 'b', 4),
    submitBatch(lane, 'c', 2),
  ]);
  expect(groups).toEqual(['a0 a1 b0 b1', 'c0 c1 a2 a3', 'b2 b3 a4 a5']);
});

test("a failed commit also fails the vessel's later batches, and no other vessel's", async () => {
  const commitGroup = jest.fn().mockRejectedValueOnce(new Error('Outage'));
  const lane = new Lane({ ...LIMITS, groupRecordCount: 1 }, commitGroup);
  const results = await Promise.allSettled(
    ['a', 'a', 'b'].map(vesselId => submitBatch(lane, vesselId, 2)),
  );
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
});
