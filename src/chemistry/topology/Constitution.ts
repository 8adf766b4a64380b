import { formatHillFormula } from '../formula';
import {
  computeAtomInvariants,
  findStereoUnits,
  formatConstitutionKey,
  formatStereoKey,
  type StereoUnit,
} from './canonicalKey';
import { formatLabel } from './label';
import { LewisSolver } from './LewisSolver';
import type { MolecularGraph, Molecule } from './types';

/** A molecule in the atom indices of its graph, whose key lacks the stereochemistry. */
interface MoleculeTemplate {
  molecule: Omit<Molecule, 'atomIndices'>;
  stereoUnits: StereoUnit[];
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
    const { molecule, stereoUnits } = template;
    return {
      ...molecule,
      key: molecule.key + formatStereoKey(stereoUnits, atomIndices, positions),
      atomIndices,
      bonds: molecule.bonds.map(bond => ({
        ...bond,
        atoms: [atomIndices[bond.atoms[0]], atomIndices[bond.atoms[1]]],
      })),
    };
  }

  private createTemplate(charge: number): MoleculeTemplate {
    const { graph, formula, solver } = this;
    const lewisStructure = solver.createStructure(charge);
    const invariants = computeAtomInvariants(graph);
    return {
      molecule: {
        ...lewisStructure,
        bonds: [...lewisStructure.bonds].sort(
          (a, b) => a.atoms[0] - b.atoms[0] || a.atoms[1] - b.atoms[1]
        ),
        key: `${formula}/${charge}/${formatConstitutionKey(invariants)}`,
        formula,
        label: formatLabel(graph, lewisStructure),
        charge,
        hasLewisStructure: solver.getPenalty(charge) !== null,
      },
      stereoUnits: findStereoUnits(graph, lewisStructure.bonds, invariants),
    };
  }
}
