import { defineExamples } from './defineExamples';

export const RATE_EXAMPLES = defineExamples('Rates and equilibrium', [
  {
    id: 'nitrogen-dioxide',
    title: 'Dynamic equilibrium',
    description: 'N₂O₄ splits while NO₂ pairs up.',
    note: 'Watch N₂O₄ split and form again. Then heat it, or make the box larger.',
    keywords: 'nitrogen dioxide dinitrogen tetroxide reversible Le Chatelier',
    gradient: 'orange',
    suggestedTemperature: 1000,
    boxLength: 7,
    suggestedSpeed: 'fast',
  },
  {
    id: 'peroxide-splitting',
    title: 'Peroxide breaks down',
    description: 'Heat makes water and oxygen.',
    note: 'Watch O–O bonds snap, then H₂O and O₂ appear. Then reload it at 300 K.',
    keywords: 'hydroxyl radical homolysis decomposition',
    products: 'H₂O water O₂ oxygen',
    gradient: 'green',
    suggestedTemperature: 3000,
    boxLength: 9,
    suggestedSpeed: 'fast',
  },
]);
