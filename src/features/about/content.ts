/** A row of the About screen. */
export interface Entry {
  title: string;
  description: string;
  /** A short value at the end of the row. */
  detail?: string;
}

export const MODEL_PARAGRAPHS = [
  'A small neural network on this device looks at the neighbours of every atom and predicts its partial charge, the energy and the forces. It learned them from quantum chemistry.',
  'Newton’s laws then move the atoms, half a femtosecond at a time. The model has no list of bonds or reactions: a bond forms or breaks only when the forces make it.',
];

export const TRAINING_PARAGRAPHS = [
  'Public sets of quantum chemistry (DFT) calculations, our own calculations at the ωB97M-D3(BJ) level, and structures model-labelled by AIMNet2 and GFN2-xTB.',
];

export const LIMITS: Entry[] = [
  {
    title: 'Trust trends more than digits',
    description:
      'It knows everyday molecules, ions and salts best. Molecules that have lost or gained a single electron, lumps of metal and charges beyond ±2 are rougher.',
  },
  {
    title: 'A run lasts picoseconds',
    description:
      'A reaction that takes seconds in a flask needs far more heat here, or a push, to happen while you watch.',
  },
  {
    title: 'Lowest electronic state only',
    description: 'There is no light, no excited state and no choice of spin.',
  },
  {
    title: 'Atoms move like tiny balls',
    description:
      'They do not tunnel, and at 0 K they stand still. There is no solvent or air unless you add it.',
  },
];

export const UNITS: Entry[] = [
  { title: 'Length', description: 'An ångström is 10⁻¹⁰ m, about one O–H bond.', detail: 'Å' },
  { title: 'Time', description: 'A picosecond is 10⁻¹² s, or 2000 steps.', detail: 'ps' },
  {
    title: 'Energy',
    description:
      'An electronvolt is 96.5 kJ/mol. E is potential plus kinetic energy. Separate neutral atoms at rest have 0 eV.',
    detail: 'eV',
  },
  { title: 'Temperature', description: 'In kelvin. A warm room is 300 K.', detail: 'K' },
  { title: 'Force', description: 'Relax stops below 0.05 eV/Å.', detail: 'eV/Å' },
  { title: 'Speed', description: '1 Å/ps is 100 m/s.', detail: 'Å/ps' },
  { title: 'Charge', description: 'One extra electron is −1.', detail: 'e' },
];

export const PRIVACY_PARAGRAPHS = [
  'Bondfire collects no data about you or your device, stores nothing remotely and shares nothing. It has no account, ads, analytics or tracking.',
  'Your structures stay on this device unless you share them yourself. The app goes online only to stream a tutorial video that you open.',
];
