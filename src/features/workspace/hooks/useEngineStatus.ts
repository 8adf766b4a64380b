import { useStore } from 'zustand';

import { useEngineClient } from '@/src/context/engine';
import type { EngineStatus } from '@/src/engine/engineStatus';

export function useEngineStatus(): EngineStatus {
  return useStore(useEngineClient().statusStore);
}
