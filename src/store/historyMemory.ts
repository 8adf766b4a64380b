import { sumByteLengths } from '@/src/engine/recording/memory';
import { listRecordingParts, MAX_RECORDING_BYTES } from '@/src/engine/recording/recording';

import type { HistoryEntry } from './workspace';

/** Limits the time that an edit spends counting. */
const MAX_RECORDING_COUNT = 30;

/**
 * Returns `undoStack` with as many of its newest recordings as fit in MAX_RECORDING_BYTES. Undo and
 * Redo only exchange recordings with the Workspace, so only a new entry can add memory.
 */
export function dropOldestRecordings(undoStack: readonly HistoryEntry[]): readonly HistoryEntry[] {
  const newestFirst = new Set(undoStack.flatMap(entry => entry.point.recording ?? []).reverse());
  const recordings = [...newestFirst];
  const countedParts = new Set<object>();
  let byteLength = 0;
  const overflowIndex = recordings.findIndex((recording, index) => {
    const newParts = listRecordingParts(recording).filter(part => !countedParts.has(part));
    newParts.forEach(part => countedParts.add(part));
    byteLength += sumByteLengths(newParts);
    return index === MAX_RECORDING_COUNT || byteLength > MAX_RECORDING_BYTES;
  });
  if (overflowIndex === -1) {
    return undoStack;
  }
  const droppedRecordings = recordings.slice(overflowIndex);
  return undoStack.map(({ point, ...entry }) => {
    const isDropped = point.recording !== null && droppedRecordings.includes(point.recording);
    return { ...entry, point: isDropped ? { ...point, recording: null } : point };
  });
}
