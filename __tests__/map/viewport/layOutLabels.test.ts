import { MARKER_PRIORITY } from '../../../src/map';
import { layOutLabels } from '../../../src/map/viewport/layOutLabels';
import { buildMarker, buildMarkerGrid, buildViewport } from '../builders';

const findLabel = (markers, markerId) =>
  layOutLabels(markers, buildViewport()).find(label => label.markerId === markerId);

describe('layOutLabels', () => {
  it('puts a label below its marker', () => {
    expect(findLabel([buildMarker('Aurora', 0, 0)], 'Aurora')).toMatchObject({
      text: 'Aurora',
      side: 'below',
    });
  });

  it('moves a label that would cover another marker', () => {
    const markers = [buildMarker('Aurora', 0, 0), buildMarker('Boreas', -0.15, 0)];

    expect(findLabel(markers, 'Aurora').side).toBe('above');
  });

  it('moves a label that would cover another label', () => {
    const markers = [buildMarker('Aurora Australis', 0, 0), buildMarker('Boreas', 0, 0.25)];

    expect(findLabel(markers, 'Boreas').side).toBe('above');
  });

  it('moves a label that the edge of the screen would cut', () => {
    expect(findLabel([buildMarker('Aurora', 0, 1.03)], 'Aurora').side).toBe('left');
  });

  it('moves a label that the controls at the bottom would cover', () => {
    const bottomClearance = 370;

    const labels = layOutLabels([buildMarker('Aurora', 0, 0)], buildViewport(), bottomClearance);

    expect(labels).toMatchObject([{ side: 'above' }]);
  });

  it('drops the label of a vessel in the middle of a crowd', () => {
    const markers = [buildMarker('Aurora', 0.4, 0.4), ...buildMarkerGrid(81, 0.1)];

    expect(findLabel(markers, 'Aurora')).toBeUndefined();
  });

  it('keeps the label of an emergency in the middle of a crowd', () => {
    const emergency = buildMarker('Aurora', 0.4, 0.4, { priority: MARKER_PRIORITY.emergency });

    expect(findLabel([...buildMarkerGrid(81, 0.1), emergency], 'Aurora').text).toBe('Aurora');
  });

  it('drops the label of a marker that lies under another', () => {
    const target = buildMarker('Target', 0, 0.03, { priority: MARKER_PRIORITY.aisTarget });

    expect(findLabel([target, buildMarker('Aurora', 0, 0)], 'Target')).toBeUndefined();
  });

  it('shortens a long name', () => {
    const marker = buildMarker('long', 0, 0, { label: 'Queen of the Southern Ocean Express' });

    expect(findLabel([marker], 'long').text).toBe('Queen of the Southern…');
  });

  it('allows for the width of Japanese characters', () => {
    const markers = [buildMarker('第十八太平洋丸', 0, 0), buildMarker('第二十一北斗丸', 0, 0.45)];

    expect(findLabel(markers, '第二十一北斗丸').side).toBe('above');
  });

  it('returns at most 30 labels', () => {
    const viewport = { ...buildViewport(), width: 4000, height: 4000 };

    expect(layOutLabels(buildMarkerGrid(100, 1), viewport)).toHaveLength(30);
  });
});
