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

/** Lists of equal length by attribute name, or a count if `gl_InstanceID` suffices. */
export type Instances = Record<string, InstanceList> | number;

/** One instanced draw call of screen-space quads. */
export class QuadLayer {
  readonly mesh: Mesh;

  private readonly geometry = new InstancedBufferGeometry();

  constructor(parameters: ShaderMaterialParameters) {
    this.geometry.setIndex(QUAD_INDICES);
    this.geometry.setAttribute('position', new Float32BufferAttribute(QUAD_CORNERS, 3));
    const material = new RawShaderMaterial({ glslVersion: GLSL3, ...parameters });
    this.mesh = new Mesh(this.geometry, material);
    this.mesh.frustumCulled = false;
  }

  setInstances(instances: Instances): void {
    if (typeof instances === 'number') {
      this.geometry.instanceCount = instances;
    } else {
      for (const name in instances) {
        this.geometry.instanceCount = instances[name].count;
        this.uploadAttribute(name, instances[name].data);
      }
    }
    this.mesh.visible = this.geometry.instanceCount > 0;
  }

  /** Uploads the whole array, because expo-gl ignores the range arguments of `bufferSubData`. */
  private uploadAttribute(name: string, data: Float32Array): void {
    const { geometry } = this;
    if (geometry.hasAttribute(name) && geometry.getAttribute(name).array === data) {
      geometry.getAttribute(name).needsUpdate = true;
      return;
    }
    // three cannot resize a buffer: release the old ones, and it allocates anew on the next draw.
    geometry.dispose();
    const attribute = new InstancedBufferAttribute(data, FLOATS_PER_INSTANCE);
    geometry.setAttribute(name, attribute.setUsage(DynamicDrawUsage));
  }
}
