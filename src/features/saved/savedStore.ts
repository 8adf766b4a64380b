import { create } from 'zustand';

import type { SystemState } from '@/src/chemistry/system';
import { createSavedStructureList, type SavedStructure } from '@/src/storage/savedStructures';
import { createTaskQueue } from '@/src/storage/taskQueue';
import { showToast } from '@/src/store/toast';

import { createSavedStructure } from './savedSystem';

type SavedList = readonly SavedStructure[];

interface SavedState {
  status: 'loading' | 'ready' | 'unreadable';
  /** Newest first. */
  structures: SavedList;
  /** The last write failed, so `structures` is ahead of the storage. */
  hasUnwrittenChanges: boolean;
}

/** A refused update leaves the list unchanged; `message` is for the user. */
export type UpdateResult = { ok: true } | { ok: false; message: string };

const REFUSAL_MESSAGES = {
  blocked: 'Your saved structures couldn’t be read, so nothing was changed. Try again.',
  invalid: 'This structure can’t be saved. Undo the last change and try again.',
  tooLarge: 'There is no room for more saved structures. Delete one first.',
};

const storedList = createSavedStructureList();

// Each update starts from the list that the previous one left.
const enqueueTask = createTaskQueue();

export const useSavedStore = create<SavedState>(() => ({
  status: 'loading',
  structures: [],
  hasUnwrittenChanges: false,
}));

export function restoreSavedStructures(): Promise<void> {
  return enqueueTask(ensureListIsRead);
}

export function saveStructure(name: string, system: SystemState): Promise<UpdateResult> {
  return updateList(list => [createSavedStructure(name, system), ...list]);
}

export function renameStructure(id: string, name: string): Promise<UpdateResult> {
  const updatedAt = new Date().toISOString();
  return updateList(list =>
    list.map(saved => (saved.id === id ? { ...saved, name, updatedAt } : saved))
  );
}

export function deleteStructure(id: string): Promise<UpdateResult> {
  return updateList(list => list.filter(saved => saved.id !== id));
}

export function retryWrite(): Promise<UpdateResult> {
  return updateList(list => list);
}

/** After one successful read, the list in memory is authoritative. */
async function ensureListIsRead(): Promise<void> {
  if (useSavedStore.getState().status === 'ready') {
    return;
  }
  const { status, value } = await storedList.read();
  useSavedStore.setState({
    status: status === 'failed' ? 'unreadable' : 'ready',
    structures: [...value].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
  });
  if (status === 'failed') {
    showToast('Couldn’t read your saved structures', { tone: 'error' });
  } else if (status === 'corrupt') {
    showToast('Some saved structures were damaged and couldn’t be read', { tone: 'error' });
  }
}

function updateList(computeList: (list: SavedList) => SavedList): Promise<UpdateResult> {
  return enqueueTask(async () => {
    await ensureListIsRead();
    const structures = computeList(useSavedStore.getState().structures);
    const writeStatus = await storedList.write(structures);
    if (writeStatus === 'blocked') {
      useSavedStore.setState({ status: 'unreadable' });
    }
    if (writeStatus !== 'ok' && writeStatus !== 'failed') {
      return { ok: false, message: REFUSAL_MESSAGES[writeStatus] };
    }
    useSavedStore.setState({ structures, hasUnwrittenChanges: writeStatus === 'failed' });
    if (writeStatus === 'failed') {
      showToast('Couldn’t write to this device’s storage', { tone: 'error' });
    }
    return { ok: true };
  });
}
