import { defineExamples } from './defineExamples';

export const BONDING_EXAMPLES = defineExamples('Bonding', [
  {
    id: 'weak-bonds',
    title: 'Weak and strong bonds',
    description: 'Heat splits I₂ while N₂ holds.',
    note: 'Watch I atoms appear while N₂ stays whole. Then reload it at 1000 K.',
    keywords: 'dissociation triple halogen',
    gradient: 'cyan',
    suggestedTemperature: 3000,
    boxLength: 10,
    suggestedSpeed: 'fast',
  },
  {
    id: 'salt-in-water',
    title: 'Salt in a water drop',
    description: 'O faces Na⁺, and H faces Cl⁻.',
    note: 'See which end of a water faces each ion. Then heat it to 2000 K.',
    keywords: 'NaCl chloride solution dissolved hydration',
    gradient: 'cyan',
    suggestedTemperature: 300,
  },
  {
    id: 'lithium-hydration',
    title: 'Thirsty lithium',
    description: 'Li⁺ wraps itself in water.',
    note: 'Watch the O ends close in on Li⁺. Then heat it to 3000 K.',
    keywords: 'hydration shell solvation',
    gradient: 'orange',
    boxLength: 8,
    suggestedTemperature: 300,
    charge: 1,
  },
  {
    id: 'benzene',
    title: 'Benzene',
    description: 'Six equal bonds in a flat ring.',
    note: 'Measure any two C–C bonds: on average they match. Then compare cyclohexane.',
    keywords: 'aromatic resonance',
    gradient: 'green',
    suggestedTemperature: 300,
  },
]);
