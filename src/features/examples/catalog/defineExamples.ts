import { DEFAULT_BOX_LENGTH } from '@/src/chemistry/limits';

import type { Example, ExampleGroup } from '../example';
import { XYZ_FILES } from '../generated/xyzFiles';

type OptionalField = 'charge' | 'boxLength' | 'suggestedSpeed' | 'thumbnail';
type DerivedField = 'group' | 'xyz' | 'boxEnabled';

/** `id` is also the name of the XYZ file in assets/examples. */
type ExampleDefinition = Omit<Example, OptionalField | DerivedField> &
  Partial<Pick<Example, OptionalField>> & { id: keyof typeof XYZ_FILES };

/** By default an example is neutral and runs at normal speed. A `boxLength` turns its box on. */
export function defineExamples(group: ExampleGroup, definitions: ExampleDefinition[]): Example[] {
  return definitions.map(definition => ({
    charge: 0,
    boxLength: DEFAULT_BOX_LENGTH,
    suggestedSpeed: 'normal',
    // A whole box of gas would be a scatter of dots on a tile.
    thumbnail: definition.boxLength === undefined ? 'structure' : 'species',
    ...definition,
    group,
    xyz: XYZ_FILES[definition.id],
    boxEnabled: definition.boxLength !== undefined,
  }));
}
