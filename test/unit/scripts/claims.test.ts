import { createFakePotential } from '@/dev/potential.fake';
import { checkSeed } from '@/scripts/examples/checkExample';
import {
  requireAll,
  requireChanges,
  requireIntactRun,
  requireLasting,
  requireLastingSpecies,
  requireThroughout,
  type Claim,
} from '@/scripts/examples/claim';
import { CLAIMS } from '@/scripts/examples/claims';
import {
  createElementControl,
  createRemovalControl,
  createTemperatureControl,
} from '@/scripts/examples/controls';
import { computePlaybackDurationSec } from '@/scripts/examples/playback';
import type { Snapshot } from '@/scripts/examples/snapshots';
import { countSpecies } from '@/src/chemistry/species';
import { EMPTY_STRUCTURE, type Structure } from '@/src/chemistry/structure';
import { perceiveTopology } from '@/src/chemistry/topology';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { EXAMPLES, getExample } from '@/src/features/examples/catalog';
import { createExampleSystem } from '@/src/features/examples/example';
import { GUIDED_STEP_COUNTS } from '@/src/features/reactions/catalog';

/** These cards claim that the initial structure lasts. */
const PERSISTENT_IDS = [
  'water-drop',
  'salt-crystal',
  'salt-in-water',
  'benzene',
  'vsepr-shapes',
  'lone-pairs',
  'sulfur-hexafluoride',
  'white-phosphorus',
  'dna-base-pair',
  'zwitterion',
];
const CLAIM_IDS = Object.keys(CLAIMS);
const TIMING = { frameCount: 4, holdFrameCount: 2 };

function createSnapshot(structure: Structure, charge = 0): Snapshot {
  const { molecules } = perceiveTopology(structure, charge);
  const velocities = new Float64Array(structure.positions.length);
  return {
    ...structure,
    molecules,
    species: countSpecies(molecules),
    velocities,
    timePs: 0,
    meanPressureBar: 0,
  };
}

function createRun(...speciesList: Snapshot['species'][]): Snapshot[] {
  return speciesList.map(species => ({ ...createSnapshot(EMPTY_STRUCTURE), species }));
}

describe('the claims', () => {
  it('cover every example that has no guided reaction', () => {
    const uncheckedExamples = EXAMPLES.filter(
      ({ id }) => !(id in CLAIMS || id in GUIDED_STEP_COUNTS)
    );

    expect(uncheckedExamples).toEqual([]);
  });

  it.each(CLAIM_IDS)('give %s at most 30 s of watching', id => {
    expect(computePlaybackDurationSec(getExample(id), CLAIMS[id].durationPs)).toBeLessThanOrEqual(
      30
    );
  });

  it.each(CLAIM_IDS)('accept a motionless %s only if it claims no change', id => {
    const { xyz, charge } = getExample(id);
    const run = new Array(TIMING.frameCount).fill(createSnapshot(parseTrustedXyz(xyz), charge));

    expect(CLAIMS[id].isSatisfied(run, TIMING)).toBe(PERSISTENT_IDS.includes(id));
  });

  it.each(['melting-ice', 'melting-salt'])('reject a %s that turns into vapour', id => {
    const { elements, positions } = parseTrustedXyz(getExample(id).xyz);
    const solid = createSnapshot({ elements, positions });
    const vapor = { ...solid, positions: positions.map(coordinate => 2 * coordinate) };

    expect(CLAIMS[id].isSatisfied([solid, vapor, vapor], TIMING)).toBe(false);
  });

  it('reject salt water whose shells face the wrong ions', () => {
    const { elements, positions } = parseTrustedXyz(getExample('salt-in-water').xyz);
    const [sodium, chlorine, ...water] = elements;
    const snapshot = createSnapshot({ elements: [chlorine, sodium, ...water], positions });

    expect(CLAIMS['salt-in-water'].isSatisfied([snapshot, snapshot], TIMING)).toBe(false);
  });
});

describe('requireLastingSpecies', () => {
  it('accepts a species that stays for the hold time', () => {
    const run = createRun({}, { I: 1 }, { I: 1 }, {});

    expect(requireLastingSpecies({ I: 1 })(run, TIMING)).toBe(true);
  });

  it('rejects a species that only flickers', () => {
    const run = createRun({ I: 1 }, {}, { I: 1 }, {});

    expect(requireLastingSpecies({ I: 1 })(run, TIMING)).toBe(false);
  });

  it('requires all species in the same snapshots', () => {
    const run = createRun({ H2O: 1 }, { H2O: 1 }, { H4N: 1 }, { H4N: 1 });

    expect(requireLastingSpecies({ H4N: 1, H2O: 1 })(run, TIMING)).toBe(false);
  });
});

it('requireThroughout rejects a condition that ends halfway', () => {
  const run = createRun({ H2: 1 }, { H2: 1 }, {}, {});

  expect(requireThroughout(({ species }) => 'H2' in species)(run, TIMING)).toBe(false);
});

it('requireChanges ignores a return to the same state', () => {
  const run = createRun({ H2: 1 }, {}, { H2: 1 }, {});

  expect(requireChanges(1, ({ species }) => species.H2 ?? null)(run, TIMING)).toBe(false);
});

it('requireIntactRun rejects a molecule that breaks up and forms again', () => {
  const run = createRun({ H2: 1 }, { H: 2 }, { H2: 1 });

  expect(requireIntactRun(() => true)(run, TIMING)).toBe(false);
});

it('a removal control removes the charge of an ion', () => {
  const plan = createRemovalControl('OH⁻').modifyPlan(
    createExampleSystem(getExample('neutralisation'))
  );

  expect(plan.charge).toBe(1);
});

describe('checkSeed', () => {
  const example = getExample('ammonia-inversion');
  const context = { potential: createFakePotential(), recordFrame: () => {} };
  const nitrogenClaim: Claim = {
    statement: 'There is an N atom',
    durationPs: 1,
    isSatisfied: requireLasting(({ elements }) => elements.includes('N')),
    control: createElementControl('N', 'O'),
  };

  it('passes an effect that the control lacks', () => {
    expect(checkSeed(example, nitrogenClaim, 0, context).failure).toBeNull();
  });

  it('stops a run once its effect has lasted', () => {
    expect(checkSeed(example, nitrogenClaim, 0, context).timePs).toBeLessThan(0.5);
  });

  it('fails an effect that the control shows too', () => {
    const claim = { ...nitrogenClaim, control: createTemperatureControl(2000) };

    expect(checkSeed(example, claim, 0, context).failure).toBe('The control showed the effect');
  });

  it('fails an unstable run', () => {
    const potential = createFakePotential({ returnsNaN: true });

    expect(checkSeed(example, nitrogenClaim, 0, { ...context, potential }).failure).toMatch(
      /unstable/
    );
  });
});

it('requireAll rejects a run that meets only one predicate', () => {
  expect(
    requireAll(
      () => true,
      () => false
    )([], TIMING)
  ).toBe(false);
});

it('requireAll gives each predicate the whole of a run that can be read only once', () => {
  const hasHydrogen = requireThroughout(({ species }) => 'H2' in species);
  const snapshots = createRun({ H2: 1 }, { H2: 1 }, { H2: 1 }, { H2: 1 }).values();

  expect(requireAll(hasHydrogen, requireLastingSpecies({ H2: 1 }))(snapshots, TIMING)).toBe(true);
});
