import { FlickDetector } from '@/src/features/workspace/FlickDetector';

/** Drags along x through `offsets` in points, one per 50 ms, and returns the last result. */
function trackOffsets(offsets: number[], delayMs = 0) {
  const detector = new FlickDetector(0);
  return offsets
    .map((x, index) =>
      detector.trackDrag(
        { translation: { x, y: 0 }, displacement: [x / 64, 0, 0] },
        delayMs + 50 * (index + 1)
      )
    )
    .at(-1);
}

describe('FlickDetector', () => {
  it('reports the direction of a quick drag', () => {
    expect(trackOffsets([32, 64, 96, 128])).toEqual([1, 0, 0]);
  });

  it('reports a quick drag after the finger has rested', () => {
    expect(trackOffsets([128], 2000)).toEqual([1, 0, 0]);
  });

  it('ignores a slow drag of any length', () => {
    expect(trackOffsets(Array.from({ length: 40 }, (_, index) => 10 * index))).toBeUndefined();
  });

  it('ends the flick when the finger turns back', () => {
    expect(trackOffsets([128, ...Array(7).fill(128), 96])).toBeUndefined();
  });
});
