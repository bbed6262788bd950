import { LIMITS } from '@headland/contract';
import { FlowControl } from '../../src/ingest/flowControl';

jest.useFakeTimers();

const MIB = 1024 * 1024;

test('a unit is paused once it exceeds its rate, until the excess is paid off', () => {
  const flowControl = new FlowControl();
  for (let count = 0; count < 2 * LIMITS.uplinkBatchesPerSecond; count++) {
    flowControl.reserveBatch('a', 100)();
  }
  expect(flowControl.getPauseMs('a')).toBeCloseTo(1005);
  jest.advanceTimersByTime(1006);
  expect(flowControl.getPauseMs('a')).toBe(0);
});

test('a unit is paused while its queue is full', () => {
  const flowControl = new FlowControl();
  const endReservation = flowControl.reserveBatch('a', 4 * MIB);
  expect(flowControl.getPauseMs('a')).toBeGreaterThan(0);
  endReservation();
  expect(flowControl.getPauseMs('a')).toBe(0);
});

test('an overloaded server pauses back-filling units and reads on from the others', () => {
  const flowControl = new FlowControl();
  for (let index = 0; index < 20; index++) {
    flowControl.reserveBatch(`back-fill ${index}`, MIB);
  }
  flowControl.reserveBatch('live', 200);
  expect(flowControl.getPauseMs('back-fill 0')).toBeGreaterThan(0);
  expect(flowControl.getPauseMs('live')).toBe(0);
});
