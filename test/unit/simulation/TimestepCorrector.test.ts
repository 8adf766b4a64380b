import { Particles } from '@/src/simulation/Particles';
import { computeMean } from '@/src/simulation/statistics';
import { TimestepCorrector } from '@/src/simulation/TimestepCorrector';
import { TIMESTEP_PS } from '@/src/simulation/units';
import { advancePositions, advanceVelocitiesHalfStep } from '@/src/simulation/velocityVerlet';
import { HYDROGEN_ATOM } from '@/test/support/simulation';

/** In eV/Å². It gives an H atom the 8 fs period of H₂. */
const STIFFNESS = 64;

/** Returns a function that advances an H atom on a spring, and gives its total energy in eV. */
function createOscillator(): (timestepPs: number) => number {
  const velocities = Float64Array.of(140, 0, 0);
  const particles = new Particles({ structure: HYDROGEN_ATOM, velocities });
  const corrector = new TimestepCorrector(particles);
  return timestepPs => {
    particles.step++;
    corrector.adoptTimestep(timestepPs);
    advanceVelocitiesHalfStep(particles, timestepPs);
    advancePositions(particles, timestepPs);
    particles.result.forces[0] = -STIFFNESS * particles.positions[0];
    advanceVelocitiesHalfStep(particles, timestepPs);
    particles.updateObservables();
    return particles.observables.kineticEnergyEv + (STIFFNESS * particles.positions[0] ** 2) / 2;
  };
}

// Each step count ends at another phase of the vibration. Uncorrected, the shift reaches 15 meV.
it.each([400, 401, 402, 405, 406, 407])(
  'keeps the mean energy of a vibration within 3 meV when the timestep halves after %i steps',
  stepCount => {
    const advanceOscillator = createOscillator();
    const measureMeanEnergy = (timestepPs: number) =>
      computeMean(Array.from({ length: stepCount }, () => advanceOscillator(timestepPs)));
    const initialEnergyEv = measureMeanEnergy(TIMESTEP_PS);

    const finalEnergyEv = measureMeanEnergy(TIMESTEP_PS / 2);

    expect(Math.abs(finalEnergyEv - initialEnergyEv)).toBeLessThan(0.003);
  }
);
