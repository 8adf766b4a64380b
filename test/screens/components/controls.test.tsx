import { fireEvent, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { ReadoutPill } from '@/src/components/ui/ReadoutPill';
import { SearchField } from '@/src/components/ui/SearchField';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { Stepper } from '@/src/components/ui/Stepper';
import { Switch } from '@/src/components/ui/Switch';
import { TextField } from '@/src/components/ui/TextField';
import { renderScreen } from '@/test/support/render';

describe('Button', () => {
  it('gives the platform’s own haptic on press', async () => {
    await renderScreen(<Button label="Relax" onPress={jest.fn()} />);

    fireEvent.press(screen.getByRole('button', { name: 'Relax' }));

    expect(selectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
    expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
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
