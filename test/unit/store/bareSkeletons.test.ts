import { beginAtomMove } from '@/src/store/atomDrag';
import { addAtom } from '@/src/store/edits';
import { workspaceSceneStore } from '@/src/store/scene';
import { AT_ORIGIN, setUpStore } from '@/test/support/workspaceStore';

setUpStore();

const RIGHT_OF_FIRST_ATOM = { nearestAtomIndex: 0, position: [2, 0, 0] } as const;
const LEFT_OF_FIRST_ATOM = { nearestAtomIndex: 0, position: [-2, 0, 0] } as const;

const getTopology = () => workspaceSceneStore.getState().topology;

describe('a tapped C–C–O skeleton', () => {
  beforeEach(async () => {
    addAtom('C', AT_ORIGIN);
    addAtom('C', RIGHT_OF_FIRST_ATOM);
    addAtom('O', LEFT_OF_FIRST_ATOM);
    await jest.advanceTimersByTimeAsync(100);
  });

  it('has single bonds', () => {
    expect([...getTopology().bondOrders]).toEqual([1, 1]);
  });

  it('has no formal charges', () => {
    expect([...getTopology().formalCharges]).toEqual([0, 0, 0]);
  });
});

it('keeps the double bonds of tapped CO₂', () => {
  addAtom('C', AT_ORIGIN);
  addAtom('O', RIGHT_OF_FIRST_ATOM);
  addAtom('O', LEFT_OF_FIRST_ATOM);

  expect([...getTopology().bondOrders]).toEqual([2, 2]);
});

it('shows the Lewis structure of C₂ once no atom is new', () => {
  addAtom('C', AT_ORIGIN);
  addAtom('C', RIGHT_OF_FIRST_ATOM);

  beginAtomMove(1).moveTo([1.25, 0, 0]);

  expect([...getTopology().bondOrders]).toEqual([3]);
});
