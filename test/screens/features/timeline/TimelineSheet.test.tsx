import { fireEvent, screen } from '@testing-library/react-native';

import { createSystem, EMPTY_SYSTEM } from '@/src/chemistry/system';
import { parseXyz } from '@/src/chemistry/xyz';
import { ReactionRow } from '@/src/features/timeline/components/ReactionRow';
import { listLogRows } from '@/src/features/timeline/logRows';
import { loadSystem, undo } from '@/src/store/history';
import { workspaceSceneStore } from '@/src/store/scene';
import { setSetupOptions } from '@/src/store/settings';
import { getRunState, getSystem, useWorkspaceStore } from '@/src/store/workspace';
import { advanceTime, pressAndFlush, renderScreen } from '@/test/support/render';
import { HYDROGEN } from '@/test/support/simulation';
import {
  performAction,
  renderRecordedRun,
  renderTimeline,
  scrubToFrame,
} from '@/test/support/timeline';
import { logTransfers } from '@/test/support/trajectories';

const EVENT_ROW = /^H₂ → 2 H/;

function getDisplayedTimePs(): number | undefined {
  return useWorkspaceStore.getState().recordedFrame?.timePs;
}

function selectTab(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('states', () => {
  it('offers to add atoms to an empty system', async () => {
    await renderTimeline(EMPTY_SYSTEM);

    expect(screen.getByRole('button', { name: 'Add atoms' })).toBeOnTheScreen();
  });

  it('starts a run from the empty state', async () => {
    await renderTimeline();

    await pressAndFlush('Start a run');
    await advanceTime(500);

    expect(screen.getByRole('button', { name: 'Pause run' })).toBeOnTheScreen();
  });

  it('says that a stable molecule has not reacted', async () => {
    await renderRecordedRun(createSystem(HYDROGEN));

    expect(screen.getByText('No reactions yet')).toBeOnTheScreen();
  });

  it('opens the log with the net equation', async () => {
    await renderRecordedRun();

    expect(screen.getAllByText(/→/)[0]).toHaveTextContent('Overall: H₂ → 2 H•');
  });

  it('offers a box in place of the pressure', async () => {
    await renderRecordedRun();
    selectTab('Pressure');

    await pressAndFlush('Add a box');

    expect(getSystem().boxEnabled).toBe(true);
  });

  it('says that three molecules are too few for a histogram', async () => {
    await renderRecordedRun();

    selectTab('Speeds');

    expect(screen.getByText('Too few molecules')).toBeOnTheScreen();
  });

  it('offers the library when there are too few molecules', async () => {
    const { getPathname } = await renderRecordedRun();
    selectTab('Speeds');

    await pressAndFlush('Add molecules');

    expect(getPathname()).toBe('/library');
  });

  it('says how far back a long run can be rewound', async () => {
    await renderRecordedRun(createSystem(HYDROGEN));
    await performAction(() => setSetupOptions({ speed: 'fast' }));

    await pressAndFlush('Resume run');
    while (getRunState().timePs < 41) {
      await advanceTime(20);
    }

    expect(screen.getByText('Long run: you can rewind the last 40 ps')).toBeOnTheScreen();
  });

  it('discards the recording when another system is loaded', async () => {
    await renderRecordedRun();

    await performAction(() => loadSystem(createSystem(HYDROGEN), 'Load'));

    expect(screen.getByText('No run yet')).toBeOnTheScreen();
  });

  it('shows either the events or the curves on a short phone', async () => {
    await renderRecordedRun(undefined, 640);
    expect(screen.getByText(EVENT_ROW)).toBeOnTheScreen();

    selectTab('Energy');

    expect(screen.queryByText(EVENT_ROW)).toBeNull();
  });
});

describe('event replay', () => {
  it('puts the camera on the atoms of the event', async () => {
    await renderRecordedRun();

    await pressAndFlush(EVENT_ROW);

    expect(workspaceSceneStore.getState()).toMatchObject({
      structure: { elements: ['H', 'H'] },
      followedAtoms: [0, 1],
    });
  });

  it('plays 45 fs per second', async () => {
    await renderRecordedRun();

    await pressAndFlush(EVENT_ROW);
    await advanceTime(1000);

    expect(getDisplayedTimePs()).toBeCloseTo(0.045, 2);
  });

  it('returns to all atoms at the same time', async () => {
    await renderRecordedRun();
    await pressAndFlush(EVENT_ROW);
    await scrubToFrame(10);

    await pressAndFlush('Show all atoms');

    expect(getDisplayedTimePs()).toBe(0.02);
    expect(workspaceSceneStore.getState().structure.elements).toHaveLength(4);
  });

  it('dims no atom for a highlighted species', async () => {
    await renderRecordedRun();
    await scrubToFrame(0);
    await pressAndFlush('H₂');

    await pressAndFlush(EVENT_ROW);

    expect(workspaceSceneStore.getState().highlightedAtoms).toEqual([]);
  });

  it('leaves the playback speed of the run unchanged', async () => {
    await renderRecordedRun();
    await pressAndFlush(EVENT_ROW);

    await pressAndFlush('Show all atoms');

    expect(screen.getByLabelText('Playback speed 1×')).toBeOnTheScreen();
  });

  it('is declared unavailable in the row of an event without a clip', async () => {
    const [row] = listLogRows([{ ...logTransfers([10]).events[0], clip: null }]);

    await renderScreen(<ReactionRow row={row} isCurrent={false} style={null} />);

    expect(screen.getByText('Too long ago to replay')).toBeOnTheScreen();
  });

  it('ends when the sheet closes', async () => {
    await renderRecordedRun();
    await pressAndFlush(EVENT_ROW);

    await pressAndFlush('Close');
    await advanceTime(500);

    expect(workspaceSceneStore.getState()).toMatchObject({
      structure: { elements: ['Cl', 'Cl', 'H', 'H'] },
      followedAtoms: null,
    });
  });
});

describe('scrubber', () => {
  it('shows a recorded frame without changing the system', async () => {
    await renderRecordedRun();
    const system = getSystem();

    await scrubToFrame(4);

    expect(getDisplayedTimePs()).toBe(0.02);
    expect(getSystem()).toBe(system);
  });

  it('pauses a run', async () => {
    await renderRecordedRun();
    await pressAndFlush('Resume run');

    await scrubToFrame(4);

    expect(getRunState().status).toBe('paused');
  });

  it.each([
    ['Previous frame', 0.015],
    ['Next frame', 0.025],
  ])('moves by 5 fs on "%s"', async (name, expectedTimePs) => {
    await renderRecordedRun();
    await scrubToFrame(4);

    await pressAndFlush(name);

    expect(getDisplayedTimePs()).toBe(expectedTimePs);
  });

  it('plays from the start at the selected speed', async () => {
    await renderRecordedRun();
    await pressAndFlush('Playback speed 1×');

    await pressAndFlush('Play recording');
    await advanceTime(176);

    expect(getDisplayedTimePs()).toBeCloseTo(0.12, 1);
  });

  it('returns to the live system at the end of playback', async () => {
    await renderRecordedRun();
    await pressAndFlush('Previous frame');

    await pressAndFlush('Play recording');
    await advanceTime(100);

    expect(screen.getByRole('button', { name: 'Resume run' })).toBeOnTheScreen();
  });
});

describe('Continue from here', () => {
  it('runs on from the frame on display', async () => {
    await renderRecordedRun();
    await scrubToFrame(4);

    await pressAndFlush('Continue from here');

    expect(getRunState()).toMatchObject({ status: 'running', timePs: 0.02 });
  });

  it.each([0, 1])('lists the reaction once after a restart from frame %d', async frameIndex => {
    await renderRecordedRun();
    await scrubToFrame(frameIndex);

    await pressAndFlush('Continue from here');
    await advanceTime(1000);

    expect(screen.getAllByText(EVENT_ROW)).toHaveLength(1);
  });

  it('can be undone', async () => {
    await renderRecordedRun();
    const system = getSystem();
    await scrubToFrame(4);
    await pressAndFlush('Continue from here');

    await performAction(undo);

    expect(getSystem()).toEqual(system);
  });
});

describe('curves', () => {
  it('give the bond energy in kJ/mol after a unit switch', async () => {
    await renderRecordedRun();
    selectTab('Energy');

    await pressAndFlush('Show energy in kJ/mol');

    expect(screen.getByText('+96')).toBeOnTheScreen();
  });

  it('give their values at the cursor', async () => {
    await renderRecordedRun();
    selectTab('Energy');

    await scrubToFrame(0);

    expect(screen.getAllByText('0.00')).toHaveLength(3);
  });

  it('have the Insulated switch beside the temperature', async () => {
    await renderRecordedRun();
    selectTab('Temperature');

    fireEvent.press(screen.getByRole('switch', { name: 'Insulated' }));

    expect(getSystem().isInsulated).toBe(false);
  });
});

describe('sharing', () => {
  it('hands every sample to the share sheet', async () => {
    const { services } = await renderRecordedRun();
    await pressAndFlush('Share this run');

    await pressAndFlush('Share trajectory');

    const [[, text]] = jest.mocked(services.files.shareTextFile).mock.calls;
    const expectedFrameCount = Math.floor(getRunState().step / 10) + 1;
    expect(parseXyz(text)).toMatchObject({ frameCount: expectedFrameCount });
  });

  it('reports a failure', async () => {
    const { services } = await renderRecordedRun();
    jest.mocked(services.files.shareTextFile).mockRejectedValue(new Error('disk full'));
    await pressAndFlush('Share this run');

    await pressAndFlush('Share trajectory');

    expect(screen.getByText('Couldn’t share the trajectory')).toBeOnTheScreen();
  });
});
