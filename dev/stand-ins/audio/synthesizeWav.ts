const SAMPLE_RATE = 8000;
const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const NOTE_DURATION_MS = 430;
const NOTE_FREQUENCIES = [262, 330, 392, 440, 392, 330, 294, 330, 262, 0];

/** Returns the melody's loudness at `timeMs`, from 0 to 1. */
export function getAmplitude(timeMs: number): number {
  if (getFrequency(timeMs) === 0) return 0;
  const envelope = Math.sin((Math.PI * timeMs) / NOTE_DURATION_MS) ** 2;
  return envelope * (0.3 + 0.2 * Math.sin(timeMs / 370));
}

function getFrequency(timeMs: number): number {
  return NOTE_FREQUENCIES[Math.floor(timeMs / NOTE_DURATION_MS) % NOTE_FREQUENCIES.length];
}

/** Returns a melody of `durationMs` as a mono 16-bit PCM WAV file. */
export function synthesizeWav(durationMs: number): Uint8Array {
  const sampleCount = Math.round((durationMs * SAMPLE_RATE) / 1000);
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + sampleCount * BYTES_PER_SAMPLE);
  writeHeader(bytes);

  const samples = new Int16Array(bytes.buffer, HEADER_BYTE_COUNT);
  for (let index = 0; index < sampleCount; index++) {
    const timeMs = (index * 1000) / SAMPLE_RATE;
    const phase = (2 * Math.PI * getFrequency(timeMs) * timeMs) / 1000;
    samples[index] = 0x7fff * getAmplitude(timeMs) * Math.sin(phase);
  }
  return bytes;
}

/** Returns the duration of a file from `synthesizeWav`, or null for any other data. */
export function readWavDurationMs(bytes: Uint8Array): number | null {
  if (new TextDecoder().decode(bytes.subarray(0, 4)) !== 'RIFF') return null;
  return ((bytes.length - HEADER_BYTE_COUNT) * 1000) / (SAMPLE_RATE * BYTES_PER_SAMPLE);
}

function writeHeader(bytes: Uint8Array): void {
  const encoder = new TextEncoder();
  const view = new DataView(bytes.buffer);
  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk size.
  view.setUint16(20, 1, true); // PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, bytes.length - HEADER_BYTE_COUNT, true);
}
