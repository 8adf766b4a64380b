import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { ConfirmDialog } from '@/src/components/ui/ConfirmDialog';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/src/components/ui/doubleTapGuard';
import { ListRow } from '@/src/components/ui/ListRow';
import { SpeedButton } from '@/src/components/ui/SpeedButton';
import { advanceTime, renderScreen } from '@/test/support/render';

const TAP_INTERVAL_MS = 150;

const onPress = jest.fn();

async function tapElement(element: ReturnType<typeof screen.getByTestId>, pageX = 100) {
  fireEvent(element, 'pressIn', { nativeEvent: { pageX, pageY: 400 } });
  fireEvent.press(element);
  await advanceTime(TAP_INTERVAL_MS);
}

function DialogOverButton() {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Button label="Load" onPress={onPress} />
      <ConfirmDialog
        isOpen={isOpen}
        title="Delete it?"
        confirmLabel="Delete"
        onConfirm={closeDialog}
        onCancel={closeDialog}
      />
    </>
  );
}

afterEach(() => advanceTime(DOUBLE_TAP_TIMEOUT_MS));

describe('a button that a dialog has just uncovered', () => {
  beforeEach(async () => {
    await renderScreen(<DialogOverButton />);
    fireEvent.press(screen.getByLabelText('Open'));
    await tapElement(screen.getByLabelText('Delete'));
  });

  it('ignores the second half of a double tap', async () => {
    await tapElement(screen.getByLabelText('Load'), 108);

    expect(onPress).not.toHaveBeenCalled();
  });

  it('accepts an immediate tap at another position', async () => {
    await tapElement(screen.getByLabelText('Load'), 144);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts a tap after the timeout', async () => {
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await tapElement(screen.getByLabelText('Load'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

it('keeps a dialog open when the second tap hits its scrim', async () => {
  await renderScreen(<DialogOverButton />);

  await tapElement(screen.getByLabelText('Open'));
  await tapElement(screen.getByTestId('scrim', { includeHiddenElements: true }));

  expect(screen.getByText('Delete it?')).toBeOnTheScreen();
});

it('ignores the second tap on a button whose action has changed', async () => {
  function ReplayAction() {
    const [isReplaying, setIsReplaying] = useState(true);
    return isReplaying ? (
      <Button label="Show all atoms" onPress={() => setIsReplaying(false)} />
    ) : (
      <Button label="Continue from here" onPress={onPress} />
    );
  }
  await renderScreen(<ReplayAction />);

  await tapElement(screen.getByLabelText('Show all atoms'));
  await tapElement(screen.getByLabelText('Continue from here'));

  expect(onPress).not.toHaveBeenCalled();
});

it.each([
  { name: 'button', control: <Button label="Load" onPress={onPress} /> },
  { name: 'row', control: <ListRow title="Load" onPress={onPress} /> },
  {
    name: 'card',
    control: (
      <Card accessibilityLabel="Load" onPress={onPress}>
        {null}
      </Card>
    ),
  },
])('takes a double tap on a $name that is still on screen as one press', async ({ control }) => {
  await renderScreen(control);

  await tapElement(screen.getByLabelText('Load'));
  await tapElement(screen.getByLabelText('Load'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts repeated taps on one control', async () => {
  function SpeedControl() {
    const [speed, setSpeed] = useState(1);
    return <SpeedButton label="Speed" speed={speed} onPress={() => setSpeed(2 * speed)} />;
  }
  await renderScreen(<SpeedControl />);

  await tapElement(screen.getByLabelText('Speed 1×'));
  await tapElement(screen.getByLabelText('Speed 2×'));

  expect(screen.getByLabelText('Speed 4×')).toBeOnTheScreen();
});
