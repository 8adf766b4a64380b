import { isMetal, type ElementSymbol } from '../elements';
import { formatFormula } from '../formula';
import { sumValues } from '../sum';
import type { LewisStructure, MolecularGraph, Molecule } from './types';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const RADICAL_DOT = '•';

/** Returns a label such as `CH₃OH`, `NH₄⁺` or `OH•`. Ions and metal atoms have no radical dot. */
export function formatLabel(graph: MolecularGraph, lewisStructure: LewisStructure): string {
  const charge = sumValues(lewisStructure.formalCharges);
  const isOdd = sumValues(lewisStructure.unpairedElectronCounts) % 2 === 1;
  const hasDot = isOdd && charge === 0 && !graph.elements.some(isMetal);
  return formatFormula(graph.elements) + (hasDot ? RADICAL_DOT : formatChargeSuffix(charge));
}

/** Returns a label such as `NaCl`, `Na₂CO₃` or `CH₃COONa`. The metal follows an organic anion. */
export function formatSaltLabel(metals: readonly ElementSymbol[], anion: Molecule): string {
  const anionText = anion.label.slice(0, -formatChargeSuffix(anion.charge).length);
  const isOrganic = /^C[₀-₉]*H|COO$/.test(anionText);
  const metalText = formatFormula(metals);
  const text = isOrganic ? anionText + metalText : metalText + anionText;
  return text + formatChargeSuffix(metals.length + anion.charge);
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
