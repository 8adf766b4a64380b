import { isExchange, type ReactionSides } from './equation';
import { computeMolarMass, listFormulaElements } from './formula';
import { clampToRange } from './limits';
import {
  getMoleculeSignature,
  groupBySharedAtoms,
  replaceMolecules,
  subtractMolecules,
  sumCharges,
  type Molecule,
} from './topology';

export interface Reaction extends ReactionSides {
  /** The step at which the last product formed. */
  step: number;
  /** The step from which the confirmed molecules include the products. */
  confirmationStep: number;
}

export interface ReactionTiming {
  /** A reaction is confirmed once all of its products have existed for at least this long. */
  minLifetimeSteps: number;
  /** In a hot liquid the products may never settle, so a reaction this old is confirmed as it is. */
  maxPendingSteps: number;
}

/** The longest lifetime that a reaction needs, as a multiple of `minLifetimeSteps`: that of I₂. */
export const MAX_LIFETIME_FACTOR = 8;

/**
 * Turns the instantaneous molecules of a trajectory into reactions. It compares them with the last
 * confirmed molecules, so a collision or a vibration that restores those leaves no trace, and the
 * reactions always add up to the species of `molecules`.
 */
export class ReactionDetector {
  /** Their `confirmationStep` is the step at which they are due. */
  private pendingReactions: Reaction[] = [];
  /** The step since which each unconfirmed molecule has existed, by its signature. */
  private formationSteps = new Map<string, number>();
  /** The step since which each confirmed molecule has been missing. */
  private disappearanceSteps = new Map<Molecule, number>();

  constructor(
    private confirmedMolecules: Molecule[],
    private readonly timing: ReactionTiming
  ) {}

  /** The confirmed molecules. The array is replaced only when they change. */
  get molecules(): Molecule[] {
    return this.confirmedMolecules;
  }

  /** Call whenever the instantaneous molecules have changed. */
  observeMolecules(step: number, molecules: readonly Molecule[]): void {
    const getFormationStep = (molecule: Molecule) =>
      this.formationSteps.get(getMoleculeSignature(molecule)) ?? step;
    const getDisappearanceStep = (molecule: Molecule) =>
      this.disappearanceSteps.get(molecule) ?? step;

    const missingMolecules = subtractMolecules(this.confirmedMolecules, molecules);
    const newMolecules = subtractMolecules(molecules, this.confirmedMolecules);
    this.formationSteps = new Map(
      newMolecules.map(molecule => [getMoleculeSignature(molecule), getFormationStep(molecule)])
    );
    this.disappearanceSteps = new Map(
      missingMolecules.map(molecule => [molecule, getDisappearanceStep(molecule)])
    );

    const groups = splitIntoReactions(missingMolecules, newMolecules);
    this.pendingReactions = groups.map(({ reactants, products }) => {
      const startStep = Math.min(...reactants.map(getDisappearanceStep));
      const endStep = Math.max(...products.map(getFormationStep));
      const confirmationStep = Math.min(
        endStep + this.timing.minLifetimeSteps * computeLifetimeFactor({ reactants, products }),
        startStep + this.timing.maxPendingSteps
      );
      return { step: endStep, confirmationStep, reactants, products };
    });
  }

  /** Returns the reactions that are confirmed at `step`, and applies them to `molecules`. */
  confirmReactions(step: number): Reaction[] {
    const isDue = (reaction: Reaction) => reaction.confirmationStep <= step;
    const dueReactions = this.pendingReactions.filter(isDue);
    this.pendingReactions = this.pendingReactions.filter(reaction => !isDue(reaction));
    this.confirmedMolecules = replaceMolecules(
      this.confirmedMolecules,
      dueReactions.flatMap(reaction => reaction.products)
    );
    return dueReactions
      .filter(reaction => !isIonRegrouping(reaction))
      .map(reaction => ({ ...reaction, confirmationStep: step }));
  }
}

/** Returns the smallest parts that exchange no atom. Those that exchange electrons are one part. */
function splitIntoReactions(missing: Molecule[], formed: Molecule[]): ReactionSides[] {
  const parts: ReactionSides[] = [];
  const electronTransfer: ReactionSides = { reactants: [], products: [] };
  for (const [reactants, products] of groupBySharedAtoms(missing, formed)) {
    if (sumCharges(reactants) === sumCharges(products)) {
      parts.push({ reactants, products });
    } else {
      electronTransfer.reactants.push(...reactants);
      electronTransfer.products.push(...products);
    }
  }
  return electronTransfer.reactants.length > 0 ? [...parts, electronTransfer] : parts;
}

/**
 * A molecule that forms from several, splits or rearranges must outlast a rebound of its parts. The
 * time of a rebound grows with the square root of their reduced mass, which is 0.5 u for H + H.
 */
function computeLifetimeFactor({ reactants, products }: ReactionSides): number {
  if (reactants.length > 1 && products.length > 1) {
    return 1;
  }
  const masses = [...reactants, ...products].map(({ formula }) =>
    computeMolarMass(listFormulaElements(formula))
  );
  return clampToRange(Math.sqrt(Math.min(...masses) / 2), { min: 1, max: MAX_LIFETIME_FACTOR });
}

/** Ions of a salt that only change their formula unit have not reacted. */
function isIonRegrouping(sides: ReactionSides): boolean {
  const joinBonds = (molecules: Molecule[]) =>
    molecules
      .flatMap(molecule => molecule.bonds.map(bond => bond.atoms.join('-')))
      .sort()
      .join();
  return isExchange(sides) && joinBonds(sides.reactants) === joinBonds(sides.products);
}
