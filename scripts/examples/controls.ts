import type { ElementSymbol } from '@/src/chemistry/elements';
import { sumValues } from '@/src/chemistry/sum';
import { extractStructure } from '@/src/chemistry/system';
import { perceiveTopology } from '@/src/chemistry/topology';

import { createMixture } from '../gases/mixture';
import type { Control } from './claim';

export function createTemperatureControl(targetTemperature: number): Control {
  return {
    description: `${targetTemperature} K`,
    modifyPlan: plan => ({ ...plan, targetTemperature }),
  };
}

/** Removes every molecule that the chips label `label`, and its charge. */
export function createRemovalControl(label: string): Control {
  return {
    description: `No ${label}`,
    modifyPlan(plan) {
      const { molecules } = perceiveTopology(extractStructure(plan.atoms), plan.charge);
      const removed = molecules.filter(molecule => molecule.label === label);
      if (removed.length === 0) {
        throw new RangeError(`label must be that of a molecule of the example, got ${label}`);
      }
      const removedIndices = removed.flatMap(molecule => molecule.atomIndices);
      return {
        ...plan,
        atoms: plan.atoms.filter((_, atomIndex) => !removedIndices.includes(atomIndex)),
        charge: plan.charge - sumValues(removed.map(molecule => molecule.charge)),
      };
    },
  };
}

export function createElementControl(original: ElementSymbol, replacement: ElementSymbol): Control {
  return {
    description: `${replacement} for ${original}`,
    modifyPlan: plan => ({
      ...plan,
      atoms: plan.atoms.map(atom =>
        atom.element === original ? { ...atom, element: replacement } : atom
      ),
    }),
  };
}

/** Replaces the atoms with `repeatCount` copies of the neutral library molecules `names`. */
export function createMixtureControl(names: readonly string[], repeatCount = 1): Control {
  return {
    description: `Only ${[...new Set(names)].join(', ')}`,
    modifyPlan: plan => ({
      ...plan,
      atoms: createMixture(names, repeatCount, plan).atoms,
      charge: 0,
    }),
  };
}
