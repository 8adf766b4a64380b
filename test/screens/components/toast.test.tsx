import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, View } from 'react-native';

import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { showToast } from '@/src/store/toast';
import { advanceTime, renderScreen } from '@/test/support/render';

it('removes a toast after its timeout', async () => {
  await renderScreen(<View />);
  act(() => showToast('Copied'));
  expect(screen.getByText('Copied')).toBeOnTheScreen();

  await advanceTime(4000);

  expect(screen.queryByText('Copied')).toBeNull();
});

it('restarts the timeout when the same message is shown again', async () => {
  await renderScreen(<View />);
  act(() => showToast('Copied'));
  await advanceTime(3000);

  act(() => showToast('Copied'));
  await advanceTime(3000);

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

it('keeps a toast that the pressed action shows', async () => {
  await renderScreen(<View />);
  act(() =>
    showToast('Added 4 H', { action: { label: 'Undo', onPress: () => showToast('Undone') } })
  );

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByText('Undone')).toBeOnTheScreen();
});

it('shows a toast only inside the modal while one is open', async () => {
  await renderScreen(
    <BottomSheet isOpen title="Rename" onClose={jest.fn()}>
      <View />
    </BottomSheet>
  );

  act(() => showToast('Could not save'));

  expect(screen.getAllByTestId('toast')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByTestId('toast')).toBeOnTheScreen();
});
