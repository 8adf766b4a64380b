import type { Topology } from '@/src/chemistry/topology';
import { EMPTY_SCENE, type Scene } from '@/src/store/scene';

import { DEFAULT_DISPLAY_OPTIONS } from '../displayOptions';
import type { DisplayOptions } from '../types';
import { AtomBuffer } from './AtomBuffer';
import { writeBadges } from './badges';
import { BondGraph } from './BondGraph';
import { DipoleBuffer } from './DipoleBuffer';
import { InstanceList } from './InstanceList';
import { LonePairBuffer } from './LonePairBuffer';
import type { BondGlow } from './SceneAnimations';
import { StickBuffer } from './StickBuffer';
import { STICK_STYLES } from './stickStyles';

export const GLOW_KINDS = { formed: 0, broken: 1, marked: 2 } as const;

/** These arrays keep their identity from frame to frame for as long as their values stay. */
const LEWIS_FIELDS = [
  'bonds',
  'bondOrders',
  'delocalizedFlags',
  'formalCharges',
  'lonePairCounts',
  'unpairedElectronCounts',
] as const satisfies (keyof Topology)[];

/**
 * A scene packed for the GPU. Everything but `atoms` and `dipoles` refers to atoms by index, so the
 * shaders, not JavaScript, compute the geometry.
 */
export class SceneBuffers {
  readonly atoms = new AtomBuffer();
  readonly sticks = new StickBuffer();
  readonly lonePairs = new LonePairBuffer();
  readonly dipoles = new DipoleBuffer();
  /** Atom index, charge (0 for a radical dot), dot index, and 1 for a sign on the ball itself. */
  readonly badges = new InstanceList();
  /** First atom, second atom, a value of GLOW_KINDS, progress. */
  readonly glows = new InstanceList();
  /** Atom index. */
  readonly rings = new InstanceList();

  private graph = new BondGraph(EMPTY_SCENE.topology);
  private previousScene = EMPTY_SCENE;
  private previousOptions = DEFAULT_DISPLAY_OPTIONS;

  writeScene(scene: Scene, options: DisplayOptions, bondGlows: readonly BondGlow[]): void {
    // React props can lag the scene store by a render, and so name atoms that no longer exist.
    const hasAtom = (atomIndex: number) => atomIndex < scene.structure.elements.length;
    const markedBonds = options.markedBonds.filter(pair => pair.every(hasAtom));

    if (scene !== this.previousScene || options !== this.previousOptions) {
      this.writeAtoms(scene, options);
      this.writeLewisStructure(scene, options);
      this.writeContacts(scene.topology, { ...options, markedBonds });
      this.dipoles.clear();
      if (options.showDipoles) {
        this.dipoles.addDipoles(scene);
      }
      this.previousScene = scene;
      this.previousOptions = options;
    }

    this.glows.clear();
    for (const { firstAtom, secondAtom, kind, progress } of bondGlows) {
      this.glows.push(firstAtom, secondAtom, GLOW_KINDS[kind], progress);
    }
    for (const [firstAtom, secondAtom] of markedBonds) {
      this.glows.push(firstAtom, secondAtom, GLOW_KINDS.marked, 0);
    }

    this.rings.clear();
    for (const atomIndex of options.ringedAtoms.filter(hasAtom)) {
      this.rings.push(atomIndex, 0, 0, 0);
    }
  }

  private writeAtoms(scene: Scene, options: DisplayOptions): void {
    const previous = this.previousScene;
    const hasNewElements = scene.structure.elements !== previous.structure.elements;
    const hasNewStyle = hasNewElements || options !== this.previousOptions;
    if (hasNewElements) {
      this.atoms.writeElements(scene.structure.elements);
    }
    if (hasNewStyle || scene.topology.formalCharges !== previous.topology.formalCharges) {
      this.atoms.writeRadii(scene, options);
    }
    if (hasNewStyle || options.colorMode !== 'element') {
      this.atoms.writeColors(scene, options.colorMode);
    }
    if (hasNewElements || scene.highlightedAtoms !== previous.highlightedAtoms) {
      this.atoms.writeDimming(scene.highlightedAtoms);
    }
    this.atoms.writePositions(scene.structure.positions);
  }

  private writeLewisStructure({ topology, structure }: Scene, options: DisplayOptions): void {
    const isOutdated =
      options !== this.previousOptions ||
      LEWIS_FIELDS.some(field => topology[field] !== this.previousScene.topology[field]);
    if (isOutdated) {
      this.graph = new BondGraph(topology);
      this.sticks.writeBonds(topology, this.graph);
      writeBadges(this.badges, topology, options);
    }
    if (!options.showLonePairs) {
      this.lonePairs.clear();
    } else if (isOutdated || this.lonePairs.dependsOnPositions) {
      this.lonePairs.writeLonePairs(topology.lonePairCounts, this.graph, structure.positions);
    }
  }

  private writeContacts(topology: Topology, options: DisplayOptions): void {
    const { sticks } = this;
    if (options.representation === 'spaceFilling') {
      sticks.clear();
      return;
    }
    sticks.removeContacts();
    sticks.addContacts(topology.stretchedBonds, STICK_STYLES.stretched);
    sticks.addIonicContacts(topology);
    if (options.showHydrogenBonds) {
      sticks.addContacts(topology.hydrogenBonds, STICK_STYLES.hydrogen);
    }
    options.markedBonds.forEach(pair => sticks.markPair(pair));
  }
}
