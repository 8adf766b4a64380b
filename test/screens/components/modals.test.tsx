import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ConfirmDialog } from '@/src/components/ui/ConfirmDialog';
import { InlineSheet } from '@/src/components/ui/InlineSheet';
import { ModalWindow } from '@/src/components/ui/ModalWindow';
import { Text } from '@/src/components/ui/Text';
import { advanceTime, renderScreen } from '@/test/support/render';

const SLIDE_DURATION_MS = 300;

describe('BottomSheet', () => {
  async function renderSheet(isOpen = true) {
    const onClose = jest.fn();
    await renderScreen(
      <BottomSheet isOpen={isOpen} title="View options" onClose={onClose}>
        <Text>Atom size</Text>
      </BottomSheet>
    );
    return onClose;
  }

  function dragSheet(translationY: number, velocityY: number) {
    const event = { translationY, velocityY };
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{}, event, event, event]);
  }

  it('renders nothing while closed', async () => {
    await renderSheet(false);

    expect(screen.queryByText('Atom size')).toBeNull();
  });

  it.each([
    ['the Close button', () => fireEvent.press(screen.getByLabelText('Close'))],
    ['the scrim', () => fireEvent.press(screen.getByTestId('scrim', { hidden: true }))],
    ['the back button', () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
    ['a long drag', () => dragSheet(600, 0)],
    ['a short, fast drag', () => dragSheet(20, 1500)],
  ])('closes through %s', async (_name, dismissSheet) => {
    const onClose = await renderSheet();

    dismissSheet();
    await advanceTime(SLIDE_DURATION_MS);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open when a tap on the scrim closes the keyboard', async () => {
    const onClose = await renderSheet();
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

    fireEvent.press(screen.getByTestId('scrim', { hidden: true }));
    await advanceTime(SLIDE_DURATION_MS);

    expect(onClose).not.toHaveBeenCalled();
  });

  it('stays open after a short, slow drag', async () => {
    const onClose = await renderSheet();

    dragSheet(20, 100);
    await advanceTime(SLIDE_DURATION_MS);

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('ModalWindow', () => {
  it('shares its native window with a dialog inside it', async () => {
    await renderScreen(
      <ModalWindow onDismiss={jest.fn()}>
        <ConfirmDialog
          isOpen
          title="Rename"
          confirmLabel="Rename"
          onConfirm={jest.fn()}
          onCancel={jest.fn()}
        />
      </ModalWindow>
    );

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });
});

describe('InlineSheet', () => {
  it('reports a height of 0 when it leaves the screen', async () => {
    const onHeightChange = jest.fn();
    const { unmount } = await renderScreen(
      <InlineSheet isOpen title="Timeline" onClose={jest.fn()} onHeightChange={onHeightChange}>
        <Text>Events</Text>
      </InlineSheet>
    );

    unmount();

    expect(onHeightChange).toHaveBeenLastCalledWith(0);
  });
});

describe('ConfirmDialog', () => {
  it.each([
    ['Delete', 'confirmed'],
    ['Cancel', 'cancelled'],
  ])('reports a press on %s as %s', async (buttonLabel, expectedOutcome) => {
    const outcomes: string[] = [];
    await renderScreen(
      <ConfirmDialog
        isOpen
        title="Delete “Lesson 1”?"
        confirmLabel="Delete"
        onConfirm={() => outcomes.push('confirmed')}
        onCancel={() => outcomes.push('cancelled')}
      />
    );

    fireEvent.press(screen.getByRole('button', { name: buttonLabel }));

    expect(outcomes).toEqual([expectedOutcome]);
  });
});
