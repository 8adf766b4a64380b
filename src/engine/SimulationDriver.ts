import { perceiveTopology, type Topology } from '@/src/chemistry/topology';
import { MoleculePerceiver } from '@/src/chemistry/topology/MoleculePerceiver';
import type { Potential } from '@/src/potential/potential';
import { computeTemperature } from '@/src/simulation/kinetics';
import { Simulation } from '@/src/simulation/Simulation';
import { convertStepsToPs } from '@/src/simulation/units';

import { createTrajectoryAnalyzer } from './analysis/trajectoryAnalyzer';
import type { TrajectoryAnalyzer } from './analysis/types';
import type { RunCommand, RunConfig, SimulationFrame } from './protocol';

/** Steps a simulation, analyses its trajectory and reports both as frames. */
export class SimulationDriver {
  private readonly simulation: Simulation;
  /** Null in a relaxation, which has no trajectory in time. */
  private readonly analyzer: TrajectoryAnalyzer | null;
  private readonly perceiver = new MoleculePerceiver();

  constructor(potential: Potential, config: RunConfig) {
    this.simulation = new Simulation(potential, config);
    this.analyzer =
      config.task === 'dynamics'
        ? createTrajectoryAnalyzer(
            config.structure.elements,
            config.molecules ?? this.perceiveState().molecules
          )
        : null;
    if (!this.isUnstable()) {
      this.analyzer?.observeState(this.simulation.state);
    }
  }

  /**
   * Takes steps until the run ends, `maxStepCount` is reached or `timeBudgetMs` is spent. The
   * trajectory does not depend on how the steps are divided between calls.
   */
  advance(maxStepCount: number, timeBudgetMs = Infinity): SimulationFrame {
    const { simulation } = this;
    const deadlineMs = performance.now() + timeBudgetMs;
    let stepCount = 0;
    let kineticEnergySumEv = 0;
    let pressureSumBar = 0;
    while (simulation.status === 'running' && stepCount < maxStepCount) {
      simulation.advanceStep();
      if (this.isUnstable()) {
        break;
      }
      stepCount++;
      kineticEnergySumEv += simulation.state.kineticEnergyEv;
      pressureSumBar += simulation.state.pressureBar;
      this.analyzer?.observeState(simulation.state);
      if (performance.now() >= deadlineMs) {
        break;
      }
    }
    const meanKineticEnergyEv =
      stepCount > 0 ? kineticEnergySumEv / stepCount : simulation.state.kineticEnergyEv;
    return this.createFrame(
      stepCount,
      meanKineticEnergyEv,
      pressureSumBar / Math.max(1, stepCount)
    );
  }

  applyCommand(command: RunCommand): void {
    const { simulation } = this;
    switch (command.type) {
      case 'setThermostat':
        simulation.settings = { ...simulation.settings, ...command.settings };
        break;
      case 'setTargetBoxLength':
        simulation.setTargetBoxLength(command.boxLength);
        break;
      case 'pushAtom':
        simulation.pushAtom(command.atomIndex, command.velocity);
        break;
      case 'setDrag':
        simulation.setDrag(command.drag);
        break;
    }
  }

  private isUnstable(): boolean {
    return this.simulation.status === 'unstable';
  }

  private perceiveState(): Topology {
    const { elements, settings, state } = this.simulation;
    const { positions, partialCharges } = state;
    const options = { partialCharges, perceiver: this.perceiver };
    return perceiveTopology({ elements, positions }, settings.charge, options);
  }

  private createFrame(
    stepCount: number,
    meanKineticEnergyEv: number,
    meanPressureBar: number
  ): SimulationFrame {
    const { elements, state, status } = this.simulation;
    return {
      ...state,
      topology: this.analyzer?.getTopology(state.positions) ?? this.perceiveState(),
      status,
      stepCount,
      timePs: this.analyzer ? convertStepsToPs(state.step) : 0,
      positions: state.positions.slice(),
      velocities: state.velocities.slice(),
      partialCharges: state.partialCharges.slice(),
      meanTemperatureK: computeTemperature(meanKineticEnergyEv, elements.length),
      meanPressureBar,
      analysis: this.analyzer?.drainReport() ?? { events: [], clips: [], samples: null },
    };
  }
}
