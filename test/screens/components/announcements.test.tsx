import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Notice } from '@/src/components/ui/Notice';
import { TextField } from '@/src/components/ui/TextField';
import { renderScreen } from '@/test/support/render';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

describe.each([
  [
    'a notice',
    <Notice key="notice" title="No room" message="Delete one." />,
    'No room. Delete one.',
  ],
  [
    'a field’s error',
    <TextField key="field" label="Name" error="Enter a name." />,
    'Enter a name.',
  ],
])('%s', (_name, element, expectedText) => {
  it('is announced on iOS only, which has no live regions', async () => {
    await renderScreen(element);

    const announcedTexts = announce.mock.calls.map(([text]) => text);
    expect(announcedTexts).toEqual(Platform.OS === 'ios' ? [expectedText] : []);
  });

  it('is a live region', async () => {
    await renderScreen(element);

    expect(screen.root.findAllByProps({ 'aria-live': 'polite' })).not.toHaveLength(0);
  });
});
