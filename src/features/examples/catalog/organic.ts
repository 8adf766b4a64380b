import { defineExamples } from './defineExamples';

export const ORGANIC_EXAMPLES = defineExamples('Organic', [
  {
    id: 'diels-alder',
    title: 'Diels-Alder reaction',
    description: 'Guide two bonds to close a ring.',
    note: 'Too slow to happen by itself. Try Step by step in Examples, or heat it and see what breaks.',
    keywords: 'butadiene ethene ethylene cycloaddition',
    products: 'C₆H₁₀ cyclohexene',
    gradient: 'purple',
    suggestedTemperature: 300,
    boxLength: 9,
  },
  {
    id: 'lactide-formation',
    title: 'Lactide from lactic acid',
    description: 'Guide two acids into one ring.',
    note: 'Too slow to happen by itself. Try Step by step in Examples, or heat it and see what breaks.',
    keywords: 'esterification condensation plastic PLA',
    products: 'C₆H₈O₄ lactide H₂O water',
    gradient: 'green',
    suggestedTemperature: 300,
    boxLength: 12,
  },
  {
    id: 'sn2',
    title: 'SN2 substitution',
    description: 'Guide chloride in and bromide out.',
    note: 'Too slow to happen by itself. Try Step by step in Examples, or heat it and see what breaks.',
    keywords: 'nucleophilic Walden inversion bromomethane methyl halide',
    products: 'CH₃Cl chloromethane',
    gradient: 'blue',
    suggestedTemperature: 300,
    charge: -1,
    boxLength: 9,
  },
]);
