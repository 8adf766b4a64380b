import { getPosition } from '@/src/chemistry/structure';
import { ZERO_VECTOR } from '@/src/chemistry/vector';
import type { Scene } from '@/src/store/scene';

import { findLoadedAtoms, hasSameElements, hasUnchangedAtom } from '../scene/structureDiff';
import { computeBounds, findAtomsNear, findInlierAtoms, type Bounds } from './bounds';
import { EMPTY_FRAMING } from './framing';
import type { OrbitCamera } from './OrbitCamera';
import { DEFAULT_ORIENTATION } from './orientation';
import { computePrincipalOrientation } from './principalOrientation';
import { projectPoint } from './projection';

/** Lengths are in Å. */
const ATOM_PADDING = 0.5;
const MIN_RADIUS = 2.5;
const MIN_FOLLOW_RADIUS = 3.2;

/** Perspective makes a sphere's silhouette larger than its cross-section. */
const PERSPECTIVE_MARGIN = 1.04;

/** During motion the radius grows in steps and shrinks late, so that vibration does not zoom. */
const GROWTH_MARGIN = 1.08;
const SHRINK_THRESHOLD = 0.65;

/** An atom has left for good beyond `ESCAPE_FACTOR * fitted radius + ESCAPE_MARGIN`. */
const ESCAPE_FACTOR = 1.3;
const ESCAPE_MARGIN = 4;

function computePaddedBounds(scene: Scene, atomIndices: readonly number[]): Bounds {
  const { center, radius } = computeBounds(scene.structure.positions, atomIndices);
  return { center, radius: Math.max(PERSPECTIVE_MARGIN * radius + ATOM_PADDING, MIN_RADIUS) };
}

function computeSystemBounds(scene: Scene): Bounds {
  if (scene.boxLength !== null) {
    const halfDiagonal = (Math.sqrt(3) * scene.boxLength) / 2;
    return { center: ZERO_VECTOR, radius: PERSPECTIVE_MARGIN * halfDiagonal };
  }
  if (scene.structure.elements.length === 0) {
    return { center: EMPTY_FRAMING.center, radius: EMPTY_FRAMING.radius };
  }
  return computePaddedBounds(scene, findInlierAtoms(scene.structure.positions));
}

function computeFollowedBounds(scene: Scene): Bounds | null {
  const atomIndices = scene.followedAtoms?.filter(index => index < scene.structure.elements.length);
  if (!atomIndices?.length) {
    return null;
  }
  const { center, radius } = computePaddedBounds(scene, atomIndices);
  return { center, radius: Math.max(radius, MIN_FOLLOW_RADIUS) };
}

/** Decides what the camera frames as the scene changes. */
export class SceneFramer {
  private escapeRadius = Infinity;

  constructor(private readonly camera: OrbitCamera) {}

  /** Frames the followed atoms, or else the box, or else all atoms but far outliers. */
  fitScene(scene: Scene): void {
    const bounds = computeSystemBounds(scene);
    this.escapeRadius = ESCAPE_FACTOR * bounds.radius + ESCAPE_MARGIN;
    this.camera.resetZoom();
    this.camera.setTarget({
      ...(computeFollowedBounds(scene) ?? bounds),
      systemRadius: bounds.radius,
    });
  }

  updateScene(scene: Scene, previous: Scene): void {
    const isNewStructure = scene.structure !== previous.structure;
    if (isNewStructure && scene.transition === 'load') {
      this.orientCamera(scene, previous);
      this.fitScene(scene);
    } else if (
      scene.boxLength !== previous.boxLength ||
      scene.followedAtoms !== previous.followedAtoms ||
      scene.structure.elements.length === 0
    ) {
      this.fitScene(scene);
    } else if (isNewStructure && !this.camera.isLocked) {
      // Undoing a run is an edit that moves every atom.
      const isMotion =
        scene.transition === 'motion' ||
        (hasSameElements(previous.structure, scene.structure) &&
          !hasUnchangedAtom(previous.structure, scene.structure));
      if (isMotion) {
        this.trackMotion(scene);
      } else {
        this.revealAtoms(scene);
      }
    }
  }

  /** Fits the scene only if an edit has left atoms outside the view. */
  revealAtoms(scene: Scene): void {
    if (scene.boxLength !== null || scene.followedAtoms || !scene.structure.elements.length) {
      return;
    }
    const { width, height } = this.camera.size;
    const projection = this.camera.getOverviewProjection();
    const hasHiddenAtom = this.findTrackedAtoms(scene).some(atomIndex => {
      const { x, y } = projectPoint(projection, getPosition(scene.structure.positions, atomIndex));
      return x < 0 || x > width || y < 0 || y > height - this.camera.target.bottomInset;
    });
    if (hasHiddenAtom) {
      this.fitScene(scene);
    }
  }

  /** An append, or a reload of the same atoms, keeps the user's orientation. */
  private orientCamera({ structure, boxLength }: Scene, previous: Scene): void {
    const keptAtomCount = findLoadedAtoms(previous.structure, structure).start;
    const isAppend = keptAtomCount > 0 && keptAtomCount === previous.structure.elements.length;
    if (isAppend || hasSameElements(previous.structure, structure)) {
      return;
    }
    const hasShape = boxLength === null && structure.elements.length > 1;
    this.camera.orientation = hasShape
      ? computePrincipalOrientation(structure.positions)
      : DEFAULT_ORIENTATION;
  }

  private trackMotion(scene: Scene): void {
    if (scene.facedAtoms) {
      this.camera.turnTowardAtoms(scene.structure.positions, scene.facedAtoms);
    }
    const followedBounds = computeFollowedBounds(scene);
    if (followedBounds) {
      this.camera.trackTarget(this.applyHysteresis(followedBounds));
    } else if (scene.boxLength === null) {
      const bounds = this.applyHysteresis(computePaddedBounds(scene, this.findTrackedAtoms(scene)));
      this.camera.trackTarget({ ...bounds, systemRadius: bounds.radius });
    }
  }

  private findTrackedAtoms(scene: Scene): number[] {
    const sphere = { center: this.camera.target.center, radius: this.escapeRadius };
    return findAtomsNear(scene.structure.positions, sphere);
  }

  private applyHysteresis({ center, radius }: Bounds): Bounds {
    const currentRadius = this.camera.target.radius;
    const isAdequate = radius <= currentRadius && radius >= SHRINK_THRESHOLD * currentRadius;
    return { center, radius: isAdequate ? currentRadius : GROWTH_MARGIN * radius };
  }
}
