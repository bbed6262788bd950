// Writes the emergency notification sound: a ship's general emergency alarm, which is seven short
// blasts and one long one.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { EMERGENCY_SOUND_FILE, SECOND_MS } from '@headland/contract';

const OUTPUT_PATH = path.join(__dirname, '../../assets/sounds', EMERGENCY_SOUND_FILE);

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const TONE_HZ = 880;
const FADE_MS = 5;
// The two partials of a blast add up to 1.08 times this, just within the 16-bit range.
const AMPLITUDE = 30_000;
// Six signals last 28.8 s. iOS does not play a notification sound of over 30 s.
const SIGNAL_COUNT = 6;

const countSamples = (durationMs: number): number => (durationMs * SAMPLE_RATE_HZ) / SECOND_MS;

const createSilence = (durationMs: number): Buffer =>
  Buffer.alloc(countSamples(durationMs) * BYTES_PER_SAMPLE);

const createBlast = (durationMs: number): Buffer => {
  const samples = createSilence(durationMs);
  const sampleCount = countSamples(durationMs);
  for (let index = 0; index < sampleCount; index += 1) {
    const phase = (2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE_HZ;
    // The third harmonic lies in the range where a phone's speaker is loudest.
    const wave = Math.sin(phase) + Math.sin(3 * phase) / 2;
    const gain = Math.min(1, Math.min(index, sampleCount - index) / countSamples(FADE_MS));
    samples.writeInt16LE(Math.round(AMPLITUDE * gain * wave), index * BYTES_PER_SAMPLE);
  }
  return samples;
};

const repeatSamples = (samples: Buffer, count: number): Buffer =>
  Buffer.alloc(samples.length * count, samples);

/** Returns the 44-byte header of a mono linear PCM file. */
const createWavHeader = (dataByteCount: number): Buffer => {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
};

const shortBlast = Buffer.concat([createBlast(250), createSilence(150)]);
const signal = Buffer.concat([repeatSamples(shortBlast, 7), createBlast(1500), createSilence(500)]);
const sound = repeatSamples(signal, SIGNAL_COUNT);
writeFileSync(OUTPUT_PATH, Buffer.concat([createWavHeader(sound.length), sound]));
