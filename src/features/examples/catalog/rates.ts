import { defineExamples } from './defineExamples';

export const RATE_EXAMPLES = defineExamples('Rates and equilibrium', [
  {
    id: 'nitrogen-dioxide',
    title: 'Dynamic equilibrium',
    description: 'N₂O₄ splits while NO₂ pairs up.',
    note: 'Watch N₂O₄ split and form again. Then heat it, or widen the box.',
    keywords: 'nitrogen dioxide dinitrogen tetroxide reversible Le Chatelier',
    gradient: 'orange',
    suggestedTemperature: 1200,
    boxLength: 6,
    suggestedSpeed: 'fast',
  },
  {
    id: 'peroxide-splitting',
    title: 'Peroxide breaks down',
    description: 'Heat makes water and oxygen.',
    note: 'Watch the O–O bonds snap. Then reload it and try 300 K.',
    keywords: 'hydroxyl radical homolysis decomposition',
    products: 'H₂O water O₂ oxygen',
    gradient: 'green',
    suggestedTemperature: 3000,
    boxLength: 9,
    suggestedSpeed: 'fast',
  },
]);
