import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSystem } from '@/src/chemistry/system';
import { loadSystem } from '@/src/store/history';
import { fireViewTap } from '@/test/support/gestures';
import { advanceTime, pressButton, setWindowSize } from '@/test/support/render';
import { HYDROGEN } from '@/test/support/simulation';
import { VIEW_CENTER, VIEW_SIZE } from '@/test/support/viewer';
import { renderWorkspace } from '@/test/support/workspaceScreen';
import { getElements } from '@/test/support/workspaceStore';

beforeEach(() => setWindowSize(390, 844));

it('adds an atom while the engine is still starting', async () => {
  const engineTransport = { connect: jest.fn(), send: jest.fn(), disconnect: jest.fn() };
  await renderWorkspace({ engineTransport });
  fireEvent(screen.getByTestId('molecule-view'), 'layout', { nativeEvent: { layout: VIEW_SIZE } });

  fireViewTap(VIEW_CENTER);

  expect(getElements()).toEqual(['C']);
});

describe('a second of a run', () => {
  const onCommit = jest.fn();

  async function countCommitsInOneSecond(): Promise<number> {
    onCommit.mockClear();
    // Each call batches its updates into one commit, so a single long call would hide them.
    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 10) {
      await advanceTime(10);
    }
    return onCommit.mock.calls.length;
  }

  beforeEach(async () => {
    await renderWorkspace({}, onCommit);
    // Water reacts on the fake potential, and a new row of the log has commits of its own.
    act(() => loadSystem(createSystem(HYDROGEN), 'Load'));
    pressButton('Run MD');
    await advanceTime(300);
  });

  it('causes five React commits', async () => {
    expect(await countCommitsInOneSecond()).toBe(5);
  });

  it('causes five React commits with the Timeline open', async () => {
    pressButton('Timeline');
    await advanceTime(200);

    expect(await countCommitsInOneSecond()).toBe(5);
  });
});
