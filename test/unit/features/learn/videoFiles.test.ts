import { readFileSync } from 'node:fs';
import path from 'node:path';

import manifest from '@/assets/videos/manifest.json';
import { setBox } from '@/src/chemistry/editing';
import {
  TUTORIAL_DEFINITIONS,
  WALKTHROUGH_DEFINITIONS,
} from '@/src/features/learn/videoDefinitions';

const MAX_DIRECTORY_BYTES = 15_000_000;

/** Reads the duration from a version 0 `mvhd` box. */
function readDurationSec(file: Buffer): number {
  const typeOffset = file.indexOf('mvhd');
  const timescale = file.readUInt32BE(typeOffset + 16);
  return file.readUInt32BE(typeOffset + 20) / timescale;
}

describe.each([
  { directory: 'assets/videos', videos: TUTORIAL_DEFINITIONS },
  { directory: 'static/videos', videos: WALKTHROUGH_DEFINITIONS },
])('$directory', ({ directory, videos }) => {
  const ids = videos.map(video => video.id);

  function readVideo(id: string): Buffer {
    return readFileSync(path.join(__dirname, '../../../..', directory, `${id}.mp4`));
  }

  it('holds at most 15 MB of video', () => {
    const totalBytes = ids.reduce((sum, id) => sum + readVideo(id).length, 0);

    expect(totalBytes).toBeLessThanOrEqual(MAX_DIRECTORY_BYTES);
  });

  it.each(ids)('lists the true duration of %s', id => {
    expect(manifest[id].durationSec).toBeCloseTo(readDurationSec(readVideo(id)), 1);
  });

  it.each(ids)('keeps %s between 30 and 75 s', id => {
    expect(manifest[id].durationSec).toBeGreaterThanOrEqual(30);
    expect(manifest[id].durationSec).toBeLessThanOrEqual(75);
  });

  it.each(ids)('stores the index of %s before its frames', id => {
    const file = readVideo(id);

    expect(file.indexOf('moov')).toBeLessThan(file.indexOf('mdat'));
  });

  it.each([...videos])('starts $id from a system that fits its box', video => {
    const system = video.createStartingSystem();

    expect(setBox(system, system.boxEnabled, system.boxLength)).toEqual({ ok: true, system });
  });

  it.each([...videos])('starts $id at Normal speed, which the recording clock paces', video => {
    expect(video.createStartingSystem().speed).toBe('normal');
  });
});
