import { isMetal, type ElementSymbol } from '../elements';
import { convertToSubscripts, formatFormula, joinElementCounts } from '../formula';
import { sumValues } from '../sum';
import { formatCondensedFormula } from './condensedFormula';
import type { LewisStructure, MolecularGraph, Molecule } from './types';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const RADICAL_DOT = '•';

/** Returns a label such as `CH₃OH`, `NH₄⁺` or `OH•`. Ions and metal atoms have no radical dot. */
export function formatLabel(graph: MolecularGraph, lewisStructure: LewisStructure): string {
  const charge = sumValues(lewisStructure.formalCharges);
  const isOdd = sumValues(lewisStructure.unpairedElectronCounts) % 2 === 1;
  const hasDot = isOdd && charge === 0 && !graph.elements.some(isMetal);
  return formatAtoms(graph, lewisStructure) + (hasDot ? RADICAL_DOT : formatChargeSuffix(charge));
}

/** Returns a label such as `NaCl`, `Na₂CO₃` or `CH₃COONa`. The metal follows an organic anion. */
export function formatSaltLabel(metals: readonly ElementSymbol[], anion: Molecule): string {
  const anionText = anion.label.slice(0, -formatChargeSuffix(anion.charge).length);
  const isOrganic = /C[₀-₉]*H|COO$/.test(anionText);
  const metalText = formatFormula(metals);
  const text = isOrganic ? anionText + metalText : metalText + anionText;
  return text + formatChargeSuffix(metals.length + anion.charge);
}

function formatAtoms(graph: MolecularGraph, lewisStructure: LewisStructure): string {
  const { elements, neighbors } = graph;
  const countAtoms = (symbol: ElementSymbol) => elements.filter(other => other === symbol).length;
  const hydrogenPartners = new Set(
    neighbors
      .flatMap((adjacent, atom) => (elements[atom] === 'H' ? adjacent : []))
      .map(atom => elements[atom])
  );
  const elementCount = new Set(elements).size;
  const carbonCount = countAtoms('C');
  const isOxoacid = hydrogenPartners.has('O') && countAtoms('O') >= carbonCount + 2;

  if (carbonCount > 0 && elementCount === 3 && isOxoacid && hydrogenPartners.size === 1) {
    return convertToSubscripts(joinElementCounts(elements, ['H', 'C', 'O']));
  }
  // The molecular formula serves C₂H₄, CCl₄, N₂H₄ and H₃PO₃, but not CH₃OH or NH₂OH.
  const needsStructure =
    carbonCount > 0 ? carbonCount > 2 || elementCount > 2 : hydrogenPartners.size > 1 && !isOxoacid;
  const isBareSkeleton = elementCount <= 2 && hydrogenPartners.size === 0;
  const condensedFormula =
    needsStructure && !isBareSkeleton && formatCondensedFormula(graph, lewisStructure);
  return condensedFormula ? convertToSubscripts(condensedFormula) : formatFormula(elements);
}

/** Returns `⁺`, `²⁻`, or nothing for 0. */
function formatChargeSuffix(charge: number): string {
  if (charge === 0) {
    return '';
  }
  const magnitude = Math.abs(charge) === 1 ? '' : String(Math.abs(charge));
  const digits = magnitude.replace(/\d/g, digit => SUPERSCRIPT_DIGITS[Number(digit)]);
  return digits + (charge > 0 ? '⁺' : '⁻');
}
