import {
  computeDotProduct,
  normalizeVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector3,
} from '@/src/chemistry/vector';
import type { AtomDrag } from '@/src/features/viewer/types';

/** A flick covers FLICK_DISTANCE_POINTS within this time. */
const WINDOW_MS = 300;
const FLICK_DISTANCE_POINTS = 90;
/** Moving back by this distance within WINDOW_MS ends a flick. */
const RETURN_DISTANCE_POINTS = 15;

type DragPosition = Pick<AtomDrag, 'translation' | 'displacement'>;

/** Tells a quick drag from a slow one by its speed on screen, which no zoom or run speed changes. */
export class FlickDetector {
  private samples: (DragPosition & { timeMs: number })[];
  private direction: Vector3 | undefined;

  constructor(startTimeMs: number) {
    this.samples = [
      { translation: { x: 0, y: 0 }, displacement: ZERO_VECTOR, timeMs: startTimeMs },
    ];
  }

  /** Returns the flick's unit direction, from when it is detected until the finger turns back. */
  trackDrag({ translation, displacement }: DragPosition, timeMs: number): Vector3 | undefined {
    // A resting finger sends no events, so the newest sample is valid at any age.
    this.samples = this.samples.filter(
      (sample, index, { length }) => timeMs - sample.timeMs <= WINDOW_MS || index === length - 1
    );
    const [oldest] = this.samples;
    this.samples.push({ translation, displacement, timeMs });

    const distance = Math.hypot(
      translation.x - oldest.translation.x,
      translation.y - oldest.translation.y
    );
    const direction = normalizeVector(subtractVectors(displacement, oldest.displacement));
    if (!this.direction) {
      this.direction = distance >= FLICK_DISTANCE_POINTS ? direction : undefined;
    } else if (
      distance >= RETURN_DISTANCE_POINTS &&
      computeDotProduct(direction, this.direction) < 0
    ) {
      this.direction = undefined;
    }
    return this.direction;
  }
}
