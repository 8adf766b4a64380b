import type { ExpoWebGLRenderingContext } from 'expo-gl';
import type Renderer from 'expo-three/build/Renderer';
import { Platform } from 'react-native';
import { Camera, Scene, type IUniform } from 'three';

import { createRenderer } from './createRenderer';
import { LAYER_DEFINITIONS } from './layers';
import { OffscreenTarget } from './OffscreenTarget';
import { QuadLayer } from './QuadLayer';
import {
  computeResolution,
  getFrameUniforms,
  getPaletteUniforms,
  type RenderState,
  type UniformValues,
} from './uniforms';

/** Every uniform block starts at this binding point. */
const ATOM_BLOCK_BINDING = 0;

/** The GL resources of one context. They are released with it; a new context gets a new renderer. */
export class SceneRenderer {
  private readonly renderer: Renderer;
  private readonly scene = new Scene();
  /** three requires one, but the shaders project from their own uniforms. */
  private readonly camera = new Camera();
  private readonly uniforms: Record<string, IUniform> = {};
  private readonly layers: QuadLayer[];
  private readonly atomBlock: WebGLBuffer | null;
  private previousState: RenderState | null = null;

  constructor(private readonly gl: ExpoWebGLRenderingContext) {
    this.renderer = createRenderer(gl);
    this.renderer.sortObjects = false;
    this.atomBlock = gl.createBuffer();
    this.layers = LAYER_DEFINITIONS.map(
      ({ material }) => new QuadLayer({ ...material, uniforms: this.uniforms })
    );
    this.scene.add(...this.layers.map(layer => layer.mesh));
  }

  drawFrame(state: RenderState): void {
    this.beginFrame();
    this.renderScene(state);
    this.gl.endFrameEXP();
  }

  /** Queues a frame in a new target. expo-gl runs the queue when the next `drawFrame` ends. */
  drawOffscreen(state: RenderState): OffscreenTarget {
    const target = new OffscreenTarget(this.gl, ...computeResolution(state));
    this.gl.bindFramebuffer(this.gl.FRAMEBUFFER, target.framebuffer);
    this.renderScene(state);
    return target;
  }

  /** Draws into the bound framebuffer. */
  private renderScene(state: RenderState): void {
    const { size, pixelRatio, palette } = state;
    const previous = this.previousState;
    if (size !== previous?.size || pixelRatio !== previous.pixelRatio) {
      // expo-gl never updates `drawingBufferWidth`, so the size comes from the layout.
      this.renderer.setSize(...computeResolution(state), false);
    }
    if (palette !== previous?.palette) {
      this.setUniforms(getPaletteUniforms(palette));
    }
    this.setUniforms(getFrameUniforms(state));
    this.uploadAtoms(state.buffers.atoms.data);

    this.layers.forEach((layer, index) => {
      layer.setInstances(LAYER_DEFINITIONS[index].getInstances(state));
      // The first frame includes empty layers, so that no shader compiles during a run or a drag.
      layer.mesh.visible ||= previous === null;
    });
    this.renderer.render(this.scene, this.camera);
    this.previousState = state;
  }

  private beginFrame(): void {
    const { gl } = this;
    // expo-gl's call queue has no limit, so a slow GPU would fall ever further behind. On iOS this
    // wait would block the JavaScript thread for as long as the app is inactive.
    if (Platform.OS === 'android') {
      gl.flushEXP();
    }
    // A resize on iOS replaces the default framebuffer, but binds the deleted one's id again.
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
  }

  private setUniforms(values: UniformValues): void {
    for (const name in values) {
      this.uniforms[name] = { value: values[name] };
    }
  }

  /**
   * Bypasses three, whose `UniformsGroup` uploads each array element with its own call, and whose
   * data textures set `pixelStorei` parameters that expo-gl does not support.
   */
  private uploadAtoms(data: Float32Array): void {
    const { gl } = this;
    gl.bindBuffer(gl.UNIFORM_BUFFER, this.atomBlock);
    gl.bufferData(gl.UNIFORM_BUFFER, data, gl.DYNAMIC_DRAW);
    gl.bindBufferBase(gl.UNIFORM_BUFFER, ATOM_BLOCK_BINDING, this.atomBlock);
  }
}
