import {
  DynamicDrawUsage,
  Float32BufferAttribute,
  GLSL3,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  Mesh,
  RawShaderMaterial,
  type ShaderMaterialParameters,
} from 'three';

import { FLOATS_PER_INSTANCE, type InstanceList } from '../scene/InstanceList';

const QUAD_CORNERS = [-1, -1, 0, 1, -1, 0, 1, 1, 0, -1, 1, 0];
const QUAD_INDICES = [0, 1, 2, 0, 2, 3];

/** One instanced draw call of screen-space quads. */
export class QuadLayer {
  readonly mesh: Mesh;

  private readonly geometry = new InstancedBufferGeometry();
  private instanceAttribute: InstancedBufferAttribute | null = null;

  constructor(parameters: ShaderMaterialParameters) {
    this.geometry.setIndex(QUAD_INDICES);
    this.geometry.setAttribute('position', new Float32BufferAttribute(QUAD_CORNERS, 3));
    const material = new RawShaderMaterial({ glslVersion: GLSL3, ...parameters });
    this.mesh = new Mesh(this.geometry, material);
    this.mesh.frustumCulled = false;
  }

  /** Takes a list for the `instanceData` attribute, or a count if `gl_InstanceID` suffices. */
  setInstances(instances: InstanceList | number): void {
    if (typeof instances === 'number') {
      this.geometry.instanceCount = instances;
    } else {
      this.geometry.instanceCount = instances.count;
      this.uploadInstanceData(instances.data);
    }
    this.mesh.visible = this.geometry.instanceCount > 0;
  }

  /** Uploads the whole array, because expo-gl ignores the range arguments of `bufferSubData`. */
  private uploadInstanceData(data: Float32Array): void {
    if (this.instanceAttribute?.array === data) {
      this.instanceAttribute.needsUpdate = true;
      return;
    }
    // three cannot resize a buffer: release the old ones, and it allocates anew on the next draw.
    this.geometry.dispose();
    this.instanceAttribute = new InstancedBufferAttribute(data, FLOATS_PER_INSTANCE);
    this.instanceAttribute.setUsage(DynamicDrawUsage);
    this.geometry.setAttribute('instanceData', this.instanceAttribute);
  }
}
