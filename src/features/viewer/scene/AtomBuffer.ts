import { COLOR_RAMPS, ELEMENT_COLORS } from '@/constants/ViewerColors';
import { ELEMENT_SYMBOLS, type ElementSymbol } from '@/src/chemistry/elements';
import { MAX_ATOM_COUNT } from '@/src/chemistry/limits';
import type { ColorMode, Scene } from '@/src/store/scene';

import type { DisplayOptions } from '../types';
import { getChargeFraction, getSpeedFraction, parseHexColor, sampleRamp, type Rgb } from './colors';
import { getBallRadius, getDrawnRadius } from './radii';

const FLOATS_PER_ARRAY = 4 * MAX_ATOM_COUNT;
const LAST_RAMP_INDEX = 64;
const SPEED_RAMP = sampleRamp(COLOR_RAMPS.speed, LAST_RAMP_INDEX + 1);
const CHARGE_RAMP = sampleRamp(COLOR_RAMPS.charge, LAST_RAMP_INDEX + 1);
const ELEMENT_FILLS = ELEMENT_SYMBOLS.map(element => parseHexColor(ELEMENT_COLORS[element].fill));

function getSpeedColor(velocities: Scene['velocities'], atomIndex: number): Rgb {
  if (!velocities) {
    return SPEED_RAMP[0];
  }
  const x = velocities[3 * atomIndex];
  const y = velocities[3 * atomIndex + 1];
  const z = velocities[3 * atomIndex + 2];
  const fraction = getSpeedFraction(Math.sqrt(x * x + y * y + z * z));
  return SPEED_RAMP[Math.round(fraction * LAST_RAMP_INDEX)];
}

function getChargeColor(partialCharges: Scene['partialCharges'], atomIndex: number): Rgb {
  const fraction = getChargeFraction(partialCharges?.[atomIndex] ?? 0);
  return CHARGE_RAMP[Math.round(fraction * LAST_RAMP_INDEX)];
}

function getAtomColor(scene: Scene, colorMode: ColorMode, atomIndex: number): Rgb {
  switch (colorMode) {
    case 'element':
      return ELEMENT_FILLS[ELEMENT_SYMBOLS.indexOf(scene.structure.elements[atomIndex])];
    case 'speed':
      return getSpeedColor(scene.velocities, atomIndex);
    case 'charge':
      return getChargeColor(scene.partialCharges, atomIndex);
  }
}

/** The contents of the shaders' `Atoms` uniform block: three arrays of one `vec4` per atom. */
export class AtomBuffer {
  readonly data = new Float32Array(3 * FLOATS_PER_ARRAY);
  /** x, y, z and the unscaled ball radius, which weights the ambient occlusion, in Å. */
  readonly spheres = this.data.subarray(0, FLOATS_PER_ARRAY);
  /** Red, green and blue. */
  readonly colors = this.data.subarray(FLOATS_PER_ARRAY, 2 * FLOATS_PER_ARRAY);
  /** The element index, 1 if the atom is dimmed, and the drawn radius in Å. */
  readonly traits = this.data.subarray(2 * FLOATS_PER_ARRAY);
  count = 0;

  writeElements(elements: readonly ElementSymbol[]): void {
    if (elements.length > MAX_ATOM_COUNT) {
      throw new RangeError(
        `elements.length must be at most ${MAX_ATOM_COUNT}, got ${elements.length}`
      );
    }
    this.count = elements.length;
    elements.forEach((element, atomIndex) => {
      this.spheres[4 * atomIndex + 3] = getBallRadius(element);
      this.traits[4 * atomIndex] = ELEMENT_SYMBOLS.indexOf(element);
    });
  }

  writeRadii(scene: Scene, options: DisplayOptions): void {
    for (let atomIndex = 0; atomIndex < this.count; atomIndex++) {
      this.traits[4 * atomIndex + 2] = getDrawnRadius(scene, atomIndex, options);
    }
  }

  writePositions(positions: Float64Array): void {
    const { spheres, count } = this;
    for (let atomIndex = 0; atomIndex < count; atomIndex++) {
      spheres[4 * atomIndex] = positions[3 * atomIndex];
      spheres[4 * atomIndex + 1] = positions[3 * atomIndex + 1];
      spheres[4 * atomIndex + 2] = positions[3 * atomIndex + 2];
    }
  }

  writeColors(scene: Scene, colorMode: ColorMode): void {
    const { colors, count } = this;
    for (let atomIndex = 0; atomIndex < count; atomIndex++) {
      const color = getAtomColor(scene, colorMode, atomIndex);
      colors[4 * atomIndex] = color[0];
      colors[4 * atomIndex + 1] = color[1];
      colors[4 * atomIndex + 2] = color[2];
    }
  }

  writeDimming(highlightedAtoms: readonly number[]): void {
    const highlighted = new Set(highlightedAtoms);
    for (let atomIndex = 0; atomIndex < this.count; atomIndex++) {
      const isDimmed = highlightedAtoms.length > 0 && !highlighted.has(atomIndex);
      this.traits[4 * atomIndex + 1] = isDimmed ? 1 : 0;
    }
  }
}
