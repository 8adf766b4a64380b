import { createFakePotential } from '@/dev/potential.fake';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import { computeMean } from '@/src/simulation/statistics';
import { createConfig, HYDROGEN, METHANE, type ConfigOverrides } from '@/test/support/simulation';

function createDriver(overrides?: ConfigOverrides, structure = METHANE): SimulationDriver {
  return new SimulationDriver(createFakePotential(), createConfig(structure, overrides));
}

describe('SimulationDriver', () => {
  it('gives the same trajectory however the steps are grouped', () => {
    const driver = createDriver();

    const frames = [1, 6, 93].map(stepCount => driver.advance(stepCount));

    expect(frames[2].positions).toEqual(createDriver().advance(100).positions);
  });

  it('gives the same trajectory when restarted from a frame', () => {
    const { positions, velocities, step } = createDriver({ seed: 5 }).advance(37);

    const driver = createDriver(
      { seed: 5, velocities, startStep: step },
      { ...METHANE, positions }
    );

    expect(driver.advance(63).positions).toEqual(createDriver({ seed: 5 }).advance(100).positions);
  });

  it('gives another trajectory for another seed', () => {
    const frames = [1, 2].map(seed => createDriver({ seed }).advance(10));

    expect(frames[0].positions).not.toEqual(frames[1].positions);
  });

  it('takes one step when the time budget is zero', () => {
    expect(createDriver().advance(100, 0).stepCount).toBe(1);
  });

  it('counts time from startStep', () => {
    const frame = createDriver({ startStep: 2000 }).advance(500);

    expect(frame).toMatchObject({ step: 2500, stepCount: 500, timePs: 1.25 });
  });

  it('averages the temperature over the steps of a frame', () => {
    const driver = createDriver();
    const temperatures = Array.from({ length: 20 }, () => driver.advance(1).meanTemperatureK);

    expect(createDriver().advance(20).meanTemperatureK).toBeCloseTo(computeMean(temperatures), 6);
  });

  it('reports the bonds of the frame', () => {
    expect(createDriver({}, HYDROGEN).advance(1).topology.bonds).toEqual(Uint16Array.of(0, 1));
  });

  it('does not change a frame after returning it', () => {
    const driver = createDriver();
    const frame = driver.advance(1);

    driver.advance(10);

    expect(frame).toEqual(createDriver().advance(1));
  });

  it('records no trajectory in a relaxation', () => {
    const frame = createDriver({ task: 'relaxation' }).advance(Infinity);

    expect(frame).toMatchObject({ status: 'converged', timePs: 0, analysis: { samples: null } });
  });
});
