import type { TileGradientName } from '@/constants/Colors';
import {
  createSetup,
  createSystem,
  type RunSpeed,
  type Setup,
  type SystemState,
} from '@/src/chemistry/system';
import { parseTrustedXyz } from '@/src/chemistry/xyz';

/** Course topics, in the order of the catalog. */
export const EXAMPLE_GROUPS = [
  'Redox',
  'Organic',
  'Radicals',
  'Acids and bases',
  'Rates and equilibrium',
  'States of matter',
  'Bonding',
  'Shapes',
  'Biochemistry',
] as const;
export type ExampleGroup = (typeof EXAMPLE_GROUPS)[number];

export interface Example {
  id: string;
  title: string;
  /** One line. `npm run check:examples` tests what it claims. */
  description: string;
  /** What to watch, and one thing to change. It becomes the note of the loaded set-up. */
  note: string;
  group: ExampleGroup;
  /** Search terms that the card does not show. */
  keywords: string;
  /** The formulas and names of what a reaction forms, for search. */
  products?: string;
  gradient: TileGradientName;
  /** The card's tile shows all atoms, or one molecule of each of the largest species. */
  thumbnail: 'structure' | 'species';
  xyz: string;
  charge: number;
  boxEnabled: boolean;
  /** Edge length in Å. */
  boxLength: number;
  /** In K. */
  suggestedTemperature: number;
  suggestedSpeed: RunSpeed;
}

export function createExampleSetup(example: Example): Setup {
  return createSetup(parseTrustedXyz(example.xyz), {
    ...example,
    targetTemperature: example.suggestedTemperature,
    speed: example.suggestedSpeed,
  });
}

export function createExampleSystem(example: Example): SystemState {
  const setup = createExampleSetup(example);
  return createSystem(setup.structure, setup);
}
