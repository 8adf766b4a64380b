import { z } from 'zod';

import type { NumericRange } from '@/src/chemistry/limits';
import { ENERGY_UNITS } from '@/src/simulation/energyUnits';

export const ATOM_SCALE_RANGE: NumericRange = { min: 0.6, max: 3 };

export const preferencesSchema = z.object({
  showBox: z.boolean(),
  showLabels: z.boolean(),
  /** Multiplies every atom's drawn radius. */
  atomScale: z.number().min(ATOM_SCALE_RANGE.min).max(ATOM_SCALE_RANGE.max),
  colorMode: z.enum(['element', 'speed', 'charge']),
  speed: z.enum(['slow', 'normal', 'fast']),
  energyUnit: z.enum(ENERGY_UNITS),
  /** Turns the thermostat off. */
  isInsulated: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
