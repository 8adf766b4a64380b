import type { Topology } from '@/src/chemistry/topology';

import type { AtomPair } from '../types';
import { NO_ATOM, type BondGraph } from './BondGraph';
import { InstanceList } from './InstanceList';
import { getBondStyles, STICK_STYLES, type StickStyle } from './stickStyles';

/** The instances of the stick shader. The covalent bonds come first, because they seldom change. */
export class StickBuffer {
  /** First atom, second atom, plane atom, and 1 if the bond is marked. */
  readonly atoms = new InstanceList();
  /** The radius, offset and pattern of a `StickStyle`. */
  readonly shapes = new InstanceList();

  private covalentCount = 0;

  clear(): void {
    this.covalentCount = 0;
    this.removeContacts();
  }

  /** Replaces every stick with those of the covalent bonds. */
  writeBonds({ bonds, bondOrders, delocalizedFlags }: Topology, graph: BondGraph): void {
    this.clear();
    for (let bondIndex = 0, count = bondOrders.length; bondIndex < count; bondIndex++) {
      const firstAtom = bonds[2 * bondIndex];
      const secondAtom = bonds[2 * bondIndex + 1];
      const styles = getBondStyles(bondOrders[bondIndex], delocalizedFlags[bondIndex] === 1);
      const planeAtom = styles.length > 1 ? graph.findPlaneAtom(firstAtom, secondAtom) : NO_ATOM;
      this.addSticks(firstAtom, secondAtom, planeAtom, styles);
    }
    this.covalentCount = this.atoms.count;
  }

  /** Keeps only the sticks of `writeBonds`. */
  removeContacts(): void {
    this.atoms.count = this.covalentCount;
    this.shapes.count = this.covalentCount;
  }

  addContacts(pairs: Uint16Array, styles: readonly StickStyle[]): void {
    for (let index = 0, length = pairs.length; index < length; index += 2) {
      this.addSticks(pairs[index], pairs[index + 1], NO_ATOM, styles);
    }
  }

  /** Skips ions of like charge, such as the two Na⁺ across a square of a salt's lattice. */
  addIonicContacts({ ionicContacts, formalCharges }: Topology): void {
    for (let index = 0, length = ionicContacts.length; index < length; index += 2) {
      const firstAtom = ionicContacts[index];
      const secondAtom = ionicContacts[index + 1];
      if (formalCharges[firstAtom] * formalCharges[secondAtom] <= 0) {
        this.addSticks(firstAtom, secondAtom, NO_ATOM, STICK_STYLES.ionic);
      }
    }
  }

  /** Marks the sticks of `pair`. A pair that has none gets a dashed one. */
  markPair(pair: AtomPair): void {
    const { data, count } = this.atoms;
    const stickIndices = Array.from({ length: count }, (_, index) => index).filter(
      index => pair.includes(data[4 * index]) && pair.includes(data[4 * index + 1])
    );
    if (stickIndices.length === 0) {
      this.addSticks(pair[0], pair[1], NO_ATOM, STICK_STYLES.stretched);
      stickIndices.push(count);
    }
    for (const index of stickIndices) {
      this.atoms.data[4 * index + 3] = 1;
    }
  }

  private addSticks(
    firstAtom: number,
    secondAtom: number,
    planeAtom: number,
    styles: readonly StickStyle[]
  ): void {
    for (let index = 0; index < styles.length; index++) {
      const { radius, offset, pattern } = styles[index];
      this.atoms.push(firstAtom, secondAtom, planeAtom, 0);
      this.shapes.push(radius, offset, pattern, 0);
    }
  }
}
