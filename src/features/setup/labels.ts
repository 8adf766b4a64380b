import { formatAtomCount, formatCharge } from '@/src/chemistry/labels';
import type { Setup, SetupSettings } from '@/src/chemistry/system';

/** Returns a line such as `300 K · 10 Å box · charge −1 · fast`, which wraps between settings. */
export function formatSettings(settings: SetupSettings): string {
  return [
    `${settings.targetTemperature} K`,
    settings.boxEnabled ? `${settings.boxLength} Å box` : 'no box',
    `charge ${formatCharge(settings.charge)}`,
    ...(settings.isInsulated ? ['insulated'] : []),
    ...(settings.speed === 'normal' ? [] : [settings.speed]),
  ]
    .map(setting => setting.replaceAll(' ', '\u00A0'))
    .join(' · ');
}

export function describeSetup(setup: Setup): string {
  return `${formatAtomCount(setup.structure.elements.length)} · ${formatSettings(setup)}`;
}
