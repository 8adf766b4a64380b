// The XYZ sheet on the phone's own services. Each mock returns what its library's types and native
// source specify.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';

import { createSystem } from '@/src/chemistry/system';
import { MAX_XYZ_TEXT_LENGTH, parseTrustedXyz } from '@/src/chemistry/xyz';
import { createDeviceServices } from '@/src/context/deviceServices';
import { XyzSheet } from '@/src/features/xyz/components/XyzSheet';
import { loadSystem } from '@/src/store/history';
import { WATER_XYZ } from '@/test/fixtures/xyz';
import { pressAndFlush, renderRoutes } from '@/test/support/render';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DRAFT = 'my draft';
const { files } = createDeviceServices('https://videos.test');

function expectToast(expectedText: RegExp) {
  expect(screen.getByTestId('toast')).toHaveTextContent(expectedText);
}

function expectDraft(expectedText: string) {
  expect(screen.getByLabelText('XYZ text')).toHaveProp('value', expectedText);
}

function typeDraft() {
  fireEvent.press(screen.getByRole('radio', { name: 'Paste' }));
  fireEvent.changeText(screen.getByLabelText('XYZ text'), DRAFT);
}

beforeEach(async () => {
  loadSystem(createSystem(parseTrustedXyz(WATER_XYZ)), 'Set up');
  await renderRoutes({ index: () => null, xyz: XyzSheet }, { services: { files } });
  await act(async () => router.push('/xyz'));
});

describe('the file picker', () => {
  async function openFile(content: string | Uint8Array) {
    const file = new File(Paths.cache, 'picked.xyz');
    file.create({ overwrite: true });
    await file.write(content);
    const assets = [{ uri: file.uri, name: file.name, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
    await pressAndFlush('Open file');
  }

  beforeEach(typeDraft);

  it('decodes a file as UTF-8, without its byte order mark', async () => {
    await openFile('\uFEFF1\nin Ångström\nO 0 0 0');

    expectDraft('1\nin Ångström\nO 0 0 0');
  });

  it('keeps the atoms of a file whose comment is not UTF-8', async () => {
    await openFile(Uint8Array.from(Buffer.from('1\nin Å\nO 0 0 0', 'latin1')));

    expectDraft('1\nin \uFFFD\nO 0 0 0');
  });

  it('refuses an oversized file', async () => {
    await openFile(new Uint8Array(MAX_XYZ_TEXT_LENGTH + 1));

    expectToast(/larger than 5 MB/);
    expectDraft(DRAFT);
  });

  it('keeps the draft silently when it is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

    await pressAndFlush('Open file');

    expect(screen.queryByTestId('toast')).toBeNull();
    expectDraft(DRAFT);
  });

  it('reports a document that the system cannot provide', async () => {
    jest
      .mocked(getDocumentAsync)
      .mockRejectedValueOnce(new Error('Failed to read the selected document.'));

    await pressAndFlush('Open file');

    expectToast(/Couldn’t open that file/);
    expectDraft(DRAFT);
  });

  it('reports a file that cannot be read after it was picked', async () => {
    jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('ENOENT'));

    await openFile(WATER_XYZ);

    expectToast(/Couldn’t open that file/);
    expectDraft(DRAFT);
  });
});

describe('the share sheet', () => {
  it('receives a plain text file with the structure', async () => {
    await pressAndFlush('Share');

    const [[uri, options]] = jest.mocked(shareAsync).mock.calls;
    expect(parseTrustedXyz(await new File(uri).text())).toEqual(parseTrustedXyz(WATER_XYZ));
    expect(options).toEqual({ mimeType: 'text/plain', UTI: 'public.plain-text' });
  });

  it('opens again after a cancellation, which resolves like a success', async () => {
    await pressAndFlush('Share');
    await pressAndFlush('Share');

    expect(shareAsync).toHaveBeenCalledTimes(2);
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  it('reports a refusal', async () => {
    jest
      .mocked(shareAsync)
      .mockRejectedValueOnce(new Error('Another share request is being processed now.'));

    await pressAndFlush('Share');

    expectToast(/Couldn’t share the file/);
  });

  it('stays closed, with a message, when the disk is full', async () => {
    jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressAndFlush('Share');

    expect(shareAsync).not.toHaveBeenCalled();
    expectToast(/Couldn’t share the file/);
  });
});

describe('the clipboard', () => {
  it('reports a copy that resolves to false', async () => {
    jest.mocked(setStringAsync).mockResolvedValueOnce(false);

    await pressAndFlush('Copy');

    expectToast(/Couldn’t copy/);
  });

  it('keeps the draft when iOS denies the paste, which resolves to an empty string', async () => {
    jest.mocked(getStringAsync).mockResolvedValueOnce('');
    typeDraft();

    await pressAndFlush('Paste from clipboard');

    expectToast(/no text on the clipboard/);
    expectDraft(DRAFT);
  });

  it('keeps the draft when the read is rejected', async () => {
    jest.mocked(getStringAsync).mockRejectedValueOnce(new Error('ERR_CLIPBOARD_UNAVAILABLE'));
    typeDraft();

    await pressAndFlush('Paste from clipboard');

    expectToast(/Couldn’t read the clipboard/);
    expectDraft(DRAFT);
  });
});
