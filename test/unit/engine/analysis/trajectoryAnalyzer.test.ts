import type { ElementSymbol } from '@/src/chemistry/elements';
import { createTrajectoryAnalyzer } from '@/src/engine/analysis/trajectoryAnalyzer';
import { perceiveGraph } from '@/test/support/topology';
import { analyzeTrajectory, HYDROGEN_TRANSFER } from '@/test/support/trajectories';

function listEquations(getBondLength: (step: number) => number): string[] {
  const [{ events }] = analyzeTrajectory(
    { elements: ['H', 'H'], getCoordinates: step => [0, getBondLength(step)] },
    1000
  );
  return events.map(event => event.equation);
}

describe('events', () => {
  it('logs a reaction at the step of its bond change', () => {
    const [{ events }] = analyzeTrajectory(HYDROGEN_TRANSFER, 1000);

    expect(events).toMatchObject([{ step: 400, equation: 'H₂ + O → OH• + H•' }]);
  });

  it('keeps a bond that stretches to less than 1.5 times the radius sum', () => {
    expect(listEquations(step => (step < 100 ? 0.74 : 1.1))).toEqual([]);
  });

  it('forms no bond to a molecule at more than 1.2 times the radius sum', () => {
    const [{ events }] = analyzeTrajectory(
      { elements: ['O', 'O', 'H'], getCoordinates: step => [-1.2, 0, step < 100 ? 3 : 1.35] },
      1000
    );

    expect(events).toEqual([]);
  });

  it('ignores a separation shorter than 30 fs', () => {
    expect(listEquations(step => (step >= 100 && step < 156 ? 1.5 : 0.74))).toEqual([]);
  });

  it('logs both ends of a separation longer than 30 fs', () => {
    const equations = listEquations(step => (step >= 100 && step < 164 ? 1.5 : 0.74));

    expect(equations).toEqual(['H₂ → 2 H•', '2 H• → H₂']);
  });

  it('logs no collision complex, even one that outlasts 30 fs', () => {
    const getCoordinates = (step: number) => [step < 500 ? -2 : -6, 0, step < 100 ? 5 : 1.3];

    const [{ events }] = analyzeTrajectory({ elements: ['Cl', 'Cl', 'H'], getCoordinates }, 1000);

    expect(events).toMatchObject([{ equation: 'Cl₂ + H• → HCl + Cl•' }]);
  });

  it('logs an isomerisation', () => {
    const getCoordinates = (step: number) => [step < 100 ? -1.07 : 2.16, 0, 1.16];

    const [{ events }] = analyzeTrajectory({ elements: ['H', 'C', 'N'], getCoordinates }, 1000);

    expect(events).toMatchObject([{ equation: 'HCN → HNC' }]);
  });

  it('logs nothing when the ions of a salt change partners', () => {
    const getCoordinates = (step: number) => (step < 100 ? [0, 2.4, 9, 11.4] : [0, 11.4, 9, 2.4]);

    const [{ events }] = analyzeTrajectory(
      { elements: ['Na', 'Cl', 'Na', 'Cl'], getCoordinates },
      1000
    );

    expect(events).toEqual([]);
  });

  it('completes a reaction that was pending when the previous analyzer stopped', () => {
    const analyzer = createTrajectoryAnalyzer(['H', 'H'], perceiveGraph(['H', 'H'], [0, 1]));
    const state = {
      positions: new Float64Array([0, 0, 0, 3, 0, 0]),
      velocities: new Float64Array(6),
      partialCharges: new Float64Array(2),
      potentialEnergyEv: 0,
      kineticEnergyEv: 0,
      boxLength: 20,
      pressureBar: 0,
    };
    for (let step = 33; step < 200; step++) {
      analyzer.observeState({ ...state, step });
    }

    expect(analyzer.drainReport().events).toMatchObject([{ equation: 'H₂ → 2 H•' }]);
  });
});

describe('clips', () => {
  it('cover 100 fs on each side of the event', () => {
    const [clip] = analyzeTrajectory(HYDROGEN_TRANSFER, 1000)[0].clips;

    expect(clip).toMatchObject({ firstStep: 200, intervalSteps: 4 });
    expect(clip.potentialEnergiesEv.at(-1)).toBe(-10 - 600);
  });

  it('hold only the atoms of the event', () => {
    const [{ clips }] = analyzeTrajectory(
      { elements: ['Cl', 'H', 'H'], getCoordinates: step => [-9, 0, step < 400 ? 0.75 : 2] },
      1000
    );

    expect([...clips[0].positions.slice(0, 6)]).toEqual([0, 0, 0, 0.75, 0, 0]);
  });

  it('are sent with the event and again when complete', () => {
    const clips = analyzeTrajectory(HYDROGEN_TRANSFER, 1000, 1).flatMap(report => report.clips);

    expect(clips.map(clip => clip.potentialEnergiesEv.length)).toEqual([66, 101]);
  });

  it('start 100 fs before an event whose products never settle', () => {
    const getMiddleCoordinate = (step: number) => (step % 80 < 40 ? 2 : 4);
    const [{ clips, events }] = analyzeTrajectory(
      {
        elements: ['H', 'H', 'O'],
        getCoordinates: step => [0, step < 400 ? 0.75 : getMiddleCoordinate(step), 5],
      },
      1500
    );

    expect(clips[0].potentialEnergiesEv[0]).toBe(-10 - (events[0].step - 200));
  });

  it('stay under 76 kB for an event of 300 atoms', () => {
    const elements = new Array<ElementSymbol>(300).fill('C');
    const getCoordinates = (step: number) =>
      elements.map((_, index) => 1.5 * index + (index >= 150 && step >= 200 ? 5 : 0));

    const [{ clips }] = analyzeTrajectory({ elements, getCoordinates }, 800);

    expect(clips[0].positions.byteLength).toBeLessThan(76_000);
  });
});

describe('samples', () => {
  it('are taken at every tenth step', () => {
    const [{ samples }] = analyzeTrajectory(HYDROGEN_TRANSFER, 25);

    expect(samples?.potentialEnergiesEv).toEqual(new Float64Array([-10, -20, -30]));
  });

  it('are absent from a report that covers no tenth step', () => {
    const reports = analyzeTrajectory(HYDROGEN_TRANSFER, 12, 4);

    expect(reports.map(report => report.samples?.firstStep)).toEqual([0, undefined, 10]);
  });
});
