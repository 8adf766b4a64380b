import { defineExamples } from './defineExamples';

export const REDOX_EXAMPLES = defineExamples('Redox', [
  {
    id: 'water-formation',
    title: 'Water from H₂ + O₂',
    // With an odd number of electrons, one radical always remains to carry the chain.
    description: 'A few radicals light the fire.',
    note: 'Watch the H₂O count climb. Then reload it and try 300 K.',
    keywords: 'burning combustion chain',
    products: 'H₂O water',
    gradient: 'cyan',
    suggestedTemperature: 3000,
    // In a larger box, the last radical waits as HO₂ for tens of picoseconds.
    boxLength: 6,
    suggestedSpeed: 'fast',
  },
  {
    id: 'methane-burning',
    title: 'Methane burning',
    description: 'Radicals set natural gas alight.',
    note: 'Watch O join carbon as water forms. Then reload it at 300 K.',
    keywords: 'combustion fire flame oxidation',
    products: 'CO₂ carbon dioxide CO monoxide H₂O water',
    gradient: 'orange',
    suggestedTemperature: 3000,
    boxLength: 6,
    suggestedSpeed: 'fast',
  },
  {
    id: 'sodium-chlorine',
    title: 'Sodium meets chlorine',
    description: 'A metal and a gas make salt.',
    note: 'Watch Cl₂ split into ions. Then try N₂ in its place.',
    keywords: 'ionic redox halogen',
    products: 'NaCl sodium chloride',
    gradient: 'cyan',
    suggestedTemperature: 1000,
    boxLength: 9,
  },
  {
    id: 'sodium-in-water',
    title: 'Sodium in water',
    description: 'Out come H₂ and hydroxide.',
    note: 'Watch for H₂ and NaOH. Heat only saves time: try less of it.',
    keywords: 'alkali metal group 1 reactivity',
    products: 'H₂ hydrogen NaOH sodium hydroxide',
    gradient: 'purple',
    suggestedTemperature: 2000,
    boxLength: 6,
    suggestedSpeed: 'fast',
  },
]);
