import { defineExamples } from './defineExamples';

export const BIOCHEMISTRY_EXAMPLES = defineExamples('Biochemistry', [
  {
    id: 'dna-base-pair',
    title: 'DNA base pair',
    description: 'Three hydrogen bonds hold G to C.',
    note: 'Watch three hydrogen bonds flex. Then unzip them at 1500 K.',
    keywords: 'guanine cytosine Watson Crick nucleic gene',
    gradient: 'blue',
    suggestedTemperature: 300,
  },
  {
    id: 'zwitterion',
    title: 'Zwitterion',
    description: 'In water, glycine is both + and −.',
    note: 'Watch water cling to NH₃⁺ and COO⁻. Then add hydroxide.',
    keywords: 'glycine amino acid protein',
    gradient: 'green',
    suggestedTemperature: 300,
  },
  {
    id: 'cysteine',
    title: 'Cysteine',
    description: 'A floppy amino acid from hair.',
    note: 'Watch its single bonds turn. Then reload it and try 30 K.',
    keywords: 'protein thiol sulphur',
    gradient: 'purple',
    suggestedTemperature: 500,
  },
  {
    id: 'caffeine',
    title: 'Caffeine',
    description: 'Flat rings, spinning methyl groups.',
    note: 'Watch the CH₃ groups spin. Then reload it and try 10 K.',
    keywords: 'coffee tea',
    gradient: 'orange',
    suggestedTemperature: 500,
  },
]);
