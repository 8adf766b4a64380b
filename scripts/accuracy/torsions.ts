import type { ChargedStructure } from '@/src/chemistry/structure';
import type { Potential } from '@/src/potential/potential';
import type { Constraint } from '@/src/simulation/constraints';
import { convertEnergy } from '@/src/simulation/energyUnits';

import type { DftLabel } from './dftLabels';
import { computeEnergy, readFragment, relaxFragment } from './fragments';
import { checkErrorLimit, computeMeanAbsolute, type Score } from './score';

/** Its labels come in twos: a held-out molecule, and the same with a methyl group turned by 60°. */
const ROTOR_CONFIG_TYPE = 'test-rotors';
const KJ_PER_MOL_PER_EV = convertEnergy(1, 'kJ/mol');
const FORCE_TOLERANCE = 0.003;
// In kJ/mol.
const MAX_ROTOR_ERROR = 1.5;
const MAX_CONFORMER_ERROR = 3;
/** Relative to anti, by dihedral angle. */
const BUTANE_ENERGIES = { 120: 14, 65: 2.7, 0: 22 };
const TWIST_BOAT_ENERGY = 24;
/** Three consecutive ring dihedrals. */
const CHAIR_ANGLES = [55, -55, 55];
const TWIST_BOAT_ANGLES = [31, -63, 31];

/** Compares methyl rotors with DFT, and butane and cyclohexane with their textbook energies. */
export function scoreTorsions(potential: Potential, labels: readonly DftLabel[]): Score {
  const errors = labels
    .filter(label => label.configType === ROTOR_CONFIG_TYPE)
    .map(label => {
      const energy = computeEnergy(potential, { structure: label, charge: label.charge });
      return KJ_PER_MOL_PER_EV * (energy - label.energy);
    });
  const barrierErrors = errors.flatMap((error, index) =>
    index % 2 === 1 ? error - errors[index - 1] : []
  );

  const butane = twistChain(potential, readFragment('CCCC'), [180]);
  const chair = relaxTightly(
    potential,
    twistChain(potential, readFragment('C1CCCCC1'), CHAIR_ANGLES)
  );
  const twistBoat = relaxTightly(potential, twistChain(potential, chair, TWIST_BOAT_ANGLES));
  const checkConformer = (
    name: string,
    conformer: ChargedStructure,
    lowest: ChargedStructure,
    expected: number
  ) => {
    const energy =
      KJ_PER_MOL_PER_EV * (computeEnergy(potential, conformer) - computeEnergy(potential, lowest));
    return checkErrorLimit(
      `Error of ${name} (${energy.toFixed(1)}), kJ/mol`,
      Math.abs(energy - expected),
      MAX_CONFORMER_ERROR
    );
  };
  return {
    results: [
      checkErrorLimit(
        `Error of ${barrierErrors.length} methyl rotors, kJ/mol`,
        computeMeanAbsolute(barrierErrors),
        MAX_ROTOR_ERROR
      ),
      ...Object.entries(BUTANE_ENERGIES).map(([angle, expected]) =>
        checkConformer(
          `butane at ${angle}°`,
          twistChain(potential, butane, [Number(angle)]),
          butane,
          expected
        )
      ),
      checkConformer('the twist-boat', twistBoat, chair, TWIST_BOAT_ENERGY),
    ],
    details: [],
  };
}

/** Holds the consecutive dihedrals of the chain of the first atoms at `angles`, in degrees. */
function twistChain(
  potential: Potential,
  fragment: ChargedStructure,
  angles: number[]
): ChargedStructure {
  const constraints = angles.map((value, start) => ({
    value,
    atomIndices: [start, start + 1, start + 2, start + 3],
  }));
  return relaxTightly(potential, fragment, constraints);
}

function relaxTightly(
  potential: Potential,
  fragment: ChargedStructure,
  constraints?: Constraint[]
): ChargedStructure {
  return relaxFragment(potential, fragment, { constraints, forceTolerance: FORCE_TOLERANCE });
}
