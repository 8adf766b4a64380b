import { isMetal, type ElementSymbol } from '../elements';
import { convertToSubscripts, countAtoms, formatFormula, joinElementCounts } from '../formula';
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
  const { elements } = graph;
  const isCarbonOxoacid =
    elements.includes('C') && new Set(elements).size === 3 && isOxoacid(graph);
  if (isCarbonOxoacid) {
    return convertToSubscripts(joinElementCounts(elements, ['H', 'C', 'O']));
  }
  const condensedFormula = needsStructure(graph) && formatCondensedFormula(graph, lewisStructure);
  return condensedFormula ? convertToSubscripts(condensedFormula) : formatFormula(elements);
}

/** Holds for HNO₂, H₃PO₃, HCO₃⁻ and H₂C₂O₄, which are written with H first, but not for HCOOH. */
function isOxoacid({ elements, neighbors }: MolecularGraph): boolean {
  const hydrogenPartners = neighbors
    .flatMap((adjacent, atom) => (elements[atom] === 'H' ? adjacent : []))
    .map(atom => elements[atom]);
  return (
    hydrogenPartners.includes('O') &&
    !hydrogenPartners.includes('C') &&
    countAtoms(elements, 'O') >= countAtoms(elements, 'C') + 2
  );
}

/** The molecular formula serves C₂H₄, CCl₄, N₂H₄ and H₂SO₄, but not CH₃OH or NH₂OH. */
function needsStructure(graph: MolecularGraph): boolean {
  const { elements, neighbors } = graph;
  const hasHydrogen = elements.includes('H');
  if (elements.includes('C')) {
    return new Set(elements).size > 2 || (hasHydrogen && countAtoms(elements, 'C') > 2);
  }
  const centerElements = new Set(elements.filter((_, atom) => neighbors[atom].length > 1));
  return hasHydrogen && centerElements.size > 1 && !isOxoacid(graph);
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
