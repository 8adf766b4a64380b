import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createFakePotential } from '@/dev/potential.fake';
import type { SystemSettings } from '@/src/chemistry/system';
import { LAST_SYSTEM_KEY } from '@/src/storage/lastSystem';
import { loadSystem } from '@/src/store/history';
import { usePreferencesStore } from '@/src/store/preferences';
import { getSystem } from '@/src/store/workspace';
import { buildSystem, createLatticeRows } from '@/test/support/chemistry';
import { InProcessTransport } from '@/test/support/InProcessTransport';
import { fireSliderChange } from '@/test/support/gestures';
import { advanceTime, emitAppState, pressButton, setWindowSize } from '@/test/support/render';
import { renderWorkspace } from '@/test/support/workspaceScreen';
import { getElements, loadWater } from '@/test/support/workspaceStore';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function getButton(name: string | RegExp) {
  return screen.getByLabelText(name);
}

async function renderWater(settings?: Partial<SystemSettings>) {
  const potential = createFakePotential();
  const engineTransport = new InProcessTransport(potential);
  await renderWorkspace({ engineTransport });
  act(() => void loadWater(settings));
  await advanceTime(50);
  return { potential, engineTransport };
}

beforeEach(() => setWindowSize(390, 844));

describe('the empty state', () => {
  it('shows the hint and disables what needs atoms', async () => {
    await renderWorkspace();

    expect(
      screen.getByText('Pick an element and tap to add an atom, or open Examples')
    ).toBeVisible();
    ['Relax', 'Run MD', 'Add H', 'Clear'].forEach(name => expect(getButton(name)).toBeDisabled());
  });

  it('keeps Undo enabled after Clear', async () => {
    await renderWater();

    pressButton('Clear');

    expect(getButton('Undo')).toBeEnabled();
  });
});

describe('a run', () => {
  it('advances the readout', async () => {
    await renderWater();

    pressButton('Run MD');
    await advanceTime(250);

    expect(screen.getByTestId('readout')).toHaveTextContent(
      /^E −\d\.\d{3} eV · t 0\.0[1-9]\d ps · T \d+ K$/
    );
  });

  it('keeps the screen awake', async () => {
    await renderWater();
    expect(useKeepAwake).not.toHaveBeenCalled();

    pressButton('Run MD');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('pauses when another tab opens', async () => {
    await renderWater();
    pressButton('Run MD');

    pressButton('Saved');
    await advanceTime(50);
    pressButton('Workspace');

    expect(screen.getByText('Paused · 3 atoms')).toBeVisible();
  });

  it('pauses and saves when the app goes to the background', async () => {
    await renderWater();
    pressButton('Run MD');
    await advanceTime(100);

    emitAppState('background');
    await advanceTime(50);

    expect(screen.getByText('Paused · 3 atoms')).toBeVisible();
    expect(JSON.parse((await AsyncStorage.getItem(LAST_SYSTEM_KEY)) ?? '')).toMatchObject(
      getSystem()
    );
  });

  it('shows the instability message when the potential returns NaN', async () => {
    const { potential } = await renderWater();
    pressButton('Run MD');

    potential.returnsNaN = true;
    await advanceTime(100);

    expect(
      screen.getByText('Simulation became unstable — undo or lower temperature.')
    ).toBeVisible();
    expect(getButton('Run MD')).toBeEnabled();
  });

  it('names a large charge as a cause of an instability', async () => {
    const { potential } = await renderWater({ charge: 5 });
    pressButton('Run MD');

    potential.returnsNaN = true;
    await advanceTime(100);

    expect(screen.getByText(/^A charge of \+5/)).toBeVisible();
  });

  it('offers to gather scattered atoms in a box', async () => {
    await renderWater();
    act(() => loadSystem(buildSystem(createLatticeRows(2, 30)), 'Load pair'));
    pressButton('Run MD');
    await advanceTime(500);

    pressButton('Gather in a box');

    expect(getSystem()).toMatchObject({ boxEnabled: true, boxLength: 10 });
  });
});

describe('Relax', () => {
  beforeEach(async () => {
    await renderWater();
    pressButton('Relax');
  });

  it('reports convergence', async () => {
    await advanceTime(1000);

    expect(screen.getByText(/^Converged · max force 0\.0[0-4]\d eV\/Å$/)).toBeVisible();
  });

  it('can be cancelled', () => {
    pressButton('Cancel relax');

    expect(screen.getByText(/^Relax cancelled/)).toBeVisible();
  });
});

describe('an unavailable engine', () => {
  beforeEach(async () => {
    const { engineTransport } = await renderWater();
    act(() => engineTransport.exhaustRestarts());
  });

  it('names the cause and disables Run MD', () => {
    expect(screen.getByText(/The simulation keeps stopping/)).toBeVisible();
    expect(getButton('Run MD')).toBeDisabled();
  });

  it('disables starting a run from the Timeline', () => {
    pressButton('Timeline');

    expect(getButton('Start a run')).toBeDisabled();
  });

  it('collapses its notice to a chip on Hide', () => {
    pressButton('Hide');

    expect(screen.queryByLabelText('Retry')).toBeNull();
    expect(getButton('Simulation unavailable')).toBeVisible();
  });

  it('starts again on Retry', () => {
    pressButton('Retry');

    expect(screen.getByText('Starting the simulation…')).toBeVisible();
  });
});

describe('the dock', () => {
  beforeEach(() => renderWater());

  it('sets the target temperature', () => {
    fireSliderChange('Temperature', 2500);

    expect(screen.getByText('2500 K')).toBeVisible();
  });

  it('notes an odd electron count', () => {
    pressButton('Increase charge');

    expect(screen.getByText('Open-shell system')).toBeVisible();
  });

  it('notes that results beyond charge ±2 are qualitative', () => {
    [-1, -2, -3].forEach(() => pressButton('Decrease charge'));

    expect(screen.getByText(/results are qualitative/)).toBeVisible();
  });

  function submitBoxLength(text: string): void {
    pressButton(/^Box length/);
    fireEvent.changeText(screen.getByLabelText('Length in Å'), text);
    pressButton('Set');
  }

  it('accepts a box length with a decimal comma', () => {
    submitBoxLength('12,5');

    expect(screen.getByText('12.5 Å')).toBeVisible();
  });

  it('keeps an invalid box length in its field, with the error', () => {
    submitBoxLength('4');

    expect(screen.getByText('The box length must be from 5 to 100 Å')).toBeVisible();
    expect(screen.getByDisplayValue('4')).toBeVisible();
  });
});

describe('sheets', () => {
  beforeEach(() => renderWater());

  it('changes the preferences from View options', () => {
    pressButton('View options');

    ['Charge', 'Element labels', 'Box outline'].forEach(pressButton);

    expect(usePreferencesStore.getState()).toMatchObject({
      colorMode: 'charge',
      showLabels: true,
      showBox: false,
    });
  });

  it('changes the set-up from View options', () => {
    pressButton('View options');

    ['Fast', 'Insulated'].forEach(pressButton);

    expect(getSystem()).toMatchObject({ speed: 'fast', isInsulated: true });
  });

  it('keeps Clear available above the Timeline', () => {
    pressButton('Timeline');

    pressButton('Clear');

    expect(getElements()).toEqual([]);
  });
});

describe('the layout', () => {
  it('collapses Box and Charge on a short phone until asked', async () => {
    setWindowSize(360, 640);
    await renderWorkspace();
    expect(screen.queryByLabelText('Box')).toBeNull();

    pressButton('Box and charge');

    expect(getButton('Box')).toBeVisible();
  });

  it('keeps the charge notice off the empty hint on a short phone', async () => {
    setWindowSize(360, 640);
    await renderWorkspace();
    pressButton('Box and charge');

    [-1, -2, -3].forEach(() => pressButton('Decrease charge'));

    expect(screen.queryByText(/results are qualitative/)).toBeNull();
  });

  it('changes to the side panel in landscape without recreating the 3D view', async () => {
    await renderWorkspace();
    const view = screen.getByTestId('molecule-view');

    act(() => setWindowSize(844, 390));

    expect(screen.getByTestId('side-panel')).toBeVisible();
    expect(view).toBeOnTheScreen();
  });
});
