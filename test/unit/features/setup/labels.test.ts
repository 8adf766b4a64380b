import { EMPTY_SYSTEM } from '@/src/chemistry/system';
import { formatSettings } from '@/src/features/setup/labels';

it('summarises the settings, with no line break inside one', () => {
  const settings = { ...EMPTY_SYSTEM, charge: -1, boxEnabled: true, boxLength: 10 };

  expect(formatSettings(settings)).toBe('300\u00A0K · 10\u00A0Å\u00A0box · charge\u00A0−1');
});

it('names the options that differ from their defaults', () => {
  expect(formatSettings({ ...EMPTY_SYSTEM, isInsulated: true, speed: 'fast' })).toBe(
    '300\u00A0K · no\u00A0box · charge\u00A00 · insulated · fast'
  );
});
