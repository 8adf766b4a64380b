import { defineExamples } from './defineExamples';

export const REDOX_EXAMPLES = defineExamples('Redox', [
  {
    id: 'water-formation',
    title: 'Water from H₂ + O₂',
    // With an odd number of electrons, one radical always remains to carry the chain.
    description: 'O and OH radicals spark the fire.',
    note: 'Watch the H₂O count climb. Then reload it at 300 K: the fire dies.',
    keywords: 'burning combustion chain',
    products: 'H₂O water',
    gradient: 'cyan',
    suggestedTemperature: 2500,
    boxLength: 8,
  },
  {
    id: 'methane-burning',
    title: 'Methane burning',
    description: 'Radicals set natural gas alight.',
    note: 'Watch CH₄ turn into water and carbon oxides. Then reload it at 300 K.',
    keywords: 'combustion fire flame oxidation',
    products: 'CO₂ carbon dioxide CO monoxide H₂O water',
    gradient: 'orange',
    suggestedTemperature: 3000,
    boxLength: 7,
  },
  {
    id: 'sodium-chlorine',
    title: 'Sodium meets chlorine',
    description: 'A metal and a gas make salt.',
    note: 'Watch Cl₂ split and the ions cling together. Then add more sodium.',
    keywords: 'ionic redox halogen',
    products: 'NaCl sodium chloride',
    gradient: 'cyan',
    suggestedTemperature: 1000,
    boxLength: 9,
  },
]);
