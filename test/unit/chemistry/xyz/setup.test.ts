import fc from 'fast-check';

import { createSetup, RUN_SPEEDS } from '@/src/chemistry/system';
import { formatSetupXyz, parseTrustedXyz, parseXyz } from '@/src/chemistry/xyz';
import { WATER_XYZ } from '@/test/fixtures/xyz';
import { SEEDED } from '@/test/support/chemistry';

const water = parseTrustedXyz(WATER_XYZ);

// prettier-ignore
const noteFragment = fc.constantFrom(
  'Heat it', ' ', '"', "'", '\\', '\n', '\r\n', '\t', '\u2028', '\0', 'n', '{', '🔥', '_JSON ',
  ' charge=3 ', ' box_length=7 ', ' Properties=id:I:1:pos:R:3 ', ' in bohr', '\nH 0 0 0\n'
);

it('round-trips every setting', () => {
  const setups = fc.record({
    charge: fc.integer({ min: -5, max: 5 }),
    boxEnabled: fc.boolean(),
    boxLength: fc.double({ min: 5, max: 100, noNaN: true }),
    targetTemperature: fc.integer({ min: 0, max: 3000 }),
    isInsulated: fc.boolean(),
    speed: fc.constantFrom(...RUN_SPEEDS),
    note: fc.string({ unit: noteFragment, minLength: 1 }),
  });
  const property = fc.property(setups, ({ charge, ...settings }) => {
    const text = formatSetupXyz({ structure: water, charge, ...settings });

    expect(parseXyz(text)).toEqual({ ok: true, structure: water, charge, settings, frameCount: 1 });
  });

  fc.assert(property, { ...SEEDED, numRuns: 500 });
});

it.each([
  ['say "hi"', String.raw`note="say \"hi\""`],
  ['one\ntwo', String.raw`note="_JSON \"one\\ntwo\""`],
])('writes the note %j as ASE does', (note, field) => {
  expect(formatSetupXyz(createSetup(water, { note }))).toContain(` ${field}\n`);
});

it('reads no settings from a file of version 1.0', () => {
  const text = WATER_XYZ.replace('water', 'H2O charge=-1');

  expect(parseXyz(text)).toEqual(expect.objectContaining({ charge: -1, settings: {} }));
});

it('ignores the box and temperature keys of other programs', () => {
  const text = WATER_XYZ.replace('water', 'box=3.1 temperature=5000');

  expect(parseXyz(text)).toEqual(expect.objectContaining({ settings: {} }));
});

it.each(['box_length=2', 'target_temperature=hot', 'insulated=maybe', 'run_speed=9'])(
  'refuses %s',
  field => {
    expect(parseXyz(WATER_XYZ.replace('water', field))).toMatchObject({
      errors: [{ code: 'invalidSetting', line: 2 }],
    });
  }
);
