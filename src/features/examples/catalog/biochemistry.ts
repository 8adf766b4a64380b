import { defineExamples } from './defineExamples';

export const BIOCHEMISTRY_EXAMPLES = defineExamples('Biochemistry', [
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
