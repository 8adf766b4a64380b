import type { TileGradientName } from '@/constants/Colors';
import { createSystem, type SystemState } from '@/src/chemistry/system';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import type { RunSpeed } from '@/src/engine/EngineRun';

export const EXAMPLE_GROUPS = ['Reactions', 'Heat', 'Ions', 'Molecules'] as const;
export type ExampleGroup = (typeof EXAMPLE_GROUPS)[number];

export interface Example {
  id: string;
  title: string;
  /** One line. `npm run check:examples` tests what it claims. */
  description: string;
  group: ExampleGroup;
  /** Search terms that the card does not show. */
  keywords: string;
  gradient: TileGradientName;
  xyz: string;
  charge: number;
  boxEnabled: boolean;
  /** Edge length in Å. */
  boxLength: number;
  /** In K. */
  suggestedTemperature: number;
  suggestedSpeed: RunSpeed;
}

export function createExampleSystem(example: Example): SystemState {
  return createSystem(parseTrustedXyz(example.xyz), {
    ...example,
    targetTemperature: example.suggestedTemperature,
  });
}
