import { groupBySpecies } from '@/src/chemistry/species';
import { extractSubsystem, type PerceivedStructure } from '@/src/chemistry/subsystem';
import { perceiveTopology } from '@/src/chemistry/topology';
import type { PickedMolecule } from '@/src/features/library/pickedMolecule';
import { formatMolarEnergy, getMoleculeName } from '@/src/features/molecule/labels';
import type { ReactionEnthalpy } from '@/src/simulation/experiments/vibrations/reactionEnthalpy';

export const SIDE_NAMES = ['reactants', 'products'] as const;
export type SideName = (typeof SIDE_NAMES)[number];

export const SIDE_LABELS = {
  reactants: { heading: 'Reactants', addition: 'Add a reactant' },
  products: { heading: 'Products', addition: 'Add a product' },
};

export const MAX_SUBSTANCES_PER_SIDE = 4;

/** One species of an equation. */
export interface Substance extends PickedMolecule, PerceivedStructure {
  /** The same for a species from the library and from the Workspace. */
  key: string;
}

export type EquationSides = Record<SideName, readonly Substance[]>;

export function createSubstance(molecule: PickedMolecule): Substance {
  const topology = perceiveTopology(molecule.structure, molecule.charge);
  return { ...molecule, topology, key: topology.molecules.map(({ key }) => key).join() };
}

export function listSubstances(workspace: PerceivedStructure): Substance[] {
  return groupBySpecies(workspace.topology.molecules).map(([molecule]) => ({
    ...extractSubsystem(workspace, molecule.atomIndices),
    key: molecule.key,
    name: getMoleculeName(molecule),
    formula: molecule.label,
  }));
}

/** A substance occurs once in an equation, so adding it again moves it. */
export function addSubstance(
  sides: EquationSides,
  sideName: SideName,
  substance: Substance
): EquationSides {
  const others = removeSubstance(sides, substance);
  return { ...others, [sideName]: [...others[sideName], substance] };
}

export function removeSubstance(sides: EquationSides, { key }: Substance): EquationSides {
  return {
    reactants: sides.reactants.filter(substance => substance.key !== key),
    products: sides.products.filter(substance => substance.key !== key),
  };
}

/** Returns the formula, or the name when an isomer in `sides` has the same formula. */
export function labelSubstance(substance: Substance, sides: EquationSides): string {
  const isAmbiguous = [...sides.reactants, ...sides.products].some(
    other => other.key !== substance.key && other.formula === substance.formula
  );
  return isAmbiguous ? substance.name : substance.formula;
}

/** Returns the texts of the reactants and the products. No line breaks after a coefficient. */
export function formatBalancedSides(sides: EquationSides, result: ReactionEnthalpy): string[] {
  return SIDE_NAMES.map(sideName => {
    const terms = sides[sideName].map((substance, index) => {
      const { coefficient } = result[sideName][index];
      return (coefficient === 1 ? '' : `${coefficient}\u00A0`) + labelSubstance(substance, sides);
    });
    return terms.join(' + ');
  });
}

/** Returns ΔH per mole of the one reactant beside O₂, or null if that is the equation's own ΔH. */
export function formatEnthalpyPerFuel(
  sides: EquationSides,
  result: ReactionEnthalpy
): string | null {
  const fuels = sides.reactants.filter(substance => substance.formula !== 'O₂');
  if (sides.reactants.length !== 2 || fuels.length !== 1) {
    return null;
  }
  const { coefficient } = result.reactants[sides.reactants.indexOf(fuels[0])];
  const enthalpyText = formatMolarEnergy(result.enthalpyKjPerMol / coefficient, true);
  return coefficient === 1 ? null : `${enthalpyText} of ${labelSubstance(fuels[0], sides)}`;
}
