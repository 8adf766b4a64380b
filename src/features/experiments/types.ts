import type { PerceivedStructure } from '@/src/chemistry/subsystem';

/** An experiment asks for its input until `isStarted`, and keeps that input when it is reset. */
export interface ExperimentProps {
  /** The Workspace's atoms when the sheet opened. */
  workspace: PerceivedStructure;
  isStarted: boolean;
  onStart: () => void;
  onReset: () => void;
  /** Replaces the sheet's title until the next reset. */
  onTitleChange: (title: string) => void;
}
