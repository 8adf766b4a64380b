import { defineExamples } from './defineExamples';

export const RATE_EXAMPLES = defineExamples('Rates of reaction', [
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
