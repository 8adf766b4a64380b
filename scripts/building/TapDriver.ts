import type { ElementSymbol } from '@/src/chemistry/elements';
import { getAtomPosition } from '@/src/chemistry/system';
import { projectPoint } from '@/src/features/viewer/camera/projection';
import type { ScreenPoint } from '@/src/features/viewer/types';
import { ViewController } from '@/src/features/viewer/ViewController';
import { RandomGenerator } from '@/src/simulation/random';
import { addAtom, clearAtoms } from '@/src/store/edits';
import { workspaceSceneStore } from '@/src/store/scene';
import { getSystem } from '@/src/store/workspace';

const VIEW_SIZE = { width: 390, height: 420 };
/** The standard deviation in points of a tap from its aim, on each axis. */
const TAP_JITTER = 4;

/** Taps a phone-sized view of the Workspace with the Add tool, and never rotates it. */
export class TapDriver {
  readonly disconnect: () => void;
  private readonly view = new ViewController();
  private readonly random: RandomGenerator;
  /** The drawing's orientation on screen. */
  private readonly startDegrees: number;

  constructor(seed: number) {
    clearAtoms();
    this.random = new RandomGenerator(seed);
    this.startDegrees = 360 * this.random.drawUniform();
    this.view.setSize(VIEW_SIZE);
    this.disconnect = this.view.connectStore(workspaceSceneStore);
  }

  tapEmptyView(element: ElementSymbol): void {
    this.tapPoint(element, this.view.camera.getProjection().origin);
  }

  /** Aims `distance` Å from an atom as it appears on screen. */
  tapBesideAtom(atomIndex: number, element: ElementSymbol, degrees: number, distance = 1.2): void {
    const projection = this.view.camera.getProjection();
    const { x, y, depth } = projectPoint(projection, getAtomPosition(getSystem().atoms[atomIndex]));
    const radius = (distance * projection.focalLength) / depth;
    const radians = ((this.startDegrees + degrees) * Math.PI) / 180;
    this.tapPoint(element, {
      x: x + radius * Math.cos(radians) + TAP_JITTER * this.random.drawNormal(),
      y: y + radius * Math.sin(radians) + TAP_JITTER * this.random.drawNormal(),
    });
  }

  /** Returns `count` evenly spaced directions in degrees, in random order. */
  drawDirections(count: number): number[] {
    return Array.from({ length: count }, (_, index) => ({ index, key: this.random.drawUniform() }))
      .sort((a, b) => a.key - b.key)
      .map(({ index }) => (360 * index) / count);
  }

  private tapPoint(element: ElementSymbol, point: ScreenPoint): void {
    addAtom(element, this.view.pickAtom(point));
    this.view.drawFrame(Infinity);
  }
}
