import { beginAtomMove, pushAtom } from '@/src/store/atomDrag';
import { addAtom, clearAtoms } from '@/src/store/edits';
import { startRun } from '@/src/store/run';
import { setSetupOptions } from '@/src/store/settings';
import { getRunState, getSystem } from '@/src/store/workspace';
import { AT_ORIGIN, getUndoLabels, setUpStore } from '@/test/support/workspaceStore';

setUpStore();

beforeEach(() => addAtom('C', AT_ORIGIN));

describe('Move', () => {
  it('places a paused atom at the target', () => {
    beginAtomMove(0).moveTo([1, 2, 3]);

    expect(getSystem().atoms[0]).toMatchObject({ x: 1, y: 2, z: 3 });
  });

  it('records one undo entry per drag', () => {
    const move = beginAtomMove(0);
    move.moveTo([1, 0, 0]);
    move.moveTo([2, 0, 0]);
    move.releaseAtom();

    expect(getUndoLabels()).toEqual(['Add C', 'Move C']);
  });

  it('pulls a running atom to the target without pausing', async () => {
    startRun();

    beginAtomMove(0).moveTo([4, 0, 0]);
    await jest.advanceTimersByTimeAsync(8000);

    expect(getRunState().status).toBe('running');
    expect(getSystem().atoms[0].x).toBeCloseTo(4, 0);
  });

  it('ignores the rest of a drag after another edit', () => {
    const move = beginAtomMove(0);
    clearAtoms();
    addAtom('N', AT_ORIGIN);

    move.moveTo([1, 0, 0]);

    expect(getSystem().atoms[0].x).toBe(0);
  });
});

describe('Push', () => {
  it('sets the velocity of a paused atom', () => {
    pushAtom(0, [10, 0, -5]);

    expect(getSystem().atoms[0]).toMatchObject({ vx: 10, vy: 0, vz: -5 });
  });

  it('shows the new kinetic energy as temperature', () => {
    pushAtom(0, [10, 0, 0]);

    expect(getRunState().temperatureK).toBeCloseTo(482, 0);
  });

  it('sets the velocity of a running atom without pausing', async () => {
    setSetupOptions({ isInsulated: true });
    startRun();

    pushAtom(0, [10, 0, -5]);
    await jest.advanceTimersByTimeAsync(300);

    expect(getRunState().status).toBe('running');
    expect(getSystem().atoms[0]).toMatchObject({ vx: 10, vy: 0, vz: -5 });
  });
});
