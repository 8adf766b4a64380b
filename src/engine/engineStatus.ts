import type { UnavailableCause } from './protocol';

export type EngineStatus =
  { state: 'starting' } | { state: 'ready' } | { state: 'unavailable'; cause: UnavailableCause };

const CAUSE_DESCRIPTIONS: Record<UnavailableCause, string> = {
  noWebAssembly:
    'Lockdown Mode blocks the simulation. Exclude Bondfire in Settings, under Privacy & Security, Lockdown Mode.',
  outdatedWebView:
    'This device’s web engine is too old for the simulation. Update Android System WebView, or iOS.',
  referenceMismatch:
    'This device’s web engine calculates the forces wrongly. Update iOS, or Android System WebView.',
  timeout: 'The simulation took too long to start.',
  terminated: 'The simulation keeps stopping. Closing other apps may help.',
  loadFailed: 'The simulation could not be loaded.',
};

/** Returns the cause and its remedy in the user's words. */
export function describeUnavailableCause(cause: UnavailableCause): string {
  return CAUSE_DESCRIPTIONS[cause];
}
