import type { TutorialId } from '@/src/features/learn/videoDefinitions';

import type { Scenario } from '../recordVideo';
import { BREAK_A_BOND } from './breakABond';
import { FIND_A_MOLECULE } from './findAMolecule';
import { FIRST_MOLECULE } from './firstMolecule';
import { FOLLOW_A_REACTION } from './followAReaction';
import { HEAT_IS_MOTION } from './heatIsMotion';
import { PREPARE_A_LESSON } from './prepareALesson';
import { RUN_AN_EXPERIMENT } from './runAnExperiment';

export const TUTORIAL_SCENARIOS: Record<TutorialId, Scenario> = {
  'first-molecule': FIRST_MOLECULE,
  'heat-is-motion': HEAT_IS_MOTION,
  'break-a-bond': BREAK_A_BOND,
  'find-a-molecule': FIND_A_MOLECULE,
  'follow-a-reaction': FOLLOW_A_REACTION,
  'run-an-experiment': RUN_AN_EXPERIMENT,
  'prepare-a-lesson': PREPARE_A_LESSON,
};
