import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Slider } from '@/src/components/ui/Slider';
import type { ScreenPoint } from '@/src/features/viewer/types';

interface PanMove extends ScreenPoint {
  numberOfPointers?: number;
}

/** Reports `value` from the slider named `label`, as a drag to that value would. */
export function fireSliderChange(label: string, value: number): void {
  const [slider] = screen
    .UNSAFE_getAllByType(Slider)
    .filter(({ props }) => props.accessibilityLabel === label);
  fireEvent(slider, 'change', value);
}

export function fireViewTap(point: ScreenPoint): void {
  act(() => fireGestureHandler(getByGestureTestId('view-tap'), [point]));
}

/** Fires a pan on the 3D view that visits `moves` and ends at rest in `endState`. */
export function fireViewPan(
  start: ScreenPoint,
  moves: PanMove[],
  endState: State = State.END
): void {
  const updates = moves.map(move => ({
    ...move,
    translationX: move.x - start.x,
    translationY: move.y - start.y,
  }));
  act(() =>
    fireGestureHandler(getByGestureTestId('view-pan'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      ...updates,
      { state: endState, velocityX: 0, velocityY: 0 },
    ])
  );
}
