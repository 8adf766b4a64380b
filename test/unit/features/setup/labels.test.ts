import { EMPTY_SYSTEM } from '@/src/chemistry/system';
import { formatSettings } from '@/src/features/setup/labels';

it('summarises the settings', () => {
  const settings = { ...EMPTY_SYSTEM, charge: -1, boxEnabled: true, boxLength: 10 };

  expect(formatSettings(settings)).toBe('300 K · 10 Å box · charge −1');
});

it('names the options that differ from their defaults', () => {
  expect(formatSettings({ ...EMPTY_SYSTEM, isInsulated: true, speed: 'fast' })).toBe(
    '300 K · no box · charge 0 · insulated · fast'
  );
});
