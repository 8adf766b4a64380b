import type { Entry } from './content';

const KJ_PER_KCAL = 4.184;

/** The contents of assets/model/accuracy.json, which `npm run accuracy` writes. */
export interface ModelAccuracy {
  reactionErrorKcalPerMol: number;
  forceErrorEvPerAngstrom: number;
  bondLengthErrorAngstrom: number;
  dftLabelCount: number;
}

export function listErrors(accuracy: ModelAccuracy): Entry[] {
  const reactionErrorKjPerMol = accuracy.reactionErrorKcalPerMol * KJ_PER_KCAL;
  return [
    {
      title: 'Reaction energies',
      description: `That is ${accuracy.reactionErrorKcalPerMol.toFixed(1)} kcal/mol, barriers included. Breaking a C–H bond takes about 410 kJ/mol.`,
      detail: `${reactionErrorKjPerMol.toFixed(0)} kJ/mol`,
    },
    {
      title: 'Bond lengths',
      description: 'Most bonds are 1 to 2 Å long.',
      detail: `${accuracy.bondLengthErrorAngstrom.toFixed(3)} Å`,
    },
    {
      title: 'Forces',
      description: 'Atoms in a hot molecule feel a few eV/Å.',
      detail: `${accuracy.forceErrorEvPerAngstrom.toFixed(2)} eV/Å`,
    },
  ];
}

export function summarizeAccuracy({ dftLabelCount }: ModelAccuracy): string {
  return `We ran ${dftLabelCount.toLocaleString('en')} DFT calculations of our own to train and test it. These are its average errors against reference values.`;
}
