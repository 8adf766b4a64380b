import { acceptEdit, refuseEdit } from '@/src/chemistry/editing/result';
import { extractStructure } from '@/src/chemistry/system';
import { applyEdit } from '@/src/store/applyEdit';
import { undo } from '@/src/store/history';
import { startRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';
import { getRunState } from '@/src/store/workspace';
import { getUndoLabels, loadWater, setUpStore } from '@/test/support/workspaceStore';

setUpStore();

describe('undo entries', () => {
  const mergeKey = Symbol('slider');

  it('are merged for the same key, whatever their labels', () => {
    applyEdit(acceptEdit, { label: 'First', mergeKey });
    applyEdit(acceptEdit, { label: 'Second', mergeKey });

    expect(getUndoLabels()).toEqual(['First']);
  });

  it('are not merged for the same label', () => {
    applyEdit(acceptEdit, { label: 'Edit' });
    applyEdit(acceptEdit, { label: 'Edit', mergeKey });

    expect(getUndoLabels()).toEqual(['Edit', 'Edit']);
  });

  it('are not merged across an undo', () => {
    applyEdit(acceptEdit, { label: 'First', mergeKey });
    applyEdit(acceptEdit, { label: 'Undone' });
    undo();

    applyEdit(acceptEdit, { label: 'Second', mergeKey });

    expect(getUndoLabels()).toEqual(['First', 'Second']);
  });
});

describe('during a run', () => {
  beforeEach(async () => {
    loadWater();
    startRun();
    await jest.advanceTimersByTimeAsync(330);
  });

  it.each(['trajectory', 'run', 'controls'] as const)(
    'passes the frame on display to a rule with scope %s',
    scope => {
      const { structure } = workspaceSceneStore.getState();
      const rule = jest.fn(acceptEdit);

      applyEdit(rule, { label: 'Edit', scope });

      expect(extractStructure(rule.mock.calls[0][0].atoms)).toEqual(structure);
    }
  );

  it.each([
    ['trajectory', 'paused'],
    ['run', 'running'],
    ['controls', 'running'],
  ] as const)('leaves the status after an edit with scope %s as %s', (scope, expectedStatus) => {
    applyEdit(acceptEdit, { label: 'Edit', scope });

    expect(getRunState().status).toBe(expectedStatus);
  });

  it('keeps running when a change of a setting is refused', () => {
    applyEdit(() => refuseEdit('largerThanBox'), { label: 'Box on', scope: 'run' });

    expect(getRunState().status).toBe('running');
  });
});
