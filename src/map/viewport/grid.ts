import type { Coordinates } from '@headland/contract';
import { toOrdinate } from './projection';

/** Groups points by square cell. The grid is fixed to the Earth, so panning changes no group. */
export const groupByCell = <Point extends Coordinates>(
  points: readonly Point[],
  cellSizeDeg: number,
): Map<string, [Point, ...Point[]]> => {
  const cells = new Map<string, [Point, ...Point[]]>();
  for (const point of points) {
    const column = Math.floor(point.lon / cellSizeDeg);
    const row = Math.floor(toOrdinate(point.lat) / cellSizeDeg);
    const cellId = `${column}:${row}`;
    const cell = cells.get(cellId);
    if (cell) {
      cell.push(point);
    } else {
      cells.set(cellId, [point]);
    }
  }
  return cells;
};
