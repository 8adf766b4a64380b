import {
  addScaledVector,
  addVectors,
  computeLength,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from '@/src/chemistry/vector';

import type { ImageLayout, ScreenPoint } from '../types';
import {
  createProjection,
  EMPTY_FRAMING,
  interpolateFraming,
  isSameFraming,
  magnifyFraming,
  type Framing,
  type ViewSize,
} from './framing';
import { DEFAULT_ORIENTATION, rotateOrientation } from './orientation';
import { unprojectPoint, type Projection } from './projection';
import { turnTowardPlane } from './turnTowardPlane';

const RADIANS_PER_POINT = 0.009;
const EASING_TIME_MS = 140;
const INERTIA_TIME_MS = 220;
const MIN_INERTIA_POINTS_PER_SECOND = 20;
const MIN_ZOOM = 0.25;

/** Zooming in stops when a sphere of this radius in Å fills the view. */
const MIN_VISIBLE_RADIUS = 1;

/** A tracked target leads the camera by at most this fraction of the visible radius. */
const MAX_TRACKING_LAG = 0.4;

/** Eases toward a target framing, and applies the user's rotation and zoom on top of it. */
export class OrbitCamera {
  size: ViewSize = { width: 1, height: 1 };
  orientation = DEFAULT_ORIENTATION;
  target = EMPTY_FRAMING;
  /** Suspends easing, so that the scene stays still under a finger. */
  isLocked = false;

  private framing = EMPTY_FRAMING;
  private zoom = 1;
  /** From the framing's centre to the point that the user zoomed in on, in Å. */
  private zoomOffset = ZERO_VECTOR;
  private inertia: ScreenPoint | null = null;
  private hasUserRotated = false;

  getProjection(): Projection {
    return createProjection(this.getZoomedFraming(), this.orientation, this.size);
  }

  /** Returns the projection that shows the same sphere, from the same side, in another layout. */
  getImageProjection({ size, insets }: ImageLayout): Projection {
    return createProjection({ ...this.getZoomedFraming(), ...insets }, this.orientation, size);
  }

  /** Returns the projection after easing, had the user not zoomed in. */
  getOverviewProjection(): Projection {
    const framing = magnifyFraming(this.target, Math.min(this.zoom, 1));
    return createProjection(framing, this.orientation, this.size);
  }

  setTarget(changes: Partial<Framing>): void {
    this.target = { ...this.target, ...changes };
  }

  /** Like `setTarget`, but keeps up with a target that moves faster than the easing. */
  trackTarget(changes: Partial<Framing>): void {
    const previousLag = computeLength(subtractVectors(this.framing.center, this.target.center));
    this.setTarget(changes);
    const maxLag = Math.max(previousLag, (MAX_TRACKING_LAG * this.framing.radius) / this.zoom);
    const lag = subtractVectors(this.framing.center, this.target.center);
    const isTargetInView = computeLength(lag) + this.target.radius <= this.framing.radius;
    if (!isTargetInView && computeLength(lag) > maxLag) {
      const center = addScaledVector(this.target.center, lag, maxLag / computeLength(lag));
      this.framing = { ...this.framing, center };
    }
  }

  finishEasing(): void {
    this.framing = this.target;
  }

  rotateByDrag({ x, y }: ScreenPoint): void {
    const rotation = { yaw: x * RADIANS_PER_POINT, pitch: y * RADIANS_PER_POINT };
    this.orientation = rotateOrientation(this.orientation, rotation);
    this.hasUserRotated = true;
  }

  /** Turns a little toward the plane of `atomIndices`, unless the user has chosen an orientation. */
  turnTowardAtoms(positions: Float64Array, atomIndices: readonly number[]): void {
    if (!this.hasUserRotated) {
      this.orientation = turnTowardPlane(this.orientation, positions, atomIndices);
    }
  }

  /** Keeps rotating at a decaying `velocity` in points per second. `null` stops. */
  setInertia(velocity: ScreenPoint | null): void {
    this.inertia = velocity;
  }

  /** Magnifies around `focalPoint`. Zooming back out returns to the framing's centre. */
  zoomByFactor(factor: number, focalPoint = this.getProjection().origin): void {
    const projection = this.getProjection();
    const maxZoom = this.framing.radius / MIN_VISIBLE_RADIUS;
    const zoom = Math.min(Math.max(this.zoom * factor, MIN_ZOOM), maxZoom);
    const focalPosition = unprojectPoint(projection, focalPoint, projection.distance);
    const toFocalPosition = subtractVectors(focalPosition, projection.center);
    const offset = addScaledVector(this.zoomOffset, toFocalPosition, 1 - this.zoom / zoom);
    const maxOffset = this.framing.radius * Math.max(1 - 1 / zoom, 0);
    const length = computeLength(offset);
    this.zoomOffset = length > maxOffset ? scaleVector(offset, maxOffset / length) : offset;
    this.zoom = zoom;
  }

  /** Eases the user's zoom away. */
  resetZoom(): void {
    this.framing = this.getZoomedFraming();
    this.zoom = 1;
    this.zoomOffset = ZERO_VECTOR;
  }

  /** Returns whether the camera is still moving. An infinite `elapsedMs` ends all easing. */
  advanceTime(elapsedMs: number): boolean {
    if (this.isLocked) {
      return false;
    }
    this.advanceInertia(elapsedMs);
    const fraction = 1 - Math.exp(-elapsedMs / EASING_TIME_MS);
    const framing = interpolateFraming(this.framing, this.target, fraction);
    this.framing = isSameFraming(framing, this.target) ? this.target : framing;
    return this.framing !== this.target || this.inertia !== null;
  }

  private advanceInertia(elapsedMs: number): void {
    if (!this.inertia) {
      return;
    }
    const { x, y } = this.inertia;
    const decay = Math.exp(-elapsedMs / INERTIA_TIME_MS);
    const integralSeconds = ((1 - decay) * INERTIA_TIME_MS) / 1000;
    this.rotateByDrag({ x: x * integralSeconds, y: y * integralSeconds });
    const isMoving = Math.hypot(x, y) * decay > MIN_INERTIA_POINTS_PER_SECOND;
    this.inertia = isMoving ? { x: x * decay, y: y * decay } : null;
  }

  private getZoomedFraming(): Framing {
    const center = addVectors(this.framing.center, this.zoomOffset);
    return { ...magnifyFraming(this.framing, this.zoom), center };
  }
}
