import { useStore } from 'zustand';

import type { EngineStatus } from '@/src/engine/engineStatus';

import { useEngineClient } from './engine';

export function useEngineStatus(): EngineStatus {
  return useStore(useEngineClient().statusStore);
}
