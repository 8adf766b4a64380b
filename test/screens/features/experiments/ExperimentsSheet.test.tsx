import { act, screen } from '@testing-library/react-native';

import { computeDistance } from '@/src/chemistry/geometry';
import { extractStructure } from '@/src/chemistry/system';
import { clearAtoms } from '@/src/store/edits';
import { getRunState, getSystem } from '@/src/store/workspace';
import { buildSystem } from '@/test/support/chemistry';
import { pressButtons, renderModelWorkspace, TASK_TIME_MS } from '@/test/support/experimentScreen';
import { fireSliderChange } from '@/test/support/gestures';
import { createLibrarySystem } from '@/test/support/librarySystem';
import { advanceTime, emitAppState, pressButton } from '@/test/support/render';
import { getUndoLabels } from '@/test/support/workspaceStore';

const HYDROGEN = createLibrarySystem('Hydrogen');

async function selectHydrogenBond() {
  const transport = await renderModelWorkspace(HYDROGEN);
  await pressButtons('Experiments', /^Energy curve/, 'Hydrogen 1', 'Hydrogen 2');
  return transport;
}

it('leaves the Workspace unchanged while the slider moves the molecule', async () => {
  await selectHydrogenBond();
  await pressButtons('Stretch H–H');

  fireSliderChange('Position on the curve', 2);

  expect(getSystem()).toBe(HYDROGEN);
});

it('keeps the geometry on display as one undo entry', async () => {
  await selectHydrogenBond();
  await pressButtons('Stretch H–H');
  fireSliderChange('Position on the curve', 2);

  await pressButtons('Keep these atoms');

  expect(computeDistance(extractStructure(getSystem().atoms).positions, 0, 1)).toBeCloseTo(2, 0);
  expect(getUndoLabels()).toEqual(['Load', 'Keep these atoms']);
});

it('returns to the chosen atoms on Cancel', async () => {
  await selectHydrogenBond();
  pressButton('Stretch H–H');

  await pressButtons('Cancel');

  expect(screen.getByLabelText('Stretch H–H')).toBeEnabled();
});

it('gives its result on Try again after the engine has failed', async () => {
  const transport = await selectHydrogenBond();
  pressButton('Stretch H–H');
  act(() => transport.exhaustRestarts());
  await advanceTime(0);

  await pressButtons('Try again');

  expect(screen.getByLabelText(/^Bond energy, 4\d\d kJ\/mol$/)).toBeOnTheScreen();
});

it('gives its result after the engine was terminated in the background', async () => {
  const transport = await selectHydrogenBond();
  pressButton('Stretch H–H');

  emitAppState('background');
  act(() => transport.terminate());
  emitAppState('active');
  await advanceTime(TASK_TIME_MS);

  expect(screen.getByLabelText(/^Bond energy, 4\d\d kJ\/mol$/)).toBeOnTheScreen();
});

it('does not start beyond its atom limit', async () => {
  const chain = buildSystem(Array.from({ length: 52 }, (_, index) => ['C', 1.3 * index, 0, 0]));
  await renderModelWorkspace(chain);

  await pressButtons('Experiments', /^Guide a reaction/, 'Carbon 1', 'Carbon 2');

  expect(screen.getByText(/up to 50 atoms, and there are 52/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Find the path')).toBeDisabled();
});

it("closes when the Workspace's atoms change", async () => {
  await selectHydrogenBond();

  act(clearAtoms);
  await advanceTime(0);

  expect(screen.queryByLabelText('Stretch H–H')).toBeNull();
});

it('starts a run with Spark, as one undo entry', async () => {
  await renderModelWorkspace(HYDROGEN);

  await pressButtons('Experiments', /^Spark/);

  expect(getRunState().status).toBe('running');
  expect(getUndoLabels()).toEqual(['Load', 'Spark']);
});

describe('Guide a reaction', () => {
  async function findPath(moleculeNames: string[], atomLabels: string[]) {
    await renderModelWorkspace(createLibrarySystem(...moleculeNames));
    await pressButtons('Experiments', /^Guide a reaction/, ...atomLabels, 'Find the path');
  }

  it('shows the compared profile beside the next one', async () => {
    await findPath(['Hydrogen', 'Chlorine'], ['Hydrogen 1', 'Hydrogen 2']);

    await pressButtons('Compare', 'Chlorine 3', 'Chlorine 4', 'Find the path');

    const legendLabels = screen.getAllByText(/^\w+ atom$/).map(label => label.props.children);
    expect(legendLabels).toEqual(['Chlorine atom', 'Hydrogen atom']);
  });

  it('says when the path ends in other products', async () => {
    await findPath(['Hydrogen chloride', 'Hydroxide'], ['Hydrogen 2', 'Oxygen 3']);

    expect(screen.getByText('Not as you chose: Cl–H broke too.')).toBeOnTheScreen();
  });

  it('says when no path is found', async () => {
    await findPath(['Chloride', 'Chloride'], ['Chlorine 1', 'Chlorine 2']);

    expect(screen.getByText(/^No path was found/)).toBeOnTheScreen();
  });
});
