import type { ShaderMaterialParameters } from 'three';

import type { Instances } from './QuadLayer';
import { BACKDROP_SHADER } from './shaders/backdrop';
import { BADGE_SHADER } from './shaders/badge';
import { BALL_SHADER } from './shaders/ball';
import { BOX_EDGE_COUNT, BOX_SHADER } from './shaders/box';
import { DIPOLE_SHADER } from './shaders/dipole';
import { DRAG_MARKER_SHADER } from './shaders/dragMarker';
import { GLOW_SHADER } from './shaders/glow';
import { LABEL_SHADER } from './shaders/label';
import { LONE_PAIR_SHADER } from './shaders/lonePair';
import { RING_SHADER } from './shaders/ring';
import { STICK_SHADER } from './shaders/stick';
import type { RenderState } from './uniforms';

interface LayerDefinition {
  material: ShaderMaterialParameters;
  getInstances: (state: RenderState) => Instances;
}

// three draws opaque materials first, so all but the backdrop are transparent to keep their order.
const WITHOUT_DEPTH = { transparent: true, depthTest: false, depthWrite: false };
const WRITING_DEPTH = { transparent: true, depthTest: true, depthWrite: true };
const TESTING_DEPTH = { transparent: true, depthTest: true, depthWrite: false };
const EDGE_PASS = { ...TESTING_DEPTH, defines: { EDGE_PASS: true } };

function getStickInstances({ buffers: { sticks } }: RenderState): Instances {
  return { instanceAtoms: sticks.atoms, instanceShape: sticks.shapes };
}

/** In drawing order. Each is at most one draw call, whatever the atom count. */
export const LAYER_DEFINITIONS: readonly LayerDefinition[] = [
  { material: { ...BACKDROP_SHADER, depthTest: false }, getInstances: () => 1 },
  {
    material: { ...GLOW_SHADER, ...WITHOUT_DEPTH },
    getInstances: ({ buffers }) => ({ instanceData: buffers.glows }),
  },
  {
    material: { ...BALL_SHADER, ...WRITING_DEPTH },
    getInstances: ({ buffers }) => buffers.atoms.count,
  },
  {
    material: { ...STICK_SHADER, ...WRITING_DEPTH },
    getInstances: getStickInstances,
  },
  { material: { ...STICK_SHADER, ...EDGE_PASS }, getInstances: getStickInstances },
  {
    material: { ...LABEL_SHADER, ...TESTING_DEPTH },
    getInstances: ({ buffers, options }) => (options.showLabels ? buffers.atoms.count : 0),
  },
  {
    material: { ...BALL_SHADER, ...EDGE_PASS },
    getInstances: ({ buffers }) => buffers.atoms.count,
  },
  {
    material: { ...BOX_SHADER, ...TESTING_DEPTH },
    getInstances: ({ boxLength, options }) =>
      options.showBox && boxLength !== null ? BOX_EDGE_COUNT : 0,
  },
  {
    material: { ...LONE_PAIR_SHADER, ...TESTING_DEPTH },
    getInstances: ({ buffers: { lonePairs } }) => ({
      instanceAtoms: lonePairs.atoms,
      instanceShape: lonePairs.shapes,
    }),
  },
  {
    material: { ...DIPOLE_SHADER, ...TESTING_DEPTH },
    getInstances: ({ buffers: { dipoles } }) => ({
      instanceCenter: dipoles.centers,
      instanceMoment: dipoles.moments,
    }),
  },
  {
    material: { ...BADGE_SHADER, ...TESTING_DEPTH },
    getInstances: ({ buffers }) => ({ instanceData: buffers.badges }),
  },
  {
    material: { ...RING_SHADER, ...WITHOUT_DEPTH },
    getInstances: ({ buffers }) => ({ instanceData: buffers.rings }),
  },
  {
    material: { ...DRAG_MARKER_SHADER, ...WITHOUT_DEPTH },
    getInstances: ({ buffers, dragMarker }) =>
      dragMarker && dragMarker.atomIndex < buffers.atoms.count ? 1 : 0,
  },
];
