import { z } from 'zod';

import type { NumericRange } from '@/src/chemistry/limits';
import { ENERGY_UNITS } from '@/src/simulation/energyUnits';

import { setupSettingsSchema } from './systemSchema';

export const ATOM_SCALE_RANGE: NumericRange = { min: 0.6, max: 3 };

const INITIAL_RECENT_MOLECULES = [
  'Hydrogen',
  'Oxygen',
  'Nitrogen',
  'Water',
  'Methane',
  'Ammonia',
  'Carbon dioxide',
  'Hydrogen chloride',
  'Ethene',
  'Benzene',
];

/** No field is required, so a record that was stored before the field existed still opens. */
export const preferencesSchema = z.object({
  showBox: z.boolean().default(true),
  showLabels: z.boolean().default(false),
  showHydrogenBonds: z.boolean().default(true),
  showLonePairs: z.boolean().default(false),
  showDipoles: z.boolean().default(false),
  representation: z.enum(['ballAndStick', 'spaceFilling']).default('ballAndStick'),
  /** Multiplies the radius of every ball of `ballAndStick`. */
  atomScale: z.number().min(ATOM_SCALE_RANGE.min).max(ATOM_SCALE_RANGE.max).default(1),
  colorMode: z.enum(['element', 'speed', 'charge']).default('element'),
  energyUnit: z.enum(ENERGY_UNITS).default('eV'),
  /** Names of library entries, newest first. */
  recentMolecules: z.array(z.string()).default(INITIAL_RECENT_MOLECULES),
  /** The preferences of version 1 that apply until a system is stored with its own. */
  initialOptions: setupSettingsSchema.pick({ speed: true, isInsulated: true }).optional(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
