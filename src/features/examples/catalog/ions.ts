import { defineExamples } from './defineExamples';

export const ION_EXAMPLES = defineExamples('Ions', [
  {
    id: 'proton-hopping',
    title: 'Proton hopping',
    description: 'H⁺ jumps from water to water.',
    keywords: 'hydronium Grotthuss acid',
    gradient: 'blue',
    suggestedTemperature: 600,
    charge: 1,
  },
  {
    id: 'salt-in-water',
    title: 'Salt in a water drop',
    description: 'Water turns O to Na⁺ and H to Cl⁻.',
    keywords: 'NaCl chloride solution dissolved hydration',
    gradient: 'cyan',
    suggestedTemperature: 300,
  },
  {
    id: 'neutralisation',
    title: 'Acid meets base',
    description: 'H₃O⁺ and OH⁻ turn into water.',
    keywords: 'neutralisation neutralization hydronium hydroxide proton',
    gradient: 'purple',
    suggestedTemperature: 300,
  },
  {
    id: 'ammonium',
    title: 'Making ammonium',
    description: 'Ammonia takes H⁺ from an acid.',
    keywords: 'NH₄ hydronium base proton',
    gradient: 'green',
    boxLength: 6,
    suggestedTemperature: 300,
    charge: 1,
  },
  {
    id: 'lithium-hydration',
    title: 'Thirsty lithium',
    description: 'Li⁺ pulls four waters close.',
    keywords: 'hydration shell solvation',
    gradient: 'orange',
    boxLength: 8,
    suggestedTemperature: 300,
    charge: 1,
  },
]);
