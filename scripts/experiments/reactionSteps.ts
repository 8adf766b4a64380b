import type { ReactionStep } from './stepInput';

export function defineStep(
  name: string,
  reactants: string,
  form: string,
  broken: string
): ReactionStep {
  return {
    name,
    reactants: reactants.split(' + '),
    form: form || undefined,
    break: broken || undefined,
  };
}

const MARKOVNIKOV = defineStep(
  'Markovnikov addition',
  'Propene + Hydrogen chloride',
  'a0-b0H a1-b0',
  'b0-b0H'
);
const ANTI_MARKOVNIKOV = defineStep(
  'Anti-Markovnikov addition',
  'Propene + Hydrogen chloride',
  'a1-b0H a0-b0',
  'b0-b0H'
);
const KETO_ENOL = defineStep('Keto–enol shift', 'Ethanal', 'a0H-a2', 'a0-a0H');
const KETO_ENOL_WITH_WATER = defineStep(
  'Keto–enol shift through water',
  'Ethanal + Water',
  'a0H-b0 b0H-a2',
  'a0-a0H b0-b0H'
);

export const BARRIER_COMPARISONS = [
  { name: 'HCl + propene favours Markovnikov by', higher: ANTI_MARKOVNIKOV, lower: MARKOVNIKOV },
  {
    name: 'One water lowers the keto–enol barrier by',
    higher: KETO_ENOL,
    lower: KETO_ENOL_WITH_WATER,
  },
];

/** The search was developed on these. */
// prettier-ignore
export const TUNING_STEPS = [
  MARKOVNIKOV,
  defineStep('Diels–Alder', 'Buta-1,3-diene + Ethene', 'a0-b0 a3-b1', ''),
  defineStep('Hydration of CO₂', 'Carbon dioxide + Water', 'a1-b0 a0-b0H', 'b0-b0H'),
  defineStep('Radical addition', 'Ethene + Methyl radical', 'a0-b0', ''),
  defineStep('Radical pairing', 'Methyl radical + Methyl radical', 'a0-b0', ''),
  defineStep('Dehydration of ethanol', 'Ethanol', 'a0H-a2', 'a0-a0H a1-a2'),
  defineStep('E2 elimination', '2-Bromopropane + Hydroxide', 'a0H-b0', 'a0-a0H a1-a3'),
  defineStep('Chloride exchange', 'Chloromethane + Chloride', 'a0-b0', 'a0-a1'),
  defineStep('SN2 with hydroxide', 'Bromoethane + Hydroxide', 'a1-b0', 'a1-a2'),
  defineStep('Esterification', 'Acetic acid + Methanol', 'a1-b1 a3-b1H', 'a1-a3 b1-b1H'),
  KETO_ENOL,
  KETO_ENOL_WITH_WATER,
  defineStep('HCN to HNC', 'Hydrogen cyanide', 'a0H-a1', 'a0-a0H'),
  defineStep('Ring opening of cyclobutene', 'Cyclobutene', '', 'a2-a3'),
  defineStep('Abstraction by OH', 'Methane + Hydroxyl radical', 'a0H-b0', 'a0-a0H'),
  defineStep('Hydroboration', 'Propene + Borane', 'a0-b0 a1-b0H', 'b0-b0H'),
  defineStep('Ozone addition', 'Ethene + Ozone', 'a0-b0 a1-b2', ''),
  defineStep('Cyanohydrin formation', 'Ethanal + Hydrogen cyanide', 'a1-b0 a2-b0H', 'b0-b0H'),
  defineStep('Diels–Alder with ethyne', 'Cyclopentadiene + Ethyne', 'a1-b0 a3-b1', ''),
  defineStep('Hydration of SO₃', 'Sulfur trioxide + Water', 'a1-b0 a0-b0H', 'b0-b0H'),
  defineStep('Loss of HCl', '2-Chloro-2-methylpropane', 'a0H-a4', 'a0-a0H a1-a4'),
  defineStep('Decarboxylation', 'Malonic acid', 'a2H-a5', 'a2-a2H a1-a3'),
  defineStep('Retro-Diels–Alder', 'Limonene', '', 'a3-a4 a8-a9'),
  defineStep('SN2 with cyanide', 'Iodomethane + Cyanide', 'a0-b0', 'a0-a1'),
  defineStep('Amide formation', 'Ethanoyl chloride + Ammonia', 'a1-b0 a3-b0H', 'a1-a3 b0-b0H'),
  defineStep('Radical substitution', 'Bromine + Ethyl radical', 'a0-b1', 'a0-a1'),
  defineStep('1,5-hydrogen shift', 'Cyclopentadiene', 'a2H-a1', 'a2-a2H'),
  defineStep('Nitrile to isocyanide', 'Ethanenitrile', 'a0-a2', 'a0-a1'),
  defineStep('Abstraction by Cl', 'Propane + Chlorine atom', 'a1H-b0', 'a1-a1H'),
  defineStep('Abstraction by methyl', 'Ammonia + Methyl radical', 'a0H-b0', 'a0-a0H'),
];

/** These were written once the search was final. Do not tune it on them. */
// prettier-ignore
export const HELD_OUT_STEPS = [
  defineStep('HBr addition to an alkyne', 'Propyne + Hydrogen bromide', 'a0-b0H a1-b0', 'b0-b0H'),
  defineStep('Hydration of an alkene', '2-Methylpropene + Water', 'a0-b0H a1-b0', 'b0-b0H'),
  defineStep('Diels–Alder of furan', 'Furan + Maleic anhydride', 'a2-b2 a4-b3', ''),
  defineStep('Hemiaminal formation', 'Acetone + Methylamine', 'a1-b1 a3-b1H', 'b1-b1H'),
  defineStep('Urea formation', 'Isocyanic acid + Ammonia', 'a1-b0 a0-b0H', 'b0-b0H'),
  defineStep('Hydrogencarbonate formation', 'Carbon dioxide + Hydroxide', 'a1-b0', ''),
  defineStep('Peroxy radical formation', 'Ethyl radical + Oxygen', 'a1-b0', ''),
  defineStep('Capture of a carbocation', 'tert-Butyl cation + Water', 'a1-b0', ''),
  defineStep('E2 with methoxide', '1-Bromopropane + Methoxide', 'a1H-b1', 'a1-a1H a2-a3'),
  defineStep('Loss of HI', 'Iodoethane', 'a0H-a2', 'a0-a0H a1-a2'),
  defineStep('Splitting of carbonic acid', 'Carbonic acid + Water', 'a2H-b0 b0H-a3', 'a2-a2H b0-b0H a1-a3'),
  defineStep('Loss of H₂', 'Cyclopentene', 'a2H-a4H', 'a2-a2H a4-a4H'),
  defineStep('β-scission', 'Isopropyl radical', '', 'a0-a0H'),
  defineStep('Decarbonylation', 'Methanamide', 'a1H-a0', 'a1-a1H a0-a1'),
  defineStep('Walden inversion', '(R)-2-Bromobutane + Iodide', 'a2-b0', 'a2-a4'),
  defineStep('Williamson synthesis', 'Iodoethane + Methoxide', 'a1-b1', 'a1-a2'),
  defineStep('Thiol synthesis', 'Bromomethane + Hydrosulfide', 'a0-b0', 'a0-a1'),
  defineStep('Epoxide opening', 'Epoxyethane + Hydroxide', 'a0-b0', 'a0-a2'),
  defineStep('Aminolysis of an ester', 'Methyl methanoate + Ammonia', 'a2-b0 a1-b0H', 'a1-a2 b0-b0H'),
  defineStep('Ozone depletion', 'Ozone + Chlorine atom', 'a0-b0', 'a0-a1'),
  defineStep('Cyclopropane to propene', 'Cyclopropane', 'a0H-a1', 'a0-a0H a1-a2'),
  defineStep('Ring opening to a triene', 'Cyclohexa-1,3-diene', '', 'a2-a3'),
  defineStep('Amide to imidic acid', 'Methanamide', 'a0H-a2', 'a0-a0H'),
  defineStep('Nitro to nitrite', 'Nitromethane', 'a0-a2', 'a0-a1'),
  defineStep('Methoxy to hydroxymethyl', 'Methoxy radical', 'a0H-a1', 'a0-a0H'),
  defineStep('Benzylic abstraction', 'Toluene + Bromine atom', 'a0H-b0', 'a0-a0H'),
  defineStep('Abstraction from H₂', 'Hydrogen + Hydroxyl radical', 'a0-b0', 'a0-a1'),
  defineStep('Abstraction from silane', 'Silane + Hydrogen atom', 'a0H-b0', 'a0-a0H'),
  defineStep('Abstraction by HO₂', 'Methanal + Hydroperoxyl radical', 'a0H-b1', 'a0-a0H'),
  defineStep('Deprotonation of ethyne', 'Ethyne + Amide ion', 'a0H-b0', 'a0-a0H'),
];
