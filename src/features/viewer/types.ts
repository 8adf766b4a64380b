import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Vector3 } from '@/src/chemistry/vector';
import type { FrameEncoder } from '@/src/context/services';
import type { ColorMode, SceneStore } from '@/src/store/scene';

/** A position or displacement in the view, in points, with `y` pointing down. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export type AtomPair = readonly [number, number];

/** What controls cover at each edge, in points. The camera eases to frame the remainder. */
export interface ViewInsets {
  topInset: number;
  rightInset: number;
  bottomInset: number;
  leftInset: number;
}

export interface DisplayOptions extends ViewInsets {
  /** Default `ballAndStick`. `spaceFilling` draws van der Waals spheres and no sticks. */
  representation: 'ballAndStick' | 'spaceFilling';
  /** Multiplies the radius of every ball of `ballAndStick`. Default 1; 0.6 to 3 look right. */
  atomScale: number;
  /** Draws the element symbol on each atom. Default `false`. */
  showLabels: boolean;
  /** Draws the outline of the scene's box. Default `true`. */
  showBox: boolean;
  /** Default `true`. */
  showHydrogenBonds: boolean;
  /** Also shows the formal charges that cancel across a bond. Default `false`. */
  showLonePairs: boolean;
  /** Draws an arrow on each polar molecule. Default `false`. */
  showDipoles: boolean;
  /** Default `element`. */
  colorMode: ColorMode;
  /** Atom indices that get a ring. */
  ringedAtoms: readonly number[];
  /** Forming or breaking bonds, drawn in amber at any length. */
  markedBonds: readonly AtomPair[];
}

export interface ViewTap {
  /** The atom under the finger, or `null` for empty space. */
  atomIndex: number | null;
  /** The atom nearest to the tap on screen, or `null` when there are no atoms. */
  nearestAtomIndex: number | null;
  /**
   * The tap in Å: on the surface of the atom when it hits one, otherwise in the screen-parallel
   * plane through the nearest atom (or through the view centre when there are no atoms).
   */
  position: Vector3;
  /** The unit vector from `position` toward the camera. */
  viewDirection: Vector3;
  /** The screen's unit normal. With perspective it equals `viewDirection` only at the centre. */
  screenNormal: Vector3;
}

export interface AtomDrag {
  atomIndex: number;
  /** The atom's position at the start of the drag plus `displacement`, in Å. */
  position: Vector3;
  /** `translation` in Å, in the screen-parallel plane through the atom. */
  displacement: Vector3;
  /** The finger's movement since it touched the view. */
  translation: ScreenPoint;
}

/** `move` draws a marker at the finger, tied to the atom; `push` draws an arrow from the atom. */
export type AtomDragMode = 'move' | 'push';

export interface DragMarker extends AtomDrag {
  mode: AtomDragMode;
  /** Where the finger is. */
  point: ScreenPoint;
}

export interface InputOptions {
  /** Without it, a drag that starts on an atom rotates the view like any other. */
  atomDragMode?: AtomDragMode;
  /** Returns the speed in Å/ps to show beside the arrow of a `push` drag. */
  getPushSpeed?: (drag: AtomDrag) => number;
  onTap?: (tap: ViewTap) => void;
  onAtomDragStart?: (drag: AtomDrag) => void;
  onAtomDragMove?: (drag: AtomDrag) => void;
  /** Follows every start. `isCancelled` is set when a second finger or the system ends the drag. */
  onAtomDragEnd?: (drag: AtomDrag, isCancelled: boolean) => void;
}

/** In points. An image has the screen's pixel ratio. */
export interface ImageLayout {
  size: { width: number; height: number };
  insets: ViewInsets;
}

export interface CameraHandle {
  /** Eases to show the box, or all atoms when there is none. Resets the zoom and stops following. */
  fitView(): void;
  /** Turns the camera so that x points right and y up, and fits the scene. */
  alignWithAxes(): void;
  /** Returns the point in Å at the centre of the view. */
  getViewCenter(): Vector3;
  /** Draws the view again in `layout`, and resolves to the URI from `encodeFrame`. */
  captureImage(layout: ImageLayout, encodeFrame: FrameEncoder): Promise<string>;
}

export interface MoleculeViewProps extends Partial<DisplayOptions>, InputOptions {
  sceneStore: SceneStore;
  accessibilityLabel: string;
  ref?: Ref<CameraHandle>;
  /** The view fills its parent by default. */
  style?: StyleProp<ViewStyle>;
}
