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

/** The search was developed on these. */
// prettier-ignore
export const TUNING_STEPS = [
  defineStep('Markovnikov addition', 'Propene + Hydrogen chloride', 'a0-b0H a1-b0', 'b0-b0H'),
  defineStep('Diels–Alder', 'Buta-1,3-diene + Ethene', 'a0-b0 a3-b1', ''),
  defineStep('Hydration of CO₂', 'Carbon dioxide + Water', 'a1-b0 a0-b0H', 'b0-b0H'),
  defineStep('Radical addition', 'Ethene + Methyl radical', 'a0-b0', ''),
  defineStep('Radical pairing', 'Methyl radical + Methyl radical', 'a0-b0', ''),
  defineStep('Dehydration of ethanol', 'Ethanol', 'a0H-a2', 'a0-a0H a1-a2'),
  defineStep('E2 elimination', '2-Bromopropane + Hydroxide', 'a0H-b0', 'a0-a0H a1-a3'),
  defineStep('Chloride exchange', 'Chloromethane + Chloride', 'a0-b0', 'a0-a1'),
  defineStep('SN2 with hydroxide', 'Bromoethane + Hydroxide', 'a1-b0', 'a1-a2'),
  defineStep('Esterification', 'Acetic acid + Methanol', 'a1-b1 a3-b1H', 'a1-a3 b1-b1H'),
  defineStep('Keto–enol shift', 'Ethanal', 'a0H-a2', 'a0-a0H'),
  defineStep('Keto–enol shift through water', 'Ethanal + Water', 'a0H-b0 b0H-a2', 'a0-a0H b0-b0H'),
  defineStep('HCN to HNC', 'Hydrogen cyanide', 'a0H-a1', 'a0-a0H'),
  defineStep('Ring opening of cyclobutene', 'Cyclobutene', '', 'a2-a3'),
  defineStep('Abstraction by OH', 'Methane + Hydroxyl radical', 'a0H-b0', 'a0-a0H'),
];
