import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Slider } from '@/src/components/ui/Slider';
import { renderScreen } from '@/test/support/render';

/** Renders a slider from 0 to 900, whose thumb's centre runs from x = 11 to x = 311. */
async function renderSlider({ value = 0, disabled = false } = {}) {
  const handlers = { onChange: jest.fn(), onSlidingStart: jest.fn(), onSlidingComplete: jest.fn() };
  await renderScreen(
    <Slider
      accessibilityLabel="Time"
      value={value}
      disabled={disabled}
      min={0}
      max={900}
      step={2}
      {...handlers}
    />
  );
  fireEvent(screen.getByLabelText('Time'), 'layout', { nativeEvent: { layout: { width: 322 } } });
  return handlers;
}

function dragThumb(x: number, endState: State = State.END) {
  fireGestureHandler(getByGestureTestId('slider-drag'), [
    { state: State.BEGAN, x: 11 },
    { state: State.ACTIVE, x: 16 },
    { x },
    { state: endState, x },
  ]);
}

it('reports the step nearest to a drag', async () => {
  const { onChange } = await renderSlider();

  dragThumb(161.2);

  expect(onChange).toHaveBeenLastCalledWith(450);
});

it('reports the maximum for a drag past the end', async () => {
  const { onChange } = await renderSlider();

  dragThumb(380);

  expect(onChange).toHaveBeenLastCalledWith(900);
});

it('reports the value under a tap', async () => {
  const { onChange } = await renderSlider();

  fireGestureHandler(getByGestureTestId('slider-tap'), [{ state: State.ACTIVE, x: 111 }]);

  expect(onChange.mock.calls).toEqual([[300]]);
});

it('completes a drag that the system cancels', async () => {
  const { onSlidingStart, onSlidingComplete } = await renderSlider();

  dragThumb(161, State.CANCELLED);

  expect(onSlidingStart).toHaveBeenCalledTimes(1);
  expect(onSlidingComplete).toHaveBeenCalledTimes(1);
});

it('ignores a drag while disabled', async () => {
  const { onChange } = await renderSlider({ disabled: true });

  dragThumb(161);

  expect(onChange).not.toHaveBeenCalled();
});

it.each([
  ['increment', 300, 330],
  ['decrement', 300, 270],
  ['increment', 890, 900],
])(
  'answers the screen reader action %s at %d with %d',
  async (actionName, value, expectedValue) => {
    const { onChange } = await renderSlider({ value });

    fireEvent(screen.getByLabelText('Time'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  }
);
