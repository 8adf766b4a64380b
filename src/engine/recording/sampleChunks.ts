import { SAMPLE_INTERVAL_STEPS } from '../analysis/types';
import { sumByteLengths } from './memory';
import type { Sample } from './sample';

const SAMPLES_PER_CHUNK = 50;

/** 40 ps and the chunk being filled. In a longer recording, a point of the scrubber covers too much. */
const MAX_CHUNK_COUNT = 161;

/** Successive recordings share their full chunks. */
export interface SampleChunk {
  samples: readonly Sample[];
  byteLength: number;
}

/** Consecutive samples, oldest first. Every chunk but the last is full. */
export type SampleChunks = readonly SampleChunk[];

export function appendSamples(chunks: SampleChunks, newSamples: readonly Sample[]): SampleChunks {
  const samples = [...(chunks[chunks.length - 1]?.samples ?? []), ...newSamples];
  const nextChunks = chunks.slice(0, -1);
  for (let start = 0; start < samples.length; start += SAMPLES_PER_CHUNK) {
    nextChunks.push(createChunk(samples.slice(start, start + SAMPLES_PER_CHUNK)));
  }
  return nextChunks;
}

/** Returns the newest chunks that fit in `maxByteLength` and in the scrubber. */
export function dropOldestChunks(chunks: SampleChunks, maxByteLength: number): SampleChunks {
  let newestChunks = chunks.slice(-MAX_CHUNK_COUNT);
  while (newestChunks.length > 1 && sumByteLengths(newestChunks) > maxByteLength) {
    newestChunks = newestChunks.slice(1);
  }
  return newestChunks;
}

export function removeSamplesAfter(chunks: SampleChunks, step: number): SampleChunks {
  const [chunkIndex, sampleIndex] = locateSample(chunks, step);
  const lastChunk = createChunk(chunks[chunkIndex].samples.slice(0, sampleIndex + 1));
  return [...chunks.slice(0, chunkIndex), lastChunk];
}

export function getFirstSample(chunks: SampleChunks): Sample {
  return chunks[0].samples[0];
}

export function getLastSample(chunks: SampleChunks): Sample {
  const { samples } = chunks[chunks.length - 1];
  return samples[samples.length - 1];
}

export function getSample(chunks: SampleChunks, step: number): Sample {
  const [chunkIndex, sampleIndex] = locateSample(chunks, step);
  return chunks[chunkIndex].samples[sampleIndex];
}

/** Returns the index of the sample's chunk, and its index in that chunk. */
function locateSample(chunks: SampleChunks, step: number): [number, number] {
  const firstStep = getFirstSample(chunks).summary.step;
  const lastStep = getLastSample(chunks).summary.step;
  const index = (step - firstStep) / SAMPLE_INTERVAL_STEPS;
  if (!Number.isInteger(index) || step < firstStep || step > lastStep) {
    throw new RangeError(
      `step must be a multiple of ${SAMPLE_INTERVAL_STEPS} from ${firstStep} to ${lastStep}, got ${step}`
    );
  }
  return [Math.floor(index / SAMPLES_PER_CHUNK), index % SAMPLES_PER_CHUNK];
}

function createChunk(samples: readonly Sample[]): SampleChunk {
  return { samples, byteLength: sumByteLengths(samples) };
}
