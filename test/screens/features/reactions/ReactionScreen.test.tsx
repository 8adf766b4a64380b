import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakePotential } from '@/dev/potential.fake';
import { fitInBox } from '@/src/chemistry/editing/box';
import { findSpecies } from '@/src/chemistry/species';
import { extractStructure } from '@/src/chemistry/system';
import { GuidedReactionView } from '@/src/features/reactions/components/GuidedReactionView';
import { ReactionScreen } from '@/src/features/reactions/components/ReactionScreen';
import { MoleculeView } from '@/src/features/viewer/components/MoleculeView';
import { setPreferences } from '@/src/store/preferences';
import { getSystem } from '@/src/store/workspace';
import { EXCHANGE, IMPOSSIBLE_EXCHANGE, STEP_TIMEOUT_MS } from '@/test/fixtures/guidedReaction';
import { InProcessTransport } from '@/test/support/InProcessTransport';
import {
  advanceTime,
  emitAppState,
  pressButton,
  renderRoutes,
  renderScreen,
} from '@/test/support/render';
import { getElements, loadWater } from '@/test/support/workspaceStore';

async function renderReaction(reaction = EXCHANGE) {
  const potential = createFakePotential();
  const engineTransport = new InProcessTransport(potential);
  const onClose = jest.fn();
  const { getPathname } = await renderScreen(
    <GuidedReactionView reaction={reaction} onClose={onClose} />,
    { services: { engineTransport } }
  );
  return { potential, engineTransport, onClose, getPathname };
}

async function completeReaction() {
  await advanceTime(STEP_TIMEOUT_MS);
  pressButton('Next step');
  await advanceTime(STEP_TIMEOUT_MS);
}

describe('the route', () => {
  const routes = { 'reaction/[id]': ReactionScreen, examples: () => null, learn: () => null };

  it('opens the reaction of its id at the first step', async () => {
    await renderRoutes(routes, { initialUrl: '/reaction/sn2' });

    expect(screen.getByText('SN2 substitution · Step 1 of 4')).toBeOnTheScreen();
  });

  it('closes to the screen that opened it', async () => {
    const { getPathname } = await renderRoutes(routes, { initialUrl: '/learn' });
    act(() => router.navigate('/reaction/sn2'));

    pressButton('Close');

    expect(getPathname()).toBe('/learn');
  });

  it('offers the examples for an id without a guided reaction', async () => {
    await renderRoutes(routes, { initialUrl: '/reaction/caffeine' });

    expect(screen.getByLabelText('Go to Examples')).toBeOnTheScreen();
  });
});

describe('a running step', () => {
  it('states the springs’ force cap', async () => {
    await renderReaction();

    expect(screen.getByText(/^Guided: springs of up to 8 eV\/Å/)).toBeOnTheScreen();
  });

  it('shows the length of the changing bond', async () => {
    await renderReaction();

    expect(screen.getByText('Breaking F–H 1.08 Å')).toBeOnTheScreen();
  });

  it('updates that length as the bond breaks', async () => {
    await renderReaction();

    await advanceTime(STEP_TIMEOUT_MS);

    expect(screen.getByText(/^Breaking F···H (2\.9|3\.0)\d Å$/)).toBeOnTheScreen();
  });

  it('shows the energy in the preferred unit', async () => {
    setPreferences({ energyUnit: 'kJ/mol' });

    await renderReaction();

    expect(screen.getByTestId('reaction-energy')).toHaveTextContent('0 kJ/mol');
  });

  it('waits on Pause', async () => {
    await renderReaction();

    pressButton('Pause');
    await advanceTime(STEP_TIMEOUT_MS);

    expect(screen.queryByLabelText('Next step')).toBeNull();
  });

  it('finishes on Resume', async () => {
    await renderReaction();
    pressButton('Pause');
    await advanceTime(STEP_TIMEOUT_MS);

    pressButton('Resume');
    await advanceTime(STEP_TIMEOUT_MS);

    expect(screen.getByLabelText('Next step')).toBeOnTheScreen();
  });

  it('pauses when the app goes to the background', async () => {
    await renderReaction();

    emitAppState('background');

    expect(screen.getByLabelText('Resume')).toBeOnTheScreen();
  });

  it('says when the engine is unavailable', async () => {
    const { engineTransport } = await renderReaction();

    act(() => engineTransport.exhaustRestarts());

    expect(screen.getByText('Simulation unavailable')).toBeOnTheScreen();
  });

  it('continues when Retry restarts the engine', async () => {
    const { engineTransport } = await renderReaction();
    act(() => engineTransport.exhaustRestarts());

    pressButton('Retry');
    await advanceTime(STEP_TIMEOUT_MS);

    expect(screen.getByLabelText('Next step')).toBeOnTheScreen();
  });
});

describe('a failed step', () => {
  it('says why it failed', async () => {
    await renderReaction(IMPOSSIBLE_EXCHANGE);

    await advanceTime(STEP_TIMEOUT_MS);

    expect(screen.getByText(/The marked bonds didn’t get there/)).toBeOnTheScreen();
  });

  it.each(['Retry', 'Start over'])('runs again on %s', async label => {
    const { potential } = await renderReaction();
    potential.returnsNaN = true;
    await advanceTime(STEP_TIMEOUT_MS);
    potential.returnsNaN = false;

    pressButton(label);
    await advanceTime(STEP_TIMEOUT_MS);

    expect(screen.getByLabelText('Next step')).toBeOnTheScreen();
  });
});

describe('a complete reaction', () => {
  it('shows its equation', async () => {
    await renderReaction();

    await completeReaction();

    expect(screen.getByText(EXCHANGE.equation)).toBeOnTheScreen();
  });

  it('frames the product below its notice', async () => {
    await renderReaction();
    await completeReaction();

    fireEvent(screen.getByTestId('step-status'), 'layout', {
      nativeEvent: { layout: { height: 96 } },
    });

    expect(screen.UNSAFE_getByType(MoleculeView).props.topInset).toBe(96);
  });

  it('frames the product above two rows of buttons', async () => {
    await renderReaction();
    await completeReaction();

    fireEvent(screen.getByTestId('reaction-actions'), 'layout', {
      nativeEvent: { layout: { height: 92 } },
    });

    expect(screen.UNSAFE_getByType(MoleculeView).props.bottomInset).toBe(84);
  });

  it('closes on Done', async () => {
    const { onClose } = await renderReaction();
    await completeReaction();

    pressButton('Done');

    expect(onClose).toHaveBeenCalled();
  });

  it('returns to the previous step on Back', async () => {
    await renderReaction();
    await completeReaction();

    pressButton('Back');

    expect(screen.getByText('Exchange · Step 1 of 2')).toBeOnTheScreen();
  });
});

describe('Present', () => {
  it('plays the steps through to the equation', async () => {
    await renderReaction();
    pressButton('Present');

    await completeReaction();

    expect(screen.getByTestId('presentation-headline')).toHaveTextContent(EXCHANGE.equation);
  });

  it('returns to the step that it reached', async () => {
    await renderReaction();
    pressButton('Present');
    await completeReaction();

    pressButton('Stop presenting');

    expect(screen.getByText('Exchange · Step 2 of 2')).toBeOnTheScreen();
  });
});

describe('Open in Workspace', () => {
  it('shows the Workspace', async () => {
    const { getPathname } = await renderReaction();

    pressButton('Open in Workspace');

    expect(getPathname()).toBe('/');
  });

  it('hands over the current atoms', async () => {
    await renderReaction();
    await completeReaction();

    pressButton('Open in Workspace');

    expect(findSpecies(extractStructure(getSystem().atoms))).toEqual(EXCHANGE.products);
  });

  it('hands over the charge', async () => {
    await renderReaction();

    pressButton('Open in Workspace');

    expect(getSystem().charge).toBe(-1);
  });

  it('offers a box that holds the atoms, where the example’s own is too small', async () => {
    await renderReaction({ ...EXCHANGE, example: { ...EXCHANGE.example, boxLength: 4 } });

    pressButton('Open in Workspace');

    expect(fitInBox({ ...getSystem(), boxEnabled: true }).ok).toBe(true);
  });

  it('keeps the Workspace’s atoms until the user confirms', async () => {
    loadWater();
    await renderReaction();

    pressButton('Open in Workspace');

    expect(getElements()).toEqual(['O', 'H', 'H']);
  });

  it('replaces those atoms on Replace', async () => {
    loadWater();
    await renderReaction();
    pressButton('Open in Workspace');

    pressButton('Replace');

    expect(getElements()).toEqual(['F', 'H', 'O']);
  });
});
