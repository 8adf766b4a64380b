import { resolveDisplayOptions } from '@/src/features/viewer/displayOptions';
import type { InstanceList } from '@/src/features/viewer/scene/InstanceList';
import { SceneBuffers } from '@/src/features/viewer/scene/SceneBuffers';
import type { DisplayOptions } from '@/src/features/viewer/types';
import type { Scene } from '@/src/store/scene';

export function writeBuffers(
  scene: Scene,
  options: Partial<DisplayOptions> = {},
  buffers = new SceneBuffers()
): SceneBuffers {
  buffers.writeScene(scene, resolveDisplayOptions(options), []);
  return buffers;
}

export function listVectors({ data, count }: Pick<InstanceList, 'data' | 'count'>): number[][] {
  return Array.from({ length: count }, (_, index) => [...data.subarray(4 * index, 4 * index + 4)]);
}
