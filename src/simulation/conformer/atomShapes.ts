import { isMetal } from '@/src/chemistry/elements';
import type { StereoGraph } from '@/src/chemistry/notation/stereoGraph';
import { countValenceElectrons } from '@/src/chemistry/topology/valenceShells';
import { computeDotProduct, type Vector3 } from '@/src/chemistry/vector';

export const LINEAR_SITE_COUNT = 2;
export const TRIGONAL_SITE_COUNT = 3;
export const TETRAHEDRAL_SITE_COUNT = 4;
const MAX_SITE_COUNT = 7;

const TETRAHEDRAL_DEGREES = 109.5;

/** The angle within a ring of 3, 4 or 5 atoms. Larger rings take the atom's own angle. */
const TRIGONAL_RING_DEGREES: Record<number, number | undefined> = { 3: 60, 4: 90, 5: 108 };
const TETRAHEDRAL_RING_DEGREES: Record<number, number | undefined> = { 3: 60, 4: 88, 5: 104 };

/** Returns each atom's number of bonds and lone pairs, which sets its shape (VSEPR). */
export function countSites(graph: StereoGraph): number[] {
  const { elements, formalCharges, bonds, neighbors } = graph;
  const valences = elements.map(() => 0);
  for (const { atoms, order } of bonds) {
    atoms.forEach(atomIndex => (valences[atomIndex] += order));
  }
  const isSecondPeriod = (index: number) => ['C', 'N', 'O'].includes(elements[index]);
  const hasPiBond = (index: number) => valences[index] > neighbors[index].length;

  return elements.map((element, index) => {
    const bondCount = neighbors[index].length;
    const electronCount = countValenceElectrons([element]) - formalCharges[index] - valences[index];
    // An unpaired electron bends NO₂, but leaves CH₃ planar.
    const roundPairs = bondCount === 2 ? Math.ceil : Math.floor;
    const lonePairCount = isMetal(element) ? 0 : Math.max(0, roundPairs(electronCount / 2));
    const siteCount = Math.min(MAX_SITE_COUNT, bondCount + lonePairCount);
    // A lone pair beside a π bond joins it, as in an amide or an ester.
    const isConjugated =
      siteCount === TETRAHEDRAL_SITE_COUNT &&
      lonePairCount > 0 &&
      isSecondPeriod(index) &&
      neighbors[index].some(neighbor => isSecondPeriod(neighbor) && hasPiBond(neighbor));
    return isConjugated ? TRIGONAL_SITE_COUNT : siteCount;
  });
}

/** Returns the ideal angle in degrees between two bonded neighbours of `center`. */
export function computeIdealAngle(
  graph: StereoGraph,
  siteCount: number,
  [first, center, last]: readonly [number, number, number]
): number {
  if (siteCount <= LINEAR_SITE_COUNT) {
    return 180;
  }
  if (siteCount > TETRAHEDRAL_SITE_COUNT) {
    const sites = listBipyramidSites(siteCount);
    const [a, b] = [first, last].map(index => sites[graph.neighbors[center].indexOf(index)]);
    return (Math.acos(Math.max(-1, computeDotProduct(a, b))) * 180) / Math.PI;
  }

  const isTrigonal = siteCount === TRIGONAL_SITE_COUNT;
  const freeDegrees = isTrigonal ? 120 : TETRAHEDRAL_DEGREES;
  const getRingDegrees = ({ length }: readonly number[]) =>
    (isTrigonal ? TRIGONAL_RING_DEGREES : TETRAHEDRAL_RING_DEGREES)[length] ?? freeDegrees;
  const rings = graph.rings.filter(ring => ring.includes(center));
  const sharedRings = rings.filter(ring => ring.includes(first) && ring.includes(last));
  if (sharedRings.length > 0) {
    return Math.min(...sharedRings.map(getRingDegrees));
  }
  // The angles outside a small ring open as the angle inside it closes.
  const ringDeficit = freeDegrees - Math.min(freeDegrees, ...rings.map(getRingDegrees));
  return freeDegrees + ringDeficit / (isTrigonal ? 2 : 5);
}

/** Lone pairs take the last sites: equatorial ones of five, and axial ones of six or seven. */
function listBipyramidSites(siteCount: number): Vector3[] {
  const axial: Vector3[] = [
    [0, 0, 1],
    [0, 0, -1],
  ];
  const equatorialCount = siteCount - axial.length;
  const equatorial = Array.from({ length: equatorialCount }, (_, index): Vector3 => {
    const azimuth = (2 * Math.PI * index) / equatorialCount;
    return [Math.cos(azimuth), Math.sin(azimuth), 0];
  });
  return siteCount === 5 ? [...axial, ...equatorial] : [...equatorial, ...axial];
}
