import fc from 'fast-check';
import { fitCamera } from '../../../src/map/viewport/fitCamera';
import { containsPoint, createProjection } from '../../../src/map/viewport/projection';
import { PHONE_FRAME } from '../builders';

const buildEquatorPoints = longitudes => longitudes.map(lon => ({ lat: 0, lon }));

describe('fitCamera', () => {
  it('returns null without points', () => {
    expect(fitCamera({ points: [], maxZoom: 10 }, PHONE_FRAME, 0)).toBeNull();
  });

  it('shows a single point at maxZoom', () => {
    expect(fitCamera({ points: [{ lat: 35, lon: 139 }], maxZoom: 9 }, PHONE_FRAME, 0)).toEqual({
      center: { lat: expect.closeTo(35), lon: 139 },
      zoom: 9,
    });
  });

  it('takes the short way across 180°', () => {
    const camera = fitCamera(
      { points: buildEquatorPoints([175, -165]), maxZoom: 10 },
      PHONE_FRAME,
      0,
    );

    expect(camera.center.lon).toBeCloseTo(-175);
    expect(camera.zoom).toBeGreaterThan(4);
  });

  it('keeps every point between the insets', () => {
    const frame = { ...PHONE_FRAME, insets: { top: 100, bottom: 300 } };
    const clearArea = { left: 0, top: 100, right: 390, bottom: 480 };
    const point = fc.record({
      lat: fc.integer({ min: -75, max: 75 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });

    fc.assert(
      fc.property(fc.array(point, { minLength: 1 }), points => {
        const camera = fitCamera({ points, maxZoom: 10 }, frame, 0);
        const project = createProjection({ ...frame, camera });
        expect(points.filter(each => !containsPoint(clearArea, project(each)))).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('keeps points above bottomClearance', () => {
    const points = [
      { lat: 0, lon: 0 },
      { lat: 10, lon: 0 },
    ];
    const camera = fitCamera({ points, maxZoom: 10, bottomClearance: 200 }, PHONE_FRAME, 0);

    expect(createProjection({ ...PHONE_FRAME, camera })(points[0]).y).toBeLessThan(580);
  });

  describe('when the points do not fit at minZoom', () => {
    const points = buildEquatorPoints([-120, 0, 120, 122, 124]);

    it('shows their densest region', () => {
      const camera = fitCamera({ points, maxZoom: 10 }, PHONE_FRAME, 3);

      expect(camera).toMatchObject({ center: { lon: 122 }, zoom: 3 });
    });

    it('prefers fallbackCenter', () => {
      const camera = fitCamera({ points, maxZoom: 10, fallbackCenter: points[0] }, PHONE_FRAME, 3);

      expect(camera.center).toEqual(points[0]);
    });
  });
});
