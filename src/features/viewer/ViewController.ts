import { createStore } from 'zustand/vanilla';

import { VIEWER_PALETTES, type ViewerPalette } from '@/constants/ViewerColors';
import type { Vector3 } from '@/src/chemistry/vector';
import type { FrameEncoder } from '@/src/context/services';
import { EMPTY_SCENE, type Scene, type SceneStore } from '@/src/store/scene';

import type { ViewSize } from './camera/framing';
import { OrbitCamera } from './camera/OrbitCamera';
import { WORLD_ORIENTATION } from './camera/orientation';
import { pickAtom } from './camera/picking';
import { SceneFramer } from './camera/SceneFramer';
import { DEFAULT_DISPLAY_OPTIONS } from './displayOptions';
import type { OffscreenTarget } from './rendering/OffscreenTarget';
import type { RenderState } from './rendering/uniforms';
import { getAtomPadding, getDrawnRadius } from './scene/radii';
import { SceneAnimations } from './scene/SceneAnimations';
import { SceneBuffers } from './scene/SceneBuffers';
import type {
  CameraHandle,
  DisplayOptions,
  DragMarker,
  ImageLayout,
  ScreenPoint,
  ViewTap,
} from './types';

export interface FrameRenderer {
  drawFrame(state: RenderState): void;
  /** Returns undefined after a failure. */
  drawOffscreen(state: RenderState): OffscreenTarget | undefined;
}

export interface ViewEnvironment {
  palette: ViewerPalette;
  pixelRatio: number;
  /** The screen has the focus and the app is active. */
  isVisible: boolean;
  isMotionReduced: boolean;
}

/** The elapsed time assumed for the first frame after an idle period. */
const FRAME_DURATION_MS = 1000 / 60;

/** The native UI thread reallocates the GL surface, and so clears it, within this time of a layout. */
const SURFACE_REDRAW_DURATION_MS = 500;

/** A slower frame counts for only this much of that duration, so that several frames are drawn. */
const MAX_REDRAW_FRAME_DURATION_MS = 60;

/** Holds the state that outlives a GL context, and draws a frame whenever that state changes. */
export class ViewController implements CameraHandle {
  readonly camera = new OrbitCamera();
  readonly dragMarkerStore = createStore<DragMarker | null>()(() => null);
  scene = EMPTY_SCENE;
  environment: ViewEnvironment = {
    palette: VIEWER_PALETTES.dark,
    pixelRatio: 1,
    isVisible: true,
    isMotionReduced: false,
  };

  private readonly framer = new SceneFramer(this.camera, getAtomPadding(DEFAULT_DISPLAY_OPTIONS));
  private readonly animations = new SceneAnimations();
  private readonly buffers = new SceneBuffers();
  private sceneStore: SceneStore | null = null;
  private options = DEFAULT_DISPLAY_OPTIONS;
  private renderer: FrameRenderer | null = null;
  private frameRequest: number | null = null;
  private remainingRedrawMs = 0;
  private previousFrameTimeMs: number | null = null;

  /** Subscribes to `sceneStore`. Returns a function that unsubscribes and stops drawing. */
  connectStore(sceneStore: SceneStore): () => void {
    this.sceneStore = sceneStore;
    this.updateScene({ ...sceneStore.getState(), transition: 'load' });
    this.camera.finishEasing();
    const unsubscribe = sceneStore.subscribe(scene => this.updateScene(scene));
    return () => {
      unsubscribe();
      this.cancelFrame();
    };
  }

  /** Draws at once, even when not visible: a renderer must compile while its context is alive. */
  setRenderer(renderer: FrameRenderer | null): void {
    this.renderer = renderer;
    this.drawFrame(0);
    this.requestFrames();
  }

  setSize(size: ViewSize): void {
    if (size.width > 0 && size.height > 0) {
      this.camera.size = size;
      this.remainingRedrawMs = SURFACE_REDRAW_DURATION_MS;
      this.requestFrames();
    }
  }

  setOptions(options: DisplayOptions): void {
    const { topInset, rightInset, bottomInset, leftInset } = options;
    this.options = options;
    this.camera.setTarget({ topInset, rightInset, bottomInset, leftInset });
    this.framer.setAtomPadding(getAtomPadding(options), this.scene);
    this.requestFrames();
  }

  setEnvironment(environment: ViewEnvironment): void {
    // The system can resize or discard the surface of a view that is not visible.
    if (!this.environment.isVisible) {
      this.remainingRedrawMs = SURFACE_REDRAW_DURATION_MS;
    }
    this.environment = environment;
    this.cancelFrame();
    this.requestFrames();
  }

  /** The camera stays still for as long as there is a marker. */
  setDragMarker(dragMarker: DragMarker | null): void {
    this.dragMarkerStore.setState(dragMarker, true);
    this.camera.isLocked = dragMarker !== null;
    if (!dragMarker && this.scene.transition === 'edit') {
      this.framer.revealAtoms(this.scene);
    }
    this.requestFrames();
  }

  pickAtom(point: ScreenPoint): ViewTap {
    const { scene, options } = this;
    return pickAtom(scene.structure, this.camera.getProjection(), point, atomIndex =>
      getDrawnRadius(scene, atomIndex, options)
    );
  }

  fitView(): void {
    this.sceneStore?.setState({ followedAtoms: null });
    this.framer.fitScene(this.scene);
  }

  alignWithAxes(): void {
    this.camera.orientation = WORLD_ORIENTATION;
    this.framer.fitScene(this.scene);
    this.requestFrames();
  }

  getViewCenter(): Vector3 {
    return this.camera.getProjection().center;
  }

  /** Draws on the next display frame, and on later ones while anything moves. */
  requestFrames(): void {
    if (this.frameRequest === null && this.renderer && this.environment.isVisible) {
      this.frameRequest = requestAnimationFrame(timeMs => this.handleAnimationFrame(timeMs));
    }
  }

  /** Advances the camera and the animations, draws, and returns whether either is still moving. */
  drawFrame(elapsedMs: number): boolean {
    const { camera, animations, buffers, options, scene } = this;
    const stepMs = this.environment.isMotionReduced ? Infinity : elapsedMs;
    this.framer.trackRotation(scene);
    const isCameraMoving = camera.advanceTime(stepMs);
    const isAnimating = animations.advanceTime(stepMs);
    buffers.writeScene(scene, options, animations.glows);
    this.renderer?.drawFrame(this.getRenderState());
    return isCameraMoving || isAnimating;
  }

  async captureImage(layout: ImageLayout, encodeFrame: FrameEncoder): Promise<string> {
    this.buffers.writeScene(this.scene, this.options, this.animations.glows);
    const target = this.renderer?.drawOffscreen({
      ...this.getRenderState(),
      projection: this.camera.getImageProjection(layout),
      size: layout.size,
    });
    if (target === undefined) {
      throw new Error('captureImage requires a working renderer');
    }
    // Submits the queued calls. Ending a frame without drawing it would blank the view on Android.
    this.drawFrame(0);
    try {
      return await encodeFrame(target);
    } finally {
      target.dispose();
      this.requestFrames();
    }
  }

  private getRenderState(): RenderState {
    const { buffers, animations, options, camera, environment } = this;
    return {
      buffers,
      animations,
      options,
      palette: environment.palette,
      pixelRatio: environment.pixelRatio,
      boxLength: this.scene.boxLength,
      dragMarker: this.dragMarkerStore.getState(),
      projection: camera.getProjection(),
      size: camera.size,
    };
  }

  private updateScene(scene: Scene): void {
    this.framer.updateScene(scene, this.scene);
    this.animations.updateScene(scene, this.scene);
    this.scene = scene;
    this.requestFrames();
  }

  private handleAnimationFrame(timeMs: number): void {
    const elapsedMs = timeMs - (this.previousFrameTimeMs ?? timeMs - FRAME_DURATION_MS);
    this.frameRequest = null;
    this.remainingRedrawMs -= Math.min(elapsedMs, MAX_REDRAW_FRAME_DURATION_MS);
    const needsNextFrame = this.drawFrame(elapsedMs) || this.remainingRedrawMs > 0;
    this.previousFrameTimeMs = needsNextFrame ? timeMs : null;
    if (needsNextFrame) {
      this.requestFrames();
    }
  }

  private cancelFrame(): void {
    if (this.frameRequest !== null) {
      cancelAnimationFrame(this.frameRequest);
    }
    this.frameRequest = null;
    this.previousFrameTimeMs = null;
  }
}
