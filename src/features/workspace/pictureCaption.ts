import { formatAtomCount, formatPressure } from '@/src/chemistry/labels';
import { findMoleculeNames } from '@/src/chemistry/library';
import { describeMeasurement } from '@/src/chemistry/measurement';
import { describeNetReaction } from '@/src/features/timeline/logRows';
import type { Species } from '@/src/features/timeline/speciesList';
import { selectPressureBar } from '@/src/store/recording';
import { selectReadout, type WorkspaceState } from '@/src/store/workspace';

const MAX_TITLE_SPECIES_COUNT = 3;

/** Returns a text such as `H₂O · Water`, or `8 H₂ + 4 O₂ + H₂O and 2 more`. */
export function formatPictureTitle(speciesList: readonly Species[]): string {
  const listedSpecies = speciesList.slice(0, MAX_TITLE_SPECIES_COUNT);
  const mixture = listedSpecies.map(species => species.label).join(' + ');
  if (speciesList.length > listedSpecies.length) {
    return `${mixture} and ${speciesList.length - listedSpecies.length} more`;
  }
  const name = speciesList.length === 1 ? findMoleculeNames(speciesList[0].key)?.name : undefined;
  return name === undefined ? mixture : `${mixture} · ${name}`;
}

/** Returns the conditions of the frame on display, its measurement and the run's net reaction. */
export function formatPictureCaption(
  state: WorkspaceState,
  measuredAtoms: readonly number[]
): string {
  const { system, recording, recordedFrame } = state;
  const { timePs, temperatureK } = selectReadout(state);
  const pressureBar = selectPressureBar(state);

  const conditions = [
    timePs > 0
      ? `${timePs.toFixed(2)} ps · ${temperatureK.toFixed(0)} K`
      : formatAtomCount(system.atoms.length),
    pressureBar !== null && formatPressure(pressureBar),
    measuredAtoms.length > 0 &&
      describeMeasurement(measuredAtoms.map(index => system.atoms[index])),
  ];
  const firstLine = conditions.filter(Boolean).join(' · ');

  // The net reaction describes the end of the run, not an earlier frame.
  const netReaction = recording && !recordedFrame && describeNetReaction(recording);
  return netReaction ? `${firstLine}\n${netReaction}` : firstLine;
}
