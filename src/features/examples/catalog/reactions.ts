import { defineExamples } from './defineExamples';

export const REACTION_EXAMPLES = defineExamples('Reactions', [
  {
    id: 'water-formation',
    title: 'Water from H₂ + O₂',
    description: 'Two O radicals spark a chain reaction.',
    keywords: 'burning combustion fire',
    gradient: 'cyan',
    boxLength: 8,
    suggestedTemperature: 2500,
  },
]);
