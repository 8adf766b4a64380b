import { useLayoutEffect, useRef } from 'react';

import { useFrameLoop } from '@/src/features/viewer/hooks/useFrameLoop';
import type {
  Vibration,
  VibrationAnalysis,
} from '@/src/simulation/experiments/vibrations/analyzeVibrations';

import { showSheetFrame } from '../sheetScene';

/** In Å, of the atom that moves farthest. It is exaggerated so that a class can see it. */
const AMPLITUDE = 0.2;
/** On screen, a mode of higher wavenumber is faster, though not in proportion. */
const BASE_FREQUENCY_HZ = 0.7;
const FREQUENCY_HZ_PER_WAVENUMBER = 0.0004;

/** Oscillates the atoms of the mounted `SheetScene` along `mode`. Unmounting centres them. */
export function useModeAnimation(
  { positions, topology }: VibrationAnalysis,
  mode: Vibration,
  isPlaying: boolean
): void {
  const phaseRef = useRef(0);
  useLayoutEffect(() => () => showSheetFrame(positions, topology), [positions, topology]);

  useFrameLoop(isPlaying, elapsedMs => {
    const frequencyHz = BASE_FREQUENCY_HZ + FREQUENCY_HZ_PER_WAVENUMBER * mode.wavenumber;
    phaseRef.current += (2 * Math.PI * frequencyHz * elapsedMs) / 1000;
    const offset = AMPLITUDE * Math.sin(phaseRef.current);
    showSheetFrame(
      positions.map((coordinate, index) => coordinate + offset * mode.displacements[index]),
      topology
    );
  });
}
