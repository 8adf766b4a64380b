import type { ElementSymbol } from '@/src/chemistry/elements';
import type { SystemState } from '@/src/chemistry/system';
import { addHydrogens } from '@/src/store/edits';
import { getSystem } from '@/src/store/workspace';

import { TapDriver } from './TapDriver';

/** In Å, of a ring's sides as drawn on screen. */
const RING_SIDE_LENGTH = 1.5;

/** A sequence of edits that starts from the empty Workspace. */
export type Build = (driver: TapDriver) => void;

export function runBuild(build: Build, seed: number): SystemState {
  const driver = new TapDriver(seed);
  build(driver);
  driver.disconnect();
  return getSystem();
}

export function tapLigands(center: ElementSymbol, ligand: ElementSymbol, count: number): Build {
  return driver => {
    driver.tapEmptyView(center);
    driver.drawDirections(count).forEach(degrees => driver.tapBesideAtom(0, ligand, degrees));
  };
}

/** Taps a zigzag. */
export function tapChain([first, ...others]: ElementSymbol[]): Build {
  return driver => {
    driver.tapEmptyView(first);
    others.forEach((element, index) => driver.tapBesideAtom(index, element, 60 * (index % 2)));
  };
}

/** Taps the vertices of a regular polygon. */
export function tapRing([first, ...others]: ElementSymbol[]): Build {
  const halfAngle = Math.PI / (others.length + 1);
  return driver => {
    driver.tapEmptyView(first);
    others.forEach((element, index) => {
      const chordAngle = (index + 1) * halfAngle;
      const chordLength = (RING_SIDE_LENGTH * Math.sin(chordAngle)) / Math.sin(halfAngle);
      driver.tapBesideAtom(0, element, (chordAngle * 180) / Math.PI, chordLength);
    });
  };
}

/** Taps ethane as a textbook's structural formula shows it. */
export function tapEthaneFormula(driver: TapDriver): void {
  tapChain(['C', 'C'])(driver);
  [90, 180, 270].forEach(degrees => driver.tapBesideAtom(0, 'H', degrees));
  [90, 0, 270].forEach(degrees => driver.tapBesideAtom(1, 'H', degrees));
}

export function appendAddHydrogens(build: Build): Build {
  return driver => {
    build(driver);
    addHydrogens();
  };
}
