import { EMPTY_SCENE, type ColorMode, type Scene } from '@/src/store/scene';

import type { AtomPair, DisplayOptions } from '../types';
import { AtomBuffer } from './AtomBuffer';
import { InstanceList } from './InstanceList';
import type { BondGlow } from './SceneAnimations';

export const GLOW_KINDS = { formed: 0, broken: 1, marked: 2 } as const;

function includesPair(pairs: Uint16Array, [a, b]: AtomPair): boolean {
  const firstAtom = Math.min(a, b);
  const secondAtom = Math.max(a, b);
  for (let index = 0; index < pairs.length; index += 2) {
    if (pairs[index] === firstAtom && pairs[index + 1] === secondAtom) {
      return true;
    }
  }
  return false;
}

/**
 * A scene packed for the GPU. Everything but `atoms` refers to atoms by index, so the shaders, not
 * JavaScript, compute the geometry.
 */
export class SceneBuffers {
  readonly atoms = new AtomBuffer();
  /** First atom, second atom, 1 if dashed, 1 if marked. */
  readonly sticks = new InstanceList();
  /** First atom, second atom, a value of GLOW_KINDS, progress. */
  readonly glows = new InstanceList();
  /** Atom index. */
  readonly rings = new InstanceList();

  private previousScene = EMPTY_SCENE;
  private previousColorMode: ColorMode = 'element';

  writeScene(scene: Scene, options: DisplayOptions, bondGlows: readonly BondGlow[]): void {
    this.writeAtoms(scene, options.colorMode);
    // React props can lag the scene store by a render, and so name atoms that no longer exist.
    const hasAtom = (atomIndex: number) => atomIndex < this.atoms.count;

    this.sticks.clear();
    this.pushSticks(scene.topology.bonds, 0);
    this.pushSticks(scene.topology.stretchedBonds, 1);

    this.glows.clear();
    for (const { firstAtom, secondAtom, kind, progress } of bondGlows) {
      this.glows.push(firstAtom, secondAtom, GLOW_KINDS[kind], progress);
    }

    // A marked stick is thicker than an ordinary one, and so encloses it.
    for (const pair of options.markedBonds.filter(atomPair => atomPair.every(hasAtom))) {
      const firstAtom = Math.min(...pair);
      const secondAtom = Math.max(...pair);
      this.sticks.push(firstAtom, secondAtom, includesPair(scene.topology.bonds, pair) ? 0 : 1, 1);
      this.glows.push(firstAtom, secondAtom, GLOW_KINDS.marked, 0);
    }

    this.rings.clear();
    for (const atomIndex of options.ringedAtoms.filter(hasAtom)) {
      this.rings.push(atomIndex, 0, 0, 0);
    }
  }

  private writeAtoms(scene: Scene, colorMode: ColorMode): void {
    const previous = this.previousScene;
    const hasNewElements = scene.structure.elements !== previous.structure.elements;
    const hasNewValues = colorMode === 'element' ? hasNewElements : scene !== previous;
    if (hasNewElements) {
      this.atoms.writeElements(scene.structure.elements);
    }
    if (hasNewValues || colorMode !== this.previousColorMode) {
      this.atoms.writeColors(scene, colorMode);
    }
    if (hasNewElements || scene.highlightedAtoms !== previous.highlightedAtoms) {
      this.atoms.writeDimming(scene.highlightedAtoms);
    }
    this.atoms.writePositions(scene.structure.positions);
    this.previousScene = scene;
    this.previousColorMode = colorMode;
  }

  private pushSticks(pairs: Uint16Array, dashedFlag: 0 | 1): void {
    const { sticks } = this;
    for (let index = 0, length = pairs.length; index < length; index += 2) {
      sticks.push(pairs[index], pairs[index + 1], dashedFlag, 0);
    }
  }
}
