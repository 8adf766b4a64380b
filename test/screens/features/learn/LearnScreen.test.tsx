import { act, screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';

import LearnRoute from '@/app/(tabs)/learn';
import VideoRoute from '@/app/video/[id]';
import { formatHillFormula } from '@/src/chemistry/formula';
import { createStructure } from '@/src/chemistry/structure';
import { createSystem } from '@/src/chemistry/system';
import { TUTORIALS, VIDEOS, WALKTHROUGHS, type TutorialVideo } from '@/src/features/learn/catalog';
import { STALL_TIMEOUT_MS } from '@/src/features/learn/PlaybackController';
import { formatClockTime } from '@/src/features/learn/time';
import { loadSystem, undo } from '@/src/store/history';
import { getSystem } from '@/src/store/workspace';
import type { FakeVideoPlayer } from '@/test/support/expoVideoMock';
import { fireSliderChange } from '@/test/support/gestures';
import { perceiveSystem } from '@/test/support/librarySystem';
import { advanceTime, pressButton, renderRoutes } from '@/test/support/render';

const [FIRST_MOLECULE, HEAT_IS_MOTION, BREAK_A_BOND] = TUTORIALS;
const [WATER_FORMATION] = WALKTHROUGHS;

function renderLearn(initialUrl = '/learn') {
  return renderRoutes(
    {
      _layout: () => <Stack />,
      index: () => null,
      learn: LearnRoute,
      'video/[id]': VideoRoute,
      'reaction/[id]': () => null,
    },
    { initialUrl }
  );
}

function getPlayer(): FakeVideoPlayer {
  return screen.getByTestId('video-view').props.player;
}

function openVideo(video: TutorialVideo) {
  return renderLearn(`/video/${video.id}`);
}

async function playVideo(video: TutorialVideo) {
  const app = await openVideo(video);
  act(() => getPlayer().emitStatus('readyToPlay'));
  return app;
}

function getWorkspaceFormula(): string {
  return formatHillFormula(getSystem().atoms.map(atom => atom.element));
}

describe('the list', () => {
  it('shows the title and length of every video', async () => {
    await renderLearn();

    for (const { title, durationSec } of VIDEOS) {
      const card = screen.getByLabelText(new RegExp(`^Play ${title}`));
      expect(card).toHaveTextContent(title, { exact: false });
      expect(card).toHaveTextContent(formatClockTime(durationSec), { exact: false });
    }
  });

  it('opens the video that is tapped', async () => {
    const { getPathname } = await renderLearn();

    pressButton(/^Play Break a bond/);

    expect(getPathname()).toBe('/video/break-a-bond');
  });

  it('is where Back leads from a linked video', async () => {
    const { getPathname } = await openVideo(FIRST_MOLECULE);

    pressButton('Back');

    expect(getPathname()).toBe('/learn');
  });
});

describe('the player', () => {
  it('reports an unknown id', async () => {
    await renderLearn('/video/unknown');

    expect(screen.getByText('This page doesn’t exist')).toBeOnTheScreen();
  });

  it('shows the loading state until the video is ready', async () => {
    await openVideo(FIRST_MOLECULE);
    expect(screen.getByText('Loading video…')).toBeOnTheScreen();

    act(() => getPlayer().emitStatus('readyToPlay'));

    expect(screen.queryByText('Loading video…')).toBeNull();
  });

  it('pauses and resumes', async () => {
    await playVideo(FIRST_MOLECULE);

    pressButton('Pause video');
    expect(getPlayer().playing).toBe(false);
    pressButton('Play video');
    expect(getPlayer().playing).toBe(true);
  });

  it('seeks with the scrubber', async () => {
    await playVideo(FIRST_MOLECULE);

    fireSliderChange('Video position', 21);

    expect(getPlayer().currentTime).toBe(21);
  });

  it('seeks to a step that is tapped', async () => {
    await playVideo(FIRST_MOLECULE);
    const { text, startSec } = FIRST_MOLECULE.steps[2];

    pressButton(`Step 3: ${text}`);

    expect(getPlayer().currentTime).toBe(startSec);
  });

  it('marks the step that is playing', async () => {
    await playVideo(FIRST_MOLECULE);
    const currentTime = FIRST_MOLECULE.steps[1].startSec + 1;

    act(() => getPlayer().emitEvent('timeUpdate', { currentTime }));

    expect(screen.getByLabelText(/^Step 2:/)).toBeSelected();
  });

  it('changes the speed', async () => {
    await playVideo(FIRST_MOLECULE);

    pressButton('Video speed 1×');

    expect(getPlayer().playbackRate).toBe(1.5);
  });

  it('turns the native controls on only in full screen', async () => {
    await playVideo(FIRST_MOLECULE);
    expect(screen.getByTestId('video-view')).toHaveProp('nativeControls', false);

    pressButton('Full screen');

    expect(screen.getByTestId('video-view')).toHaveProp('nativeControls', true);
  });

  it('pauses under the guided reaction that it opens', async () => {
    const { getPathname } = await playVideo(WATER_FORMATION);
    const player = getPlayer();

    pressButton('Step by step');

    expect(getPathname()).toBe('/reaction/water-formation');
    expect(player.playing).toBe(false);
  });
});

describe('the ended state', () => {
  it('replays from the start', async () => {
    await playVideo(FIRST_MOLECULE);
    getPlayer().currentTime = FIRST_MOLECULE.durationSec;
    act(() => getPlayer().emitEvent('playToEnd'));

    pressButton('Replay');

    expect(getPlayer()).toMatchObject({ currentTime: 0, playing: true });
  });

  it('opens the next video', async () => {
    const { getPathname } = await playVideo(FIRST_MOLECULE);
    act(() => getPlayer().emitEvent('playToEnd'));

    pressButton(`Up next: ${HEAT_IS_MOTION.title}`);

    expect(getPathname()).toBe(`/video/${HEAT_IS_MOTION.id}`);
  });
});

describe('a failure', () => {
  it('asks for a connection when a stream is refused', async () => {
    await openVideo(WATER_FORMATION);

    act(() => getPlayer().emitStatus('error'));

    expect(screen.getByText('Video needs a connection')).toBeOnTheScreen();
  });

  it('asks for a connection when a stream stalls', async () => {
    await openVideo(WATER_FORMATION);

    await advanceTime(STALL_TIMEOUT_MS);

    expect(screen.getByText('Video needs a connection')).toBeOnTheScreen();
  });

  it('reports a playback error, not a connection error, for a bundled video', async () => {
    await openVideo(FIRST_MOLECULE);

    act(() => getPlayer().emitStatus('error'));

    expect(screen.getByText('Video could not be played')).toBeOnTheScreen();
  });

  it('leaves full screen', async () => {
    await playVideo(WATER_FORMATION);
    pressButton('Full screen');

    act(() => getPlayer().emitStatus('error'));

    expect(screen.getByTestId('video-view')).toHaveProp('nativeControls', false);
  });

  it('reloads the source on Retry', async () => {
    await openVideo(WATER_FORMATION);
    act(() => getPlayer().emitStatus('error'));

    pressButton('Retry');

    expect(getPlayer()).toMatchObject({
      source: 'https://videos.test/water-formation.mp4',
      status: 'loading',
    });
  });

  it('resumes at the same position after Retry', async () => {
    await playVideo(WATER_FORMATION);
    act(() => getPlayer().emitEvent('timeUpdate', { currentTime: 17 }));
    act(() => getPlayer().emitStatus('error'));

    pressButton('Retry');
    act(() => getPlayer().emitStatus('readyToPlay'));

    expect(getPlayer()).toMatchObject({ currentTime: 17, playing: true });
  });

  it('keeps the speed after Retry', async () => {
    await playVideo(WATER_FORMATION);
    pressButton('Video speed 1×');
    act(() => getPlayer().emitStatus('error'));

    pressButton('Retry');
    act(() => getPlayer().emitStatus('readyToPlay'));

    expect(getPlayer().playbackRate).toBe(1.5);
    expect(screen.getByLabelText('Video speed 1.5×')).toBeOnTheScreen();
  });
});

describe('Try it', () => {
  function loadNitrogenAtom(): void {
    loadSystem(createSystem(createStructure([['N', 0, 0, 0]])), 'Add N');
  }

  it('opens the starting system in an empty Workspace', async () => {
    const { getPathname } = await playVideo(BREAK_A_BOND);

    pressButton('Try it');

    expect(getWorkspaceFormula()).toBe('CH3Cl');
    expect(getPathname()).toBe('/');
  });

  it('opens the reactants of the Experiments tutorial', async () => {
    await renderLearn('/video/run-an-experiment');

    pressButton('Try it');

    const { molecules } = perceiveSystem(getSystem()).topology;
    expect(molecules.map(molecule => molecule.label)).toEqual(['HCl', 'C₂H₄']);
  });

  it('pauses the video under the confirmation', async () => {
    loadNitrogenAtom();
    await playVideo(BREAK_A_BOND);
    const player = getPlayer();

    pressButton('Try it');

    expect(player.playing).toBe(false);
  });

  it('keeps the current atoms when the confirmation is cancelled', async () => {
    loadNitrogenAtom();
    await playVideo(BREAK_A_BOND);

    pressButton('Try it');
    pressButton('Cancel');

    expect(getWorkspaceFormula()).toBe('N');
  });

  it('replaces the current atoms as one undoable step', async () => {
    loadNitrogenAtom();
    await playVideo(BREAK_A_BOND);

    pressButton('Try it');
    pressButton('Replace');
    expect(getWorkspaceFormula()).toBe('CH3Cl');

    undo();
    expect(getWorkspaceFormula()).toBe('N');
  });
});
