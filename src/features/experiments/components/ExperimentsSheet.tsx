import { useState, type ComponentType } from 'react';

import type { PerceivedStructure } from '@/src/chemistry/subsystem';
import {
  AnalysisSheet,
  type AnalysisSheetHostProps,
} from '@/src/features/molecule/components/AnalysisSheet';
import { SheetScene } from '@/src/features/molecule/components/SheetScene';
import { workspaceSceneStore } from '@/src/store/scene';
import { triggerSpark } from '@/src/store/spark';

import type { ExperimentProps } from '../types';
import { EnthalpyExperiment } from './EnthalpyExperiment';
import { ExperimentRow, type ExperimentSummary } from './ExperimentRow';
import { PathExperiment } from './PathExperiment';
import { ScanExperiment } from './ScanExperiment';
import { VibrationExperiment } from './VibrationExperiment';

interface Experiment extends ExperimentSummary {
  Content: ComponentType<ExperimentProps>;
}

const EXPERIMENTS: readonly Experiment[] = [
  {
    title: 'Energy curve',
    description: 'Stretch, bend or twist a molecule',
    icon: 'trending-up',
    gradient: 'blue',
    Content: ScanExperiment,
  },
  {
    title: 'Guide a reaction',
    description: 'Choose bonds to make and break',
    icon: 'git-merge',
    gradient: 'purple',
    Content: PathExperiment,
  },
  {
    title: 'Reaction energy',
    description: 'Does it give out heat or take it in?',
    icon: 'bar-chart-2',
    gradient: 'green',
    Content: EnthalpyExperiment,
  },
  {
    title: 'Vibrations',
    description: 'See it shake, and its spectrum',
    icon: 'radio',
    gradient: 'cyan',
    Content: VibrationExperiment,
  },
];

const SPARK: ExperimentSummary = {
  title: 'Spark',
  description: 'Split a bond to start a reaction',
  icon: 'zap',
  gradient: 'orange',
};

/** Experiments on the atoms that the Workspace shows when it mounts. The run must be paused. */
export function ExperimentsSheet(sheetProps: AnalysisSheetHostProps) {
  const [workspace] = useState<PerceivedStructure>(workspaceSceneStore.getState);
  const [experiment, setExperiment] = useState<Experiment>();
  const [isStarted, setIsStarted] = useState(false);
  const [resultTitle, setResultTitle] = useState<string>();

  function resetExperiment(): void {
    setIsStarted(false);
    setResultTitle(undefined);
  }

  function sparkWorkspace(): void {
    sheetProps.onClose();
    void triggerSpark();
  }

  const goBack = isStarted ? resetExperiment : () => setExperiment(undefined);
  return (
    <AnalysisSheet
      {...sheetProps}
      title={resultTitle ?? experiment?.title ?? 'Experiments'}
      isExpanded={resultTitle !== undefined}
      onBack={experiment && goBack}
    >
      {experiment ? (
        <experiment.Content
          workspace={workspace}
          isStarted={isStarted}
          onStart={() => setIsStarted(true)}
          onReset={resetExperiment}
          onTitleChange={setResultTitle}
        />
      ) : (
        <>
          <SheetScene scene={workspace} />
          {EXPERIMENTS.map(item => (
            <ExperimentRow key={item.title} experiment={item} onPress={() => setExperiment(item)} />
          ))}
          <ExperimentRow experiment={SPARK} onPress={sparkWorkspace} />
        </>
      )}
    </AnalysisSheet>
  );
}
