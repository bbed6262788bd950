import { formatTimestamp, HOUR_MS, wrap360, type WeatherSample } from '@headland/contract';
import { hashToFraction, roundToTenth, sampleSine } from './numbers';

const WAVE_LAG_MS = 2 * HOUR_MS;

/** Simulates weather that varies smoothly around `meanWindKn`, with waves that follow the wind. */
export const simulateWeather = (meanWindKn: number, atMs: number): WeatherSample => {
  // The phase and prevailing direction differ between ships with different mean winds.
  const phaseMs = atMs + hashToFraction(meanWindKn) * 100 * HOUR_MS;
  const prevailingDeg = hashToFraction(meanWindKn + 1) * 360;
  const computeWindKn = (timeMs: number) =>
    meanWindKn + 4 * sampleSine(timeMs, 31 * HOUR_MS) + 1.5 * sampleSine(timeMs, 7 * HOUR_MS);

  return {
    at: formatTimestamp(atMs),
    windKn: roundToTenth(computeWindKn(phaseMs)),
    windDirDeg: wrap360(Math.round(prevailingDeg + 25 * sampleSine(phaseMs, 40 * HOUR_MS))),
    waveM: roundToTenth(0.3 + computeWindKn(phaseMs - WAVE_LAG_MS) ** 2 / 300),
    swellM: roundToTenth(meanWindKn / 12 + 0.3 * sampleSine(phaseMs, 50 * HOUR_MS)),
    currentKn: roundToTenth(0.8 + 0.5 * sampleSine(phaseMs, 12.4 * HOUR_MS)),
    currentDirDeg: wrap360(Math.round(prevailingDeg + 150)),
  };
};
