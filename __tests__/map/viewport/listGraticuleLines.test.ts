import { listGraticuleLines } from '../../../src/map/viewport/listGraticuleLines';

const listLines = center =>
  listGraticuleLines({
    width: 200,
    height: 200,
    insets: { top: 0, bottom: 0 },
    camera: { center, zoom: 3 },
  });

const listLabelsInScreenOrder = lines =>
  lines.toSorted((first, second) => first.offset - second.offset).map(line => line.label);

describe('listGraticuleLines', () => {
  it('labels the parallels on both sides of the equator', () => {
    const { parallels } = listLines({ lat: 0, lon: 0 });

    expect(listLabelsInScreenOrder(parallels)).toEqual(['10°N', '0°', '10°S']);
  });

  it('continues the meridians across 180°', () => {
    const { meridians } = listLines({ lat: 0, lon: -179 });

    expect(listLabelsInScreenOrder(meridians)).toEqual(['170°E', '180°', '170°W']);
  });

  it("puts the lines through the camera's centre in the middle", () => {
    const { parallels, meridians } = listLines({ lat: 40, lon: 150 });

    expect(parallels).toContainEqual({ label: '40°N', offset: 100 });
    expect(meridians).toContainEqual({ label: '150°E', offset: 100 });
  });
});
