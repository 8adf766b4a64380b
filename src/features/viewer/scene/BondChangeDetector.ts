import type { BondLists } from '@/src/chemistry/bonds';
import { MAX_ATOM_COUNT } from '@/src/chemistry/limits';

export interface BondChange {
  firstAtom: number;
  secondAtom: number;
  kind: 'formed' | 'broken';
}

function createChange(pairKey: number, kind: BondChange['kind']): BondChange {
  const firstAtom = Math.floor(pairKey / MAX_ATOM_COUNT);
  return { firstAtom, secondAtom: pairKey % MAX_ATOM_COUNT, kind };
}

/**
 * Compares the bonds of consecutive frames in O(bond count). A bond stays connected while it is
 * stretched, so a hot bond that vibrates across the bond length limit reports no change.
 */
export class BondChangeDetector {
  /** By pair key, the last frame in which the pair was connected. */
  private readonly lastFrames = new Uint32Array(MAX_ATOM_COUNT * MAX_ATOM_COUNT);
  private connectedKeys: number[] = [];
  private frame = 1;

  /** Returns the changes since the previous call. */
  detectChanges({ bonds, stretchedBonds }: BondLists): BondChange[] {
    const { lastFrames } = this;
    const previousFrame = this.frame;
    const frame = ++this.frame;
    const changes: BondChange[] = [];
    const connectedKeys: number[] = [];

    for (let index = 0, length = bonds.length; index < length; index += 2) {
      const pairKey = bonds[index] * MAX_ATOM_COUNT + bonds[index + 1];
      if (lastFrames[pairKey] !== previousFrame) {
        changes.push(createChange(pairKey, 'formed'));
      }
      lastFrames[pairKey] = frame;
      connectedKeys.push(pairKey);
    }
    for (let index = 0, length = stretchedBonds.length; index < length; index += 2) {
      const pairKey = stretchedBonds[index] * MAX_ATOM_COUNT + stretchedBonds[index + 1];
      if (lastFrames[pairKey] === previousFrame) {
        lastFrames[pairKey] = frame;
        connectedKeys.push(pairKey);
      }
    }
    for (const pairKey of this.connectedKeys) {
      if (lastFrames[pairKey] !== frame) {
        changes.push(createChange(pairKey, 'broken'));
      }
    }

    this.connectedKeys = connectedKeys;
    return changes;
  }
}
