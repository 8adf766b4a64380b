import NativeSlider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { Button } from '@/src/components/ui/Button';
import { ReadoutPill } from '@/src/components/ui/ReadoutPill';
import { SearchField } from '@/src/components/ui/SearchField';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { Slider } from '@/src/components/ui/Slider';
import { Stepper } from '@/src/components/ui/Stepper';
import { Switch } from '@/src/components/ui/Switch';
import { TextField } from '@/src/components/ui/TextField';
import { renderScreen } from '@/test/support/render';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

describe('Button', () => {
  it('gives a selection haptic on press', async () => {
    await renderScreen(<Button label="Relax" onPress={jest.fn()} />);

    fireEvent.press(screen.getByRole('button', { name: 'Relax' }));

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('ignores a press while disabled', async () => {
    const onPress = jest.fn();
    await renderScreen(<Button disabled label="Relax" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Relax' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Stepper', () => {
  it('reports the next value', async () => {
    const onChange = jest.fn();
    await renderScreen(<Stepper label="Charge" value={1} min={-5} max={5} onChange={onChange} />);

    fireEvent.press(screen.getByLabelText('Increase charge'));

    expect(onChange).toHaveBeenCalledWith(2);
  });

  it.each([
    [-5, 'Decrease charge'],
    [5, 'Increase charge'],
  ])('at the limit %d disables "%s"', async (value, buttonLabel) => {
    await renderScreen(
      <Stepper label="Charge" value={value} min={-5} max={5} onChange={jest.fn()} />
    );

    expect(screen.getByLabelText(buttonLabel)).toBeDisabled();
  });
});

describe('Switch', () => {
  it('reports the opposite value', async () => {
    const onChange = jest.fn();
    await renderScreen(<Switch value accessibilityLabel="Box" onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Box', checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('SegmentedControl', () => {
  it('reports the value of the pressed segment', async () => {
    const onChange = jest.fn();
    const options = [
      { value: 'show', label: 'Show' },
      { value: 'paste', label: 'Paste' },
    ];
    await renderScreen(
      <SegmentedControl
        accessibilityLabel="Mode"
        options={options}
        value="show"
        onChange={onChange}
      />
    );

    fireEvent.press(screen.getByRole('radio', { name: 'Paste', checked: false }));

    expect(onChange).toHaveBeenCalledWith('paste');
  });
});

describe('Slider', () => {
  async function renderSlider(value: number) {
    const onChange = jest.fn();
    await renderScreen(
      <Slider
        accessibilityLabel="Time"
        value={value}
        min={0}
        max={900}
        step={2}
        onChange={onChange}
      />
    );
    return onChange;
  }

  function moveNativeThumb(fraction: number) {
    const nativeSlider = screen.UNSAFE_getByType(NativeSlider);
    fireEvent(nativeSlider, 'valueChange', Math.round(fraction * nativeSlider.props.maximumValue));
  }

  it('reports the step nearest to the native thumb', async () => {
    const onChange = await renderSlider(0);

    moveNativeThumb(0.5);

    expect(onChange).toHaveBeenCalledWith(450);
  });

  it('ignores an echo of its own position', async () => {
    const onChange = await renderSlider(446);

    moveNativeThumb(446 / 900);

    expect(onChange).not.toHaveBeenCalled();
  });

  it.each([
    ['increment', 300, 330],
    ['decrement', 300, 270],
    ['increment', 890, 900],
  ])(
    'answers the screen reader action %s at %d with %d',
    async (actionName, value, expectedValue) => {
      const onChange = await renderSlider(value);

      fireEvent(screen.getByLabelText('Time'), 'accessibilityAction', {
        nativeEvent: { actionName },
      });

      expect(onChange).toHaveBeenCalledWith(expectedValue);
    }
  );
});

describe('TextField', () => {
  it('announces its error', async () => {
    await renderScreen(<TextField label="Name" error="Enter a name" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });
});

describe('SearchField', () => {
  it('clears its text with the Clear button', async () => {
    const onChangeText = jest.fn();
    await renderScreen(
      <SearchField placeholder="Search" value="water" onChangeText={onChangeText} />
    );

    fireEvent.press(screen.getByLabelText('Clear search'));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('ReadoutPill', () => {
  it.each([
    [-123.4564, 'E −123.456 eV · t 1.250 ps · T 302 K'],
    [-0.0001, 'E 0.000 eV · t 1.250 ps · T 302 K'],
    [null, 'E – eV · t 1.250 ps · T 302 K'],
  ])('shows an energy of %p as "%s"', async (energyEv, expectedText) => {
    await renderScreen(<ReadoutPill energyEv={energyEv} timePs={1.25} temperatureK={301.6} />);

    expect(screen.getByTestId('readout')).toHaveTextContent(expectedText);
  });
});
