import { create } from 'zustand';

import type { Setup } from '@/src/chemistry/system';
import { createSavedStructureList, type SavedStructure } from '@/src/storage/savedStructures';
import type { ReadStatus } from '@/src/storage/storedValue';
import { isSameName } from '@/src/storage/structureName';
import { createTaskQueue } from '@/src/storage/taskQueue';
import { showToast } from '@/src/store/toast';

import { createSavedStructure, encodeSetup } from './savedSetup';

type SavedList = readonly SavedStructure[];

interface SavedState {
  /** A `readOnly` list was recovered from a corrupt value, which has no backup yet. */
  status: 'loading' | 'ready' | 'readOnly' | 'unreadable';
  /** Newest first. */
  structures: SavedList;
  /** The last write failed, so `structures` is ahead of the storage. */
  hasUnwrittenChanges: boolean;
}

/** A refusal leaves the list unchanged. */
interface Refusal {
  ok: false;
  /** For the user. */
  message: string;
  /** The structure that already has the requested name. */
  duplicate?: SavedStructure;
}

export type UpdateResult = { ok: true; isWritten: boolean } | Refusal;

const STATUS_AFTER_READ: Record<ReadStatus, SavedState['status']> = {
  ok: 'ready',
  corrupt: 'ready',
  backupFailed: 'readOnly',
  failed: 'unreadable',
};

const REFUSAL_MESSAGES = {
  blocked: 'Storage is unavailable, so nothing was changed. Try again.',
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

export function saveStructure(name: string, setup: Setup): Promise<UpdateResult> {
  return updateList(
    list => refuseDuplicateName(name, list) ?? [createSavedStructure(name, setup), ...list]
  );
}

/** Replaces the set-up, and keeps the name and the position in the list. */
export function updateStructure(id: string, setup: Setup): Promise<UpdateResult> {
  return updateList(list => changeRecord(list, id, encodeSetup(setup)));
}

export function renameStructure(id: string, name: string): Promise<UpdateResult> {
  return updateList(list => {
    const others = list.filter(saved => saved.id !== id);
    return refuseDuplicateName(name, others) ?? changeRecord(list, id, { name });
  });
}

export function setStructureNote(id: string, note: string): Promise<UpdateResult> {
  return updateList(list => changeRecord(list, id, { note }));
}

export function deleteStructure(id: string): Promise<UpdateResult> {
  return updateList(list => list.filter(saved => saved.id !== id));
}

export function retryWrite(): Promise<UpdateResult> {
  return updateList(list => list);
}

function changeRecord(list: SavedList, id: string, changes: Partial<SavedStructure>): SavedList {
  const updatedAt = new Date().toISOString();
  return list.map(saved => (saved.id === id ? { ...saved, ...changes, updatedAt } : saved));
}

/** Returns `undefined` when no structure in `list` has `name`. */
function refuseDuplicateName(name: string, list: SavedList): Refusal | undefined {
  const duplicate = list.find(saved => isSameName(saved.name, name));
  return duplicate && { ok: false, message: 'Another structure already has this name.', duplicate };
}

/** After one successful read, the list in memory is authoritative. */
async function ensureListIsRead(): Promise<void> {
  if (useSavedStore.getState().status === 'ready') {
    return;
  }
  const { status, value } = await storedList.read();
  useSavedStore.setState({
    status: STATUS_AFTER_READ[status],
    structures: [...value].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
  });
  if (status === 'failed') {
    showToast('Couldn’t read your saved structures', { tone: 'error' });
  } else if (status !== 'ok') {
    showToast('Some saved structures were damaged and couldn’t be read', { tone: 'error' });
  }
}

function updateList(computeList: (list: SavedList) => SavedList | Refusal): Promise<UpdateResult> {
  return enqueueTask(async () => {
    await ensureListIsRead();
    const structures = computeList(useSavedStore.getState().structures);
    if ('ok' in structures) {
      return structures;
    }
    const writeStatus = await storedList.write(structures);
    if (writeStatus !== 'ok' && writeStatus !== 'failed') {
      return { ok: false, message: REFUSAL_MESSAGES[writeStatus] };
    }
    useSavedStore.setState({ structures, hasUnwrittenChanges: writeStatus === 'failed' });
    if (writeStatus === 'failed') {
      showToast('Couldn’t write to this device’s storage', { tone: 'error' });
    }
    return { ok: true, isWritten: writeStatus === 'ok' };
  });
}
