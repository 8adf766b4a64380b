import { defineExamples } from './defineExamples';

export const RADICAL_EXAMPLES = defineExamples('Radicals', [
  {
    id: 'hydrogen-chloride',
    title: 'HCl from H₂ + Cl₂',
    description: 'Cl radicals start a chain reaction.',
    note: 'Watch 3 Cl atoms make many HCl. Then reload and delete them.',
    keywords: 'hydrochloric acid halogen',
    products: 'HCl hydrogen chloride',
    gradient: 'blue',
    suggestedTemperature: 2500,
    boxLength: 6.5,
  },
  {
    id: 'fluorine-attack',
    title: 'Fierce fluorine',
    description: 'F atoms pull H off cold methane.',
    note: 'Watch HF form with no heating. Then try I atoms in place of F.',
    keywords: 'abstraction radical halogen',
    products: 'HF hydrogen fluoride',
    gradient: 'purple',
    suggestedTemperature: 300,
    boxLength: 7,
  },
  {
    id: 'radical-pairing',
    title: 'Radicals pair up',
    description: 'Two methyl radicals make ethane.',
    note: 'Watch two odd electrons bond. Then reload it and Add H first.',
    keywords: 'recombination termination',
    products: 'C₂H₆ ethane',
    gradient: 'orange',
    suggestedTemperature: 300,
    boxLength: 6,
  },
]);
