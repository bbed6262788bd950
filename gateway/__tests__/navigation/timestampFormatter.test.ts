import fc from 'fast-check';
import { TimestampFormatter } from '../../src/navigation/timestampFormatter';

test('formats any run of times as Date does', () => {
  const startTime = fc.integer({ min: 0, max: Date.UTC(2200, 0) });
  const steps = fc.array(fc.oneof(fc.constant(0), fc.integer({ min: -90_000, max: 90_000 })));
  const property = fc.property(startTime, steps, (startMs, stepsMs) => {
    const formatter = new TimestampFormatter();
    const timesMs = stepsMs.map(stepMs => startMs + stepMs);
    expect(timesMs.map(timeMs => formatter.formatTime(timeMs))).toEqual(
      timesMs.map(timeMs => new Date(timeMs).toISOString()),
    );
  });
  fc.assert(property, { seed: 1 });
});
