import { z } from 'zod';

import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import {
  BOX_LENGTH_RANGE,
  CHARGE_RANGE,
  MAX_ATOM_COUNT,
  TEMPERATURE_RANGE_K,
} from '@/src/chemistry/limits';
import { RUN_SPEEDS } from '@/src/chemistry/system';

// z.number() rejects NaN and ±Infinity, so the state of an unstable run is never stored.
const atomSchema = z.object({
  id: z.string(),
  element: z.enum(ELEMENT_SYMBOLS),
  x: z.number(),
  y: z.number(),
  z: z.number(),
  vx: z.number(),
  vy: z.number(),
  vz: z.number(),
  anchorId: z.string().optional(),
  isPushedFromRest: z.boolean().optional(),
});

export const setupSettingsSchema = z.object({
  charge: z.int().min(CHARGE_RANGE.min).max(CHARGE_RANGE.max),
  boxEnabled: z.boolean(),
  boxLength: z.number().min(BOX_LENGTH_RANGE.min).max(BOX_LENGTH_RANGE.max),
  targetTemperature: z.number().min(TEMPERATURE_RANGE_K.min).max(TEMPERATURE_RANGE_K.max),
  isInsulated: z.boolean(),
  speed: z.enum(RUN_SPEEDS),
  note: z.string(),
});

export const systemSchema = setupSettingsSchema.extend({
  atoms: z.array(atomSchema).max(MAX_ATOM_COUNT),
});
