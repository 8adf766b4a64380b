import { defineExamples } from './defineExamples';

export const STATE_EXAMPLES = defineExamples('States of matter', [
  {
    id: 'evaporating-drop',
    title: 'Evaporating drop',
    description: 'Whole molecules boil away.',
    note: 'Watch molecules leave with their bonds whole. Then reload it at 200 K.',
    keywords: 'water evaporation boiling steam liquid gas',
    gradient: 'orange',
    suggestedTemperature: 1000,
  },
  {
    id: 'melting-salt',
    title: 'Melting salt',
    description: 'Hot ions leave their places.',
    note: 'Watch the rows of ions dissolve into a drop. Then reload it at 300 K.',
    keywords: 'NaCl chloride crystal lattice solid liquid',
    gradient: 'blue',
    suggestedTemperature: 2000,
    suggestedSpeed: 'fast',
  },
  {
    id: 'water-drop',
    title: 'Water drop',
    description: '98 molecules cling together.',
    note: 'Watch hydrogen bonds hold the drop together. Then heat it to 1500 K.',
    keywords: 'liquid bond large',
    gradient: 'blue',
    suggestedTemperature: 300,
  },
]);
