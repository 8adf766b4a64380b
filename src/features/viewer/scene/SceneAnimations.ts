import type { Scene } from '@/src/store/scene';

import { BondChangeDetector, type BondChange } from './BondChangeDetector';
import {
  findInsertedAtoms,
  findLoadedAtoms,
  hasSameElements,
  type AtomRange,
} from './structureDiff';

const SCALE_IN_DURATION_MS = 280;
const GLOW_DURATION_MS = 650;

/** Bounds the overdraw when a frame changes many bonds, as a jump of the scrubber does. */
const MAX_GLOW_COUNT = 16;

export interface BondGlow extends BondChange {
  /** From 0 when the bond changes to 1 when the glow has faded. */
  progress: number;
}

/** The "back" ease-out curve, which overshoots by 10% before it settles at 1. */
function easeOutBack(progress: number): number {
  const remainder = progress - 1;
  return 1 + 2.7 * remainder ** 3 + 1.7 * remainder ** 2;
}

/** The state of the scale-in of new atoms and of the glow of changed bonds. */
export class SceneAnimations {
  newAtoms: AtomRange = { start: 0, end: 0 };
  glows: BondGlow[] = [];

  private readonly detector = new BondChangeDetector();
  private scaleInProgress = 1;

  updateScene(scene: Scene, previous: Scene): void {
    if (scene.structure === previous.structure) {
      return;
    }
    const changes = this.detector.detectChanges(scene.topology);
    if (!hasSameElements(previous.structure, scene.structure)) {
      this.glows = [];
      this.startScaleIn(scene, previous);
    } else if (scene.transition === 'load') {
      this.glows = [];
    } else if (changes.length > 0) {
      const newGlows = changes.slice(0, MAX_GLOW_COUNT).map(change => ({ ...change, progress: 0 }));
      this.glows = this.glows.concat(newGlows).slice(-MAX_GLOW_COUNT);
    }
  }

  /** Returns whether anything is still animating. An infinite `elapsedMs` ends every animation. */
  advanceTime(elapsedMs: number): boolean {
    this.scaleInProgress = Math.min(this.scaleInProgress + elapsedMs / SCALE_IN_DURATION_MS, 1);
    for (const glow of this.glows) {
      glow.progress += elapsedMs / GLOW_DURATION_MS;
    }
    this.glows = this.glows.filter(glow => glow.progress < 1);
    return this.scaleInProgress < 1 || this.glows.length > 0;
  }

  getNewAtomScale(): number {
    return easeOutBack(this.scaleInProgress);
  }

  private startScaleIn({ structure, transition }: Scene, previous: Scene): void {
    const findNewAtoms = transition === 'load' ? findLoadedAtoms : findInsertedAtoms;
    this.newAtoms = findNewAtoms(previous.structure, structure);
    const hasNewAtoms = transition !== 'motion' && this.newAtoms.end > this.newAtoms.start;
    this.scaleInProgress = hasNewAtoms ? 0 : 1;
  }
}
