import { getPosition } from '@/src/chemistry/structure';
import { addVectors, subtractVectors, type Vector3 } from '@/src/chemistry/vector';

import { rotateOrientation } from './camera/orientation';
import { projectPoint, unprojectPoint } from './camera/projection';
import type { AtomDrag, AtomDragMode, InputOptions, ScreenPoint, ViewTap } from './types';
import type { ViewController } from './ViewController';

/** The atom that a touch began on, and where both were at that moment. */
interface DragOrigin {
  mode: AtomDragMode;
  atomIndex: number;
  position: Vector3;
  point: ScreenPoint;
}

/** Turns recognized gestures into camera movement, or into input events in world terms. */
export class TouchHandler {
  private input: InputOptions = {};
  private touchDownPick: ViewTap | null = null;
  private dragOrigin: DragOrigin | null = null;
  private activeDrag: AtomDrag | null = null;
  private focalPoint?: ScreenPoint;
  private hadSecondFinger = false;

  constructor(private readonly view: ViewController) {}

  setInputOptions(input: InputOptions): void {
    this.input = input;
  }

  /** Picks at touch-down, because a moving atom is elsewhere by the time a gesture is recognized. */
  beginTap(point: ScreenPoint): void {
    this.touchDownPick = this.view.pickAtom(point);
  }

  endTap(): void {
    if (this.touchDownPick) {
      this.input.onTap?.(this.touchDownPick);
    }
  }

  beginPan(point: ScreenPoint): void {
    const mode = this.input.atomDragMode;
    this.view.camera.setInertia(null);
    this.hadSecondFinger = false;
    this.dragOrigin = null;
    if (!mode) {
      return;
    }
    const { atomIndex } = this.view.pickAtom(point);
    if (atomIndex !== null) {
      const position = getPosition(this.view.scene.structure.positions, atomIndex);
      this.dragOrigin = { mode, atomIndex, position, point };
    }
  }

  updatePan(point: ScreenPoint, change: ScreenPoint, fingerCount: number): void {
    if (fingerCount > 1) {
      this.handleSecondFinger();
    }
    if (this.dragOrigin) {
      this.updateDrag(this.dragOrigin, point);
    } else {
      this.view.camera.rotateByDrag(change);
      this.view.requestFrames();
    }
  }

  /** `velocity` is in points per second. */
  endPan(velocity: ScreenPoint, isCancelled: boolean): void {
    if (this.dragOrigin) {
      this.endDrag(isCancelled);
    } else if (!isCancelled && !this.hadSecondFinger && !this.view.environment.isMotionReduced) {
      this.view.camera.setInertia(velocity);
      this.view.requestFrames();
    }
  }

  /** Touches are relative to the view on every platform, unlike a pinch event's `focalX`. */
  updateFocalPoint(touches: readonly ScreenPoint[]): void {
    if (touches.length > 1) {
      const [first, second] = touches;
      this.focalPoint = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
    }
  }

  updatePinch(scaleChange: number): void {
    this.handleSecondFinger();
    this.view.camera.zoomByFactor(scaleChange, this.focalPoint);
    this.view.requestFrames();
  }

  /** `roll` is the clockwise change in radians. */
  updateTwist(roll: number): void {
    const { camera } = this.view;
    this.handleSecondFinger();
    camera.orientation = rotateOrientation(camera.orientation, { roll });
    this.view.requestFrames();
  }

  private handleSecondFinger(): void {
    this.hadSecondFinger = true;
    this.endDrag(true);
  }

  private updateDrag(origin: DragOrigin, point: ScreenPoint): void {
    if (!this.activeDrag) {
      const initialDrag = this.moveMarker(origin, origin.point);
      this.input.onAtomDragStart?.(initialDrag);
    }
    this.activeDrag = this.moveMarker(origin, point);
    this.input.onAtomDragMove?.(this.activeDrag);
  }

  private moveMarker(origin: DragOrigin, point: ScreenPoint): AtomDrag {
    const projection = this.view.camera.getProjection();
    const { depth } = projectPoint(projection, origin.position);
    const displacement = subtractVectors(
      unprojectPoint(projection, point, depth),
      unprojectPoint(projection, origin.point, depth)
    );
    const drag: AtomDrag = {
      atomIndex: origin.atomIndex,
      position: addVectors(origin.position, displacement),
      displacement,
      translation: { x: point.x - origin.point.x, y: point.y - origin.point.y },
    };
    this.view.setDragMarker({ ...drag, mode: origin.mode, point });
    return drag;
  }

  private endDrag(isCancelled: boolean): void {
    const drag = this.activeDrag;
    this.dragOrigin = null;
    this.activeDrag = null;
    if (drag) {
      this.input.onAtomDragEnd?.(drag, isCancelled);
      this.view.setDragMarker(null);
    }
  }
}
