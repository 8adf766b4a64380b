import { act } from '@testing-library/react-native';
import { useEffect, useState } from 'react';

import { createStructure } from '@/src/chemistry/structure';
import { createAtoms, EMPTY_SYSTEM, type SystemState } from '@/src/chemistry/system';
import { useEngineClient } from '@/src/context/engine';
import { SpeciesChips } from '@/src/features/timeline/components/SpeciesChips';
import { TimelineSheet } from '@/src/features/timeline/components/TimelineSheet';
import { connectEngine } from '@/src/store/connectEngine';
import { loadSystem } from '@/src/store/history';
import { pauseRun, startRun } from '@/src/store/run';

import { fireSliderChange } from './gestures';
import { advanceTime, renderScreen, setWindowSize } from './render';

/** A distant Cl₂ at rest, and an H₂ with 1.5 eV of kinetic energy in the Morse well of 1 eV. */
export const DISSOCIATING_SYSTEM: SystemState = {
  ...EMPTY_SYSTEM,
  targetTemperature: 0,
  atoms: createAtoms(
    createStructure([
      ['Cl', -1, 20, 0],
      ['Cl', 1, 20, 0],
      ['H', -0.37, 0, 0],
      ['H', 0.37, 0, 0],
    ]),
    [0, 0, 0, 0, 0, 0, -120, 0, 0, 120, 0, 0]
  ),
};

function TimelineScreen() {
  const client = useEngineClient();
  const [isOpen, setIsOpen] = useState(true);
  useEffect(() => connectEngine(client), [client]);
  return (
    <>
      <SpeciesChips />
      <TimelineSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** Renders the chips and the open sheet, with `system` loaded and the thermostat off. */
export async function renderTimeline(system = DISSOCIATING_SYSTEM, windowHeight = 844) {
  setWindowSize(390, windowHeight);
  const view = await renderScreen(<TimelineScreen />);
  await performAction(() => loadSystem({ ...system, isInsulated: true }, 'Load'));
  return view;
}

/** Like `renderTimeline`, paused after a second of dynamics. */
export async function renderRecordedRun(system?: SystemState, windowHeight?: number) {
  const view = await renderTimeline(system, windowHeight);
  await performAction(startRun);
  await advanceTime(1000);
  await performAction(pauseRun);
  return view;
}

export async function performAction(action: () => void): Promise<void> {
  await act(async () => action());
}

export function scrubToFrame(frameIndex: number): Promise<void> {
  return performAction(() => fireSliderChange('Time', frameIndex));
}
