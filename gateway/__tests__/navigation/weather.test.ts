import { decodeKind } from '../support/decode';
import { buildRmc, buildSentence } from '../support/sentences';

/** Returns the last weather record of a ship that makes 12 kn to the east. */
const decodeWeather = async (...bodies) =>
  (await decodeKind('weather', [buildRmc(), ...bodies.map(buildSentence)])).at(-1);

test('combines wind and current, and leaves waves unknown', async () => {
  expect(await decodeWeather('WIMWD,270,T,,M,20,N,,M', 'VDVDR,120,T,,M,1.5,N')).toEqual({
    kind: 'weather',
    at: '2026-03-14T12:00:00.000Z',
    windKn: 20,
    windDirDeg: 270,
    waveM: null,
    swellM: null,
    currentKn: 1.5,
    currentDirDeg: 120,
  });
});

test("removes the ship's motion from apparent wind", async () => {
  expect(await decodeWeather('HEHDT,90,T', 'WIMWV,45,R,16.97,N,A')).toMatchObject({
    windKn: 12,
    windDirDeg: 180,
  });
});

test('allows for a course that differs from the heading', async () => {
  expect(await decodeWeather('HEHDT,0,T', 'WIMWV,90,R,20,N,A')).toMatchObject({
    windKn: 8,
    windDirDeg: 90,
  });
});

test('gives a calm no direction', async () => {
  expect(await decodeWeather('HEHDT,90,T', 'WIMWV,0,R,12,N,A')).toMatchObject({
    windKn: 0,
    windDirDeg: null,
  });
});

test('adds the heading to true wind that is measured from the bow', async () => {
  expect(await decodeWeather('HEHDT,90,T', 'WIMWV,300,T,20,N,A')).toMatchObject({
    windKn: 20,
    windDirDeg: 30,
  });
});

test('leaves the direction unknown without a heading', async () => {
  expect(await decodeWeather('WIMWV,300,T,20,N,A')).toMatchObject({ windKn: 20, windDirDeg: null });
});

test("never reports apparent wind as true when the ship's motion is unknown", async () => {
  expect(
    await decodeKind('weather', ['HEHDT,90,T', 'WIMWV,45,R,20,N,A'].map(buildSentence)),
  ).toEqual([]);
});

test('prefers MWD to MWV', async () => {
  expect(
    await decodeWeather('HEHDT,90,T', 'WIMWD,270,T,,M,20,N,,M', 'WIMWV,0,T,5,N,A'),
  ).toMatchObject({ windKn: 20 });
});

test('prefers MWV to an MWD without a direction', async () => {
  expect(await decodeWeather('HEHDT,90,T', 'WIMWV,0,T,5,N,A', 'WIMWD,,,,,20,N,,M')).toMatchObject({
    windKn: 5,
  });
});

test("takes a current profiler's shallowest layer", async () => {
  expect(
    await decodeWeather('VDCUR,A,0,1,5,120,T,1.5,,,T,B', 'VDCUR,A,0,2,50,200,T,0.3,,,T,B'),
  ).toMatchObject({ currentKn: 1.5 });
});

test('reports nothing for sentences whose fields are all empty', async () => {
  expect(await decodeWeather('WIMWD,,T,,M,,N,,M', 'VDVDR,,,,,,N')).toBeUndefined();
});
