import { formatHillFormula } from '../formula';
import { computeAtomInvariants, formatConstitutionKey } from './canonicalKey';
import { formatLabel } from './label';
import { LewisSolver } from './LewisSolver';
import { findStereoUnits, formatStereoKey, measureStereoSign, type StereoUnit } from './stereo';
import type { MolecularGraph, Molecule } from './types';

/** A molecule in the atom indices of its graph, whose key lacks the stereochemistry. */
interface MoleculeTemplate {
  molecule: Omit<Molecule, 'atomIndices'>;
  stereoUnits: StereoUnit[];
  hasCisTransPrefix: boolean;
}

/** What follows from one graph. All molecules with that graph share the work. */
export class Constitution {
  readonly formula: string;
  readonly solver: LewisSolver;
  private readonly templatesByCharge = new Map<number, MoleculeTemplate>();

  constructor(readonly graph: MolecularGraph) {
    this.formula = formatHillFormula(graph.elements);
    this.solver = new LewisSolver(graph);
  }

  /** `atomIndices` is ascending, and maps the graph's atoms to those of `positions`. */
  createMolecule(atomIndices: number[], charge: number, positions: Float64Array): Molecule {
    const template = this.templatesByCharge.get(charge) ?? this.createTemplate(charge);
    this.templatesByCharge.set(charge, template);
    const { molecule, stereoUnits, hasCisTransPrefix } = template;
    const signs = stereoUnits.map(unit => measureStereoSign(unit, atomIndices, positions));
    const prefix = signs[0] > 0 ? 'cis-' : 'trans-';
    return {
      ...molecule,
      key: molecule.key + formatStereoKey(stereoUnits, signs),
      label: hasCisTransPrefix ? prefix + molecule.label : molecule.label,
      atomIndices,
      bonds: molecule.bonds.map(({ atoms, order, isDelocalized }) => ({
        atoms: [atomIndices[atoms[0]], atomIndices[atoms[1]]],
        order,
        isDelocalized,
      })),
    };
  }

  private createTemplate(charge: number): MoleculeTemplate {
    const { graph, formula, solver } = this;
    const lewisStructure = solver.createStructure(charge);
    const invariants = computeAtomInvariants(graph);
    const stereoUnits = findStereoUnits(graph, lewisStructure.bonds, invariants);
    const label = formatLabel(graph, lewisStructure);
    return {
      molecule: {
        ...lewisStructure,
        bonds: [...lewisStructure.bonds].sort(
          (a, b) => a.atoms[0] - b.atoms[0] || a.atoms[1] - b.atoms[1]
        ),
        key: `${formula}/${charge}/${formatConstitutionKey(invariants)}`,
        formula,
        label,
        charge,
        hasLewisStructure: solver.getPenalty(charge) !== null,
      },
      stereoUnits,
      hasCisTransPrefix: stereoUnits.length === 1 && /CH[A-Za-z]{0,2}=CH(?!₂)/.test(label),
    };
  }
}
