import { buildSkeleton, type SkeletonGroup } from './skeleton';
import type { LewisStructure, MolecularGraph } from './types';

/** A longer formula no longer fits a chip. */
const MAX_LENGTH = 18;
/** Stearic acid, C₁₇H₃₅COOH, has 56 atoms. No larger molecule is tried. */
const MAX_ATOM_COUNT = 64;

/** A formula preferably starts with a phenyl, then an alkyl, another carbon with H, or an amine. */
const PREFERRED_STARTS = [/^\(?C6/, /^(CH3|\()/, /^(CH|HC|C[FBI]|CCl)/, /^(NH|HN)/, /^H/, /^/];

/**
 * Returns the condensed structural formula with plain digits, such as `CH3COOC2H5`, or null when
 * the molecule is too large for one or has a ring other than benzene's.
 */
export function formatCondensedFormula(
  graph: MolecularGraph,
  lewisStructure: LewisStructure
): string | null {
  const groups = graph.elements.length <= MAX_ATOM_COUNT && buildSkeleton(graph, lewisStructure);
  if (!groups) {
    return null;
  }
  const [best] = groups.flatMap(formatFromRoot).sort(compareFormulas);
  const formula = abbreviateChains(best);
  return formula.length <= MAX_LENGTH ? formula : null;
}

/** A formula starts at the end of a chain, or with equal alkyl or phenyl groups as in (CH₃)₃COH. */
function formatFromRoot(root: SkeletonGroup): string[] {
  const branches = listBranches(root, null);
  if (branches.length <= 1) {
    return [root.leadingText + branches.join('')];
  }
  const alkyl = branches.find(branch => /^((CH2)*CH3|C6H5)$/.test(branch));
  const others = branches.filter(branch => branch !== alkyl);
  const alkylCount = branches.length - others.length;
  return alkylCount > 1 ? [`(${alkyl})${alkylCount}${root.text}${joinBranches(others)}`] : [];
}

/** Returns the formula of each branch that leads away from `parent`, the main chain last. */
function listBranches(group: SkeletonGroup, parent: SkeletonGroup | null): string[] {
  const countCarbons = (branch: string) => countMatches(branch, /C(?!l)/g);
  return group.links
    .filter(link => link.group !== parent)
    .map(
      link =>
        (link.isCarbonDoubleBond ? '=' : '') +
        link.group.text +
        joinBranches(listBranches(link.group, group))
    )
    .sort((a, b) => countCarbons(a) - countCarbons(b) || a.length - b.length || (a < b ? -1 : 1));
}

function joinBranches(branches: readonly string[]): string {
  return [...new Set(branches)]
    .map((branch, index, distinctBranches) => {
      const count = branches.filter(other => other === branch).length;
      if (count > 1) {
        return `(${branch})${count}`;
      }
      return index === distinctBranches.length - 1 ? branch : `(${branch})`;
    })
    .join('');
}

/** The best formula has the least in brackets, and writes esters and amides as COO and CONH. */
function compareFormulas(first: string, second: string): number {
  const criteria = [
    (formula: string) => formula.match(/\([^)]*\)/g)?.join('').length ?? 0,
    (formula: string) => countMatches(formula, /(O|NH)CH?O/g),
    (formula: string) => PREFERRED_STARTS.findIndex(start => start.test(formula)),
    (formula: string) => formula.length,
  ];
  const differences = criteria.map(measure => measure(first) - measure(second));
  return differences.find(difference => difference !== 0) ?? (first < second ? -1 : 1);
}

/** Writes an alkane, alkyl, azo or azide chain by its atom counts, and a leading acid as HOOC. */
function abbreviateChains(formula: string): string {
  return formula
    .replace(/^CH3(CH2)+(CH3)?|(CH2)+CH3/g, chain => {
      const carbonCount = countMatches(chain, /C/g);
      return `C${carbonCount}H${2 * carbonCount + countMatches(chain, /3/g)}`;
    })
    .replace(/(CH2){3,}/g, chain => `(CH2)${countMatches(chain, /C/g)}`)
    .replace(/N{2,}(?=C|$)/g, chain => `N${chain.length}`)
    .replace(/^HOCO(?=[C(])/, 'HOOC');
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}
