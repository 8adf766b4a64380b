import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { router, Stack } from 'expo-router';
import { shareAsync } from 'expo-sharing';

import { createFakePotential } from '@/dev/potential.fake';
import { createDeviceServices } from '@/src/context/deviceServices';
import { SavedScreen } from '@/src/features/saved/components/SavedScreen';
import { useWorkspaceLifecycle } from '@/src/features/workspace/hooks/useWorkspaceLifecycle';
import { XyzSheet } from '@/src/features/xyz/components/XyzSheet';
import { startRun } from '@/src/store/run';
import { InProcessTransport } from '@/test/support/InProcessTransport';
import { advanceTime, pressAndFlush, renderRoutes } from '@/test/support/render';

/** Each text that the user supplies holds this word, which no escaping would alter. */
const MARKER = 'marker';
const STRUCTURE_NAME = `../${MARKER}");</script>`;
const PICKED_FILE = { name: `../${MARKER}.xyz`, uri: 'file:///picked', lastModified: 0 };

const mockFileText = `1\n</script><script>${MARKER}()</script> ../../${MARKER}\nC 0 0 0\n`;
const mockWriteFile = jest.fn<void, [uri: string]>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments: string[]) {
    const uri = segments.join('/');
    return {
      uri,
      size: mockFileText.length,
      bytes: async () => new TextEncoder().encode(mockFileText),
      create: () => {},
      write: () => mockWriteFile(uri),
    };
  },
}));

function Layout() {
  useWorkspaceLifecycle();
  return <Stack />;
}

/** Imports the picked file, saves it under STRUCTURE_NAME, and loads that saved structure. */
async function importSaveAndLoad(engineTransport = new InProcessTransport(createFakePotential())) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [PICKED_FILE] });
  const { files } = createDeviceServices('https://videos.test');
  await renderRoutes(
    { _layout: Layout, index: SavedScreen, xyz: XyzSheet },
    { services: { engineTransport, files } }
  );
  act(() => router.push('/xyz'));
  await pressAndFlush('Open file');
  await pressAndFlush('Replace');
  await pressAndFlush('Save current');
  fireEvent.changeText(screen.getByLabelText('Name'), STRUCTURE_NAME);
  await pressAndFlush('Save');
  await pressAndFlush(/^Load /);
}

it('sends the engine no structure name, XYZ comment or file name', async () => {
  const transport = new InProcessTransport(createFakePotential());
  const send = jest.spyOn(transport, 'send');
  await importSaveAndLoad(transport);

  act(startRun);
  await advanceTime(50);

  const sentText = send.mock.calls.join();
  expect(sentText).toContain('"type":"start"');
  expect(sentText).not.toContain(MARKER);
});

it('shares a file at a path that holds no text from the user', async () => {
  await importSaveAndLoad();
  act(() => router.push('/xyz'));

  await pressAndFlush('Share');

  const expectedUri = 'file:///cache/bondfire-structure.xyz';
  expect(mockWriteFile.mock.calls).toEqual([[expectedUri]]);
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, expect.anything());
});
