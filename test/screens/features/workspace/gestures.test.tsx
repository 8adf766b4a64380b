import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { computeDistance } from '@/src/chemistry/geometry';
import { extractStructure } from '@/src/chemistry/system';
import { MoleculeView } from '@/src/features/viewer/components/MoleculeView';
import type { ScreenPoint } from '@/src/features/viewer/types';
import { getSystem } from '@/src/store/workspace';
import { fireViewPan, fireViewTap } from '@/test/support/gestures';
import { advanceTime, pressButton, setWindowSize } from '@/test/support/render';
import { renderWorkspace } from '@/test/support/workspaceScreen';
import { getElements, getUndoLabels } from '@/test/support/workspaceStore';

const VIEW_SIZE = { width: 390, height: 460 };
const CENTER = { x: 195, y: 230 };
const EMPTY_SPACE = { x: 345, y: 230 };

async function tapView(point: ScreenPoint): Promise<void> {
  fireViewTap(point);
  await advanceTime(50);
}

beforeEach(async () => {
  setWindowSize(390, 844);
  await renderWorkspace();
  fireEvent(screen.getByTestId('molecule-view'), 'layout', { nativeEvent: { layout: VIEW_SIZE } });
  await tapView(EMPTY_SPACE);
});

describe('Add', () => {
  it('puts the first atom at the view centre', () => {
    expect(getSystem().atoms).toMatchObject([{ element: 'C', x: 0, y: 0, z: 0 }]);
  });

  it('puts the chosen element 1.5 Å from the nearest atom', async () => {
    pressButton('Oxygen');

    await tapView(EMPTY_SPACE);

    expect(getElements()).toEqual(['C', 'O']);
    expect(computeDistance(extractStructure(getSystem().atoms).positions, 0, 1)).toBeCloseTo(1.5);
  });

  it('becomes the tool when a template is chosen', async () => {
    pressButton('Delete');
    pressButton('Water');

    await tapView(EMPTY_SPACE);

    expect(getElements()).toEqual(['C', 'O', 'H', 'H']);
  });
});

it('deletes the tapped atom', async () => {
  pressButton('Delete');

  await tapView(CENTER);

  expect(getElements()).toEqual([]);
});

describe('Move', () => {
  beforeEach(() => pressButton('Move'));

  it('drags the atom', () => {
    fireViewPan(CENTER, [EMPTY_SPACE]);

    expect(getSystem().atoms[0].x).toBeGreaterThan(1);
  });

  it('edits nothing when the drag starts on empty space', () => {
    fireViewPan(EMPTY_SPACE, [CENTER]);

    expect(getUndoLabels()).toEqual(['Add C']);
  });
});

describe('Push', () => {
  beforeEach(() => pressButton('Push'));

  it('gives 15 Å/ps for a drag of 150 pt', () => {
    fireViewPan(CENTER, [EMPTY_SPACE]);

    const { vx, vy, vz } = getSystem().atoms[0];
    expect(Math.hypot(vx, vy, vz)).toBeCloseTo(15);
  });

  it('edits nothing when the drag is cancelled', () => {
    fireViewPan(CENTER, [EMPTY_SPACE], State.CANCELLED);

    expect(getUndoLabels()).toEqual(['Add C']);
  });
});

describe('Rotate view', () => {
  beforeEach(async () => {
    pressButton('Oxygen');
    await tapView(EMPTY_SPACE);
    pressButton('Rotate view');
    [0, 1].forEach(atomIndex =>
      fireEvent(screen.UNSAFE_getByType(MoleculeView), 'tap', { atomIndex })
    );
  });

  it('measures the distance between two tapped atoms', () => {
    expect(screen.getByTestId('measurement')).toHaveTextContent('C–O 1.50 Å');
  });

  it('drops an atom that an undo removes from the measurement', () => {
    pressButton('Undo');

    expect(screen.getByTestId('measurement')).toHaveTextContent('C · tap another atom');
  });
});
