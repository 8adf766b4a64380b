import type { TileGradientName } from '@/constants/Colors';
import { getLibraryMolecule } from '@/src/chemistry/library';
import type { Structure } from '@/src/chemistry/structure';
import { createSystem, EMPTY_SYSTEM, type SystemState } from '@/src/chemistry/system';
import { getExample } from '@/src/features/examples/catalog';
import { createExampleSystem } from '@/src/features/examples/example';

import {
  CHLOROMETHANE,
  HYDROGEN_AND_CHLORINE,
  HYDROGEN_CHLORIDE_AND_ETHENE,
  WATER_PAIR,
} from './structures';

/** What is known about a video before it is recorded. The recording script also reads this. */
export interface VideoDefinition {
  /** Also the name of the MP4 file. */
  id: string;
  title: string;
  poster: { gradient: TileGradientName; structure: Structure };
  /** The system on the video's first frame, which "Try it" loads. */
  createStartingSystem(): SystemState;
}

/** Drops the example's note, which the captions replace, and Fast speed, which cannot be recorded. */
function createVideoSystem(exampleId: string): SystemState {
  return { ...createExampleSystem(getExample(exampleId)), note: '', speed: 'normal' };
}

/** Bundled from assets/videos. */
export const TUTORIAL_DEFINITIONS = [
  {
    id: 'first-molecule',
    title: 'Build your first molecule',
    poster: { gradient: 'blue', structure: getLibraryMolecule('Ethanol').structure },
    createStartingSystem: () => EMPTY_SYSTEM,
  },
  {
    id: 'heat-is-motion',
    title: 'Heat is motion',
    poster: { gradient: 'orange', structure: WATER_PAIR },
    createStartingSystem: () => ({
      ...createVideoSystem('evaporating-drop'),
      boxEnabled: true,
      boxLength: 12,
      targetTemperature: 30,
    }),
  },
  {
    id: 'break-a-bond',
    title: 'Break a bond',
    poster: { gradient: 'cyan', structure: CHLOROMETHANE },
    createStartingSystem: () => createSystem(CHLOROMETHANE),
  },
  {
    id: 'find-a-molecule',
    title: 'Find it in the library',
    poster: { gradient: 'green', structure: getLibraryMolecule('Caffeine').structure },
    createStartingSystem: () => EMPTY_SYSTEM,
  },
  {
    id: 'follow-a-reaction',
    title: 'Follow a reaction',
    poster: { gradient: 'purple', structure: HYDROGEN_AND_CHLORINE },
    createStartingSystem: () => createVideoSystem('hydrogen-chloride'),
  },
  {
    id: 'run-an-experiment',
    title: 'Run an experiment',
    poster: { gradient: 'orange', structure: HYDROGEN_CHLORIDE_AND_ETHENE },
    createStartingSystem: () => createSystem(HYDROGEN_CHLORIDE_AND_ETHENE),
  },
  {
    id: 'prepare-a-lesson',
    title: 'Prepare a lesson',
    poster: { gradient: 'green', structure: getLibraryMolecule('Benzene').structure },
    createStartingSystem: () => createVideoSystem('benzene'),
  },
] as const satisfies readonly VideoDefinition[];

/** Streamed from static/videos. Each `id` is also that of an example and its guided reaction. */
export const WALKTHROUGH_DEFINITIONS = [
  {
    id: 'water-formation',
    title: 'How water forms',
    poster: { gradient: 'cyan', structure: getLibraryMolecule('Water').structure },
    createStartingSystem: () => createVideoSystem('water-formation'),
  },
  {
    id: 'diels-alder',
    title: 'Diels-Alder reaction',
    poster: { gradient: 'purple', structure: getLibraryMolecule('Cyclohexene').structure },
    createStartingSystem: () => createVideoSystem('diels-alder'),
  },
  {
    id: 'lactide-formation',
    title: 'Lactic acid to lactide',
    poster: { gradient: 'green', structure: getLibraryMolecule('Lactide').structure },
    createStartingSystem: () => createVideoSystem('lactide-formation'),
  },
] as const satisfies readonly VideoDefinition[];

export type TutorialId = (typeof TUTORIAL_DEFINITIONS)[number]['id'];
export type WalkthroughId = (typeof WALKTHROUGH_DEFINITIONS)[number]['id'];
