import { act, fireEvent, screen } from '@testing-library/react-native';

import { getRunState } from '@/src/store/workspace';
import { createRecordingContext } from '@/test/support/glContext';
import { advanceTime, pressAndFlush, pressButton, setWindowSize } from '@/test/support/render';
import { renderWorkspace } from '@/test/support/workspaceScreen';
import { loadWater } from '@/test/support/workspaceStore';

async function renderWater(windowHeight = 844) {
  setWindowSize(390, windowHeight);
  const { services } = await renderWorkspace();
  fireEvent(screen.getByTestId('molecule-surface'), 'contextCreate', createRecordingContext());
  await act(async () => loadWater({ note: 'Heat it' }));
  return services;
}

it('pauses a run', async () => {
  await renderWater();
  pressButton('Run MD');

  await pressAndFlush('Share');

  expect(getRunState().status).toBe('paused');
});

it('offers no picture before its image has loaded', async () => {
  await renderWater();

  await pressAndFlush('Share');

  expect(screen.queryByLabelText('Share picture')).toBeNull();
});

it('shares the picture on a second try after a failed snapshot', async () => {
  const { encodeFrame, files } = await renderWater();
  jest.mocked(encodeFrame).mockRejectedValueOnce(new Error('E_GL_CANT_SAVE_SNAPSHOT'));
  await pressAndFlush('Share');

  await pressAndFlush('Try again');
  fireEvent(screen.getByTestId('view-image', { includeHiddenElements: true }), 'load');
  await pressAndFlush('Share picture');

  expect(files.sharePicture).toHaveBeenCalledWith('bondfire-view.png', expect.anything());
});

it('shares the table of a chart after a run', async () => {
  const { files } = await renderWater();
  pressButton('Run MD');
  await advanceTime(300);
  await pressAndFlush('Share');

  pressButton('Energy');
  await pressAndFlush('Share table');

  expect(files.shareTextFile).toHaveBeenCalledWith(
    'bondfire-energy.csv',
    expect.any(String),
    'csv'
  );
});

it('shares the set-up with its note, from the menu of a short phone', async () => {
  const { files } = await renderWater(640);
  pressButton('More');
  await pressAndFlush('Share');

  pressButton('Share set-up');
  await pressAndFlush('Share');

  expect(files.shareTextFile).toHaveBeenCalledWith(
    'bondfire-setup.xyz',
    expect.stringContaining('Heat it')
  );
});
