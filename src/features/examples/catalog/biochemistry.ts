import { defineExamples } from './defineExamples';

export const BIOCHEMISTRY_EXAMPLES = defineExamples('Biochemistry', [
  {
    id: 'dna-base-pair',
    title: 'DNA base pair',
    description: 'Three hydrogen bonds hold G to C.',
    note: 'Watch the three hydrogen bonds flex. Then heat it to 1500 K to unzip it.',
    keywords: 'guanine cytosine Watson Crick nucleic gene',
    gradient: 'blue',
    suggestedTemperature: 300,
  },
  {
    id: 'zwitterion',
    title: 'Zwitterion',
    description: 'In water, glycine is both + and −.',
    note: 'Watch water cling to NH₃⁺ and COO⁻. Then add hydronium or hydroxide.',
    keywords: 'glycine amino acid protein',
    gradient: 'green',
    suggestedTemperature: 300,
  },
  {
    id: 'cysteine',
    title: 'Cysteine',
    description: 'A floppy amino acid from hair.',
    note: 'Watch its groups turn about single bonds. Then reload it at 30 K.',
    keywords: 'protein thiol sulphur',
    gradient: 'purple',
    suggestedTemperature: 500,
  },
  {
    id: 'caffeine',
    title: 'Caffeine',
    description: 'Flat rings, spinning methyl groups.',
    note: 'Watch the CH₃ groups spin while the rings stay flat. Then reload it at 10 K.',
    keywords: 'coffee tea',
    gradient: 'orange',
    suggestedTemperature: 500,
  },
]);
