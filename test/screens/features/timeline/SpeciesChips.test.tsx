import { screen } from '@testing-library/react-native';

import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import { startRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';
import { buildSystem } from '@/test/support/chemistry';
import { advanceTime, pressAndFlush } from '@/test/support/render';
import {
  performAction,
  renderRecordedRun,
  renderTimeline,
  scrubToFrame,
} from '@/test/support/timeline';

function getHighlightedAtoms(): readonly number[] {
  return workspaceSceneStore.getState().highlightedAtoms;
}

describe('SpeciesChips', () => {
  it('marks a product as new', async () => {
    await renderRecordedRun();

    expect(screen.getByRole('button', { name: '2 H•, new' })).toBeOnTheScreen();
  });

  it('shows the species at the scrubber', async () => {
    await renderRecordedRun();

    await scrubToFrame(0);

    expect(screen.getByRole('button', { name: 'H₂' })).toBeOnTheScreen();
  });

  it('highlights the molecules of a tapped chip', async () => {
    await renderTimeline();

    await pressAndFlush('H₂');

    expect(getHighlightedAtoms()).toEqual([2, 3]);
  });

  it('clears the highlight on a second tap', async () => {
    await renderTimeline();
    await pressAndFlush('H₂');

    await pressAndFlush('H₂');

    expect(getHighlightedAtoms()).toEqual([]);
  });

  it('clears the highlight when the species is consumed', async () => {
    await renderTimeline();
    await pressAndFlush('H₂');

    await performAction(startRun);
    await advanceTime(1000);

    expect(getHighlightedAtoms()).toEqual([]);
  });

  it('reaches a collapsed species through the full list', async () => {
    await renderTimeline(
      buildSystem(ELEMENT_SYMBOLS.map((element, index) => [element, 9 * index, 0, 0]))
    );

    await pressAndFlush('Show all 14 species');
    await pressAndFlush('Si');

    expect(getHighlightedAtoms()).toEqual([ELEMENT_SYMBOLS.indexOf('Si')]);
  });
});
