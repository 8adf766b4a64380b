import { createFakePotential } from '@/dev/potential.fake';
import { computePlaybackDurationSec, countSuccessfulRuns } from '@/scripts/examples/checkExample';
import { requireEvent, requireIntactRun, requireSpecies } from '@/scripts/examples/claim';
import { CLAIMS } from '@/scripts/examples/claims';
import { findSpecies } from '@/src/chemistry/species';
import { EMPTY_STRUCTURE } from '@/src/chemistry/structure';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { EXAMPLES, getExample } from '@/src/features/examples/catalog';
import { getGuidedReaction } from '@/src/features/reactions/catalog';
import { computeDurationPs } from '@/src/features/reactions/guidedReaction';

/** These cards claim that the initial structure lasts. */
const PERSISTENT_IDS = [
  'salt-in-water',
  'benzene',
  'water-drop',
  'white-phosphorus',
  'sulfur-hexafluoride',
];

it.each(EXAMPLES)('shows the claim of $id within 30 s', example => {
  const durationPs =
    CLAIMS[example.id]?.durationPs ?? computeDurationPs(getGuidedReaction(example.id).steps);

  expect(computePlaybackDurationSec(example, durationPs)).toBeLessThanOrEqual(30);
});

it.each(Object.keys(CLAIMS))('accepts a motionless %s only if it claims no change', id => {
  const structure = parseTrustedXyz(getExample(id).xyz);
  const snapshot = { ...structure, species: findSpecies(structure) };

  expect(CLAIMS[id]?.isSatisfied([snapshot, snapshot])).toBe(PERSISTENT_IDS.includes(id));
});

it('rejects salt water whose shells face the wrong ions', () => {
  const { elements, positions } = parseTrustedXyz(getExample('salt-in-water').xyz);
  const [sodium, chlorine, ...water] = elements;
  const snapshot = { elements: [chlorine, sodium, ...water], positions, species: {} };

  expect(CLAIMS['salt-in-water']?.isSatisfied([snapshot, snapshot])).toBe(false);
});

it('requires all species in the same snapshot', () => {
  const run = [{ H2O: 1 }, { H4N: 1 }].map(species => ({ ...EMPTY_STRUCTURE, species }));

  expect(requireSpecies({ H4N: 1 })(run)).toBe(true);
  expect(requireSpecies({ H4N: 1, H2O: 1 })(run)).toBe(false);
});

it('rejects a run in which a molecule breaks up and forms again', () => {
  const run = [{ H2: 1 }, { H: 2 }, { H2: 1 }].map(species => ({ ...EMPTY_STRUCTURE, species }));

  expect(requireIntactRun(() => true)(run)).toBe(false);
});

describe('countSuccessfulRuns', () => {
  const example = getExample('ammonia-inversion');
  const claim = { statement: 'Always true', durationPs: 1, isSatisfied: requireEvent(() => true) };

  it('stops each run as soon as its claim holds', () => {
    const context = { potential: createFakePotential(), seeds: [0, 1], recordFrame: jest.fn() };

    expect(countSuccessfulRuns(example, claim, context)).toBe(2);
    expect(context.recordFrame).toHaveBeenCalledTimes(2);
  });

  it('reports an unstable run and counts it as a failure', () => {
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const potential = createFakePotential({ returnsNaN: true });

    expect(
      countSuccessfulRuns(example, claim, { potential, seeds: [0], recordFrame: jest.fn() })
    ).toBe(0);
    expect(logError).toHaveBeenCalledWith(expect.stringContaining('unstable'));
  });
});
