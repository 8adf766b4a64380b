import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createFakePotential } from '@/dev/potential.fake';
import { loadSystem } from '@/src/store/history';
import { getRunState, getSystem, useWorkspaceStore } from '@/src/store/workspace';
import { fireViewPan, fireViewTap } from '@/test/support/gestures';
import { InProcessTransport } from '@/test/support/InProcessTransport';
import { advanceTime, pressButton, setWindowSize } from '@/test/support/render';
import { DISSOCIATING_SYSTEM } from '@/test/support/timeline';
import { renderWorkspace } from '@/test/support/workspaceScreen';
import { loadWater } from '@/test/support/workspaceStore';

async function renderWater() {
  setWindowSize(390, 844);
  const potential = createFakePotential();
  await renderWorkspace({ engineTransport: new InProcessTransport(potential) });
  await act(async () => loadWater());
  return { potential };
}

function layOutView() {
  const layout = { width: 400, height: 800 };
  fireEvent(screen.getByTestId('molecule-view'), 'layout', { nativeEvent: { layout } });
}

it('shows only the Run, temperature and exit controls', async () => {
  await renderWater();

  pressButton('Present');

  const labels = screen
    .getAllByRole(/^(button|tab|radio|adjustable)$/)
    .map(node => node.props.accessibilityLabel);
  expect(labels).toEqual(['Run MD', 'Temperature', 'Stop presenting']);
});

it('keeps a run going on entering and leaving', async () => {
  await renderWater();
  pressButton('Run MD');

  pressButton('Present');
  pressButton('Stop presenting');

  expect(getRunState().status).toBe('running');
});

it('keeps the GL view mounted', async () => {
  await renderWater();
  const surface = screen.getByTestId('molecule-surface');

  pressButton('Present');

  expect(screen.getByTestId('molecule-surface') === surface).toBe(true);
});

it('keeps the gestures of the selected tool', async () => {
  await renderWater();
  const initialAtoms = getSystem().atoms;
  pressButton('Move');
  pressButton('Present');
  layOutView();

  fireViewPan({ x: 200, y: 400 }, [{ x: 200, y: 550 }]);

  expect(getSystem().atoms).not.toEqual(initialAtoms);
});

it('offers Undo for a tap that added an atom, which restores the recording', async () => {
  await renderWater();
  pressButton('Present');
  layOutView();
  pressButton('Run MD');
  await advanceTime(300);
  pressButton('Pause');
  const { system, recording } = useWorkspaceStore.getState();
  fireViewTap({ x: 40, y: 400 });

  pressButton('Undo');

  expect(useWorkspaceStore.getState()).toMatchObject({ system, recording });
});

it('shows the latest equation', async () => {
  await renderWater();
  await act(async () => loadSystem({ ...DISSOCIATING_SYSTEM, isInsulated: true }, 'Load'));
  pressButton('Present');

  pressButton('Run MD');
  await advanceTime(1000);

  expect(screen.getByTestId('presentation-headline')).toHaveTextContent(/^H₂ → 2\sH/);
});

it('says when the simulation becomes unstable', async () => {
  const { potential } = await renderWater();
  pressButton('Present');
  potential.returnsNaN = true;

  pressButton('Run MD');
  await advanceTime(300);

  expect(screen.getByText(/^Simulation became unstable/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('ends on the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderWater();
    pressButton('Present');

    const [, handleBack] = addListener.mock.lastCall!;
    act(() => void handleBack({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByLabelText('Present')).toBeOnTheScreen();
  });
}
