import type { ViewerPalette } from '@/constants/ViewerColors';
import { ZERO_VECTOR } from '@/src/chemistry/vector';

import type { ViewSize } from '../camera/framing';
import type { Projection } from '../camera/projection';
import { parseHexColor } from '../scene/colors';
import type { SceneAnimations } from '../scene/SceneAnimations';
import type { SceneBuffers } from '../scene/SceneBuffers';
import type { DisplayOptions, DragMarker } from '../types';

/** Everything that one frame shows. None of it belongs to a GL context. */
export interface RenderState {
  buffers: SceneBuffers;
  animations: SceneAnimations;
  boxLength: number | null;
  dragMarker: DragMarker | null;
  options: DisplayOptions;
  palette: ViewerPalette;
  projection: Projection;
  size: ViewSize;
  pixelRatio: number;
}

export type UniformValues = Record<string, number | boolean | readonly number[]>;

/** Returns the frame's width and height in pixels. */
export function computeResolution({ size, pixelRatio }: RenderState): [number, number] {
  return [Math.round(size.width * pixelRatio), Math.round(size.height * pixelRatio)];
}

export function getFrameUniforms(state: RenderState): UniformValues {
  const { projection, size, pixelRatio, animations, dragMarker } = state;
  const { orientation, origin } = projection;
  const isPushDrag = dragMarker?.mode === 'push';
  return {
    uViewAxes: [...orientation.right, ...orientation.up, ...orientation.back],
    uCenter: projection.center,
    uDistance: projection.distance,
    uFocalLength: projection.focalLength * pixelRatio,
    uOrigin: [origin.x * pixelRatio, (size.height - origin.y) * pixelRatio],
    uResolution: computeResolution(state),
    uPixelRatio: pixelRatio,
    uAtomCount: state.buffers.atoms.count,
    uAtomScale: state.options.atomScale,
    uNewAtoms: [animations.newAtoms.start, animations.newAtoms.end, animations.getNewAtomScale()],
    uBoxLength: state.boxLength ?? 0,
    uDragAtom: dragMarker?.atomIndex ?? 0,
    uIsPushDrag: isPushDrag,
    uDragVector: (isPushDrag ? dragMarker.displacement : dragMarker?.position) ?? ZERO_VECTOR,
  };
}

export function getPaletteUniforms(palette: ViewerPalette): UniformValues {
  return {
    uBackdropCenter: parseHexColor(palette.backdropCenter),
    uBackdropEdge: parseHexColor(palette.backdropEdge),
    uRimLight: parseHexColor(palette.rimLight),
    uBoxColor: parseHexColor(palette.box),
    uAccentColor: parseHexColor(palette.accent),
    uMarkedBondColor: parseHexColor(palette.markedBond),
    uHydrogenBondColor: parseHexColor(palette.hydrogenBond),
    uSymbolColor: parseHexColor(palette.symbol),
    uSymbolOutlineColor: parseHexColor(palette.symbolOutline),
    uLobeColor: parseHexColor(palette.lobe),
    uElectronColor: parseHexColor(palette.electron),
    uDipoleColor: parseHexColor(palette.dipole),
    uFormingGlowColor: parseHexColor(palette.formingGlow),
    uBreakingGlowColor: parseHexColor(palette.breakingGlow),
  };
}
