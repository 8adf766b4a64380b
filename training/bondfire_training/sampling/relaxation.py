"""Short GFN2-xTB relaxations with optional distance restraints.

BFGS starts from the spring model's Hessian, so a few steps bring a molecule close to its minimum.
"""

from collections.abc import Mapping
from dataclasses import dataclass

import numpy as np
from ase import Atoms

from bondfire_training.geometry import FloatArray, count_electrons, replace_positions
from bondfire_training.labelling.xtb import XtbSurface, count_maximum_unpaired
from bondfire_training.sampling.errors import SamplingError
from bondfire_training.sampling.harmonic import build_hessian, estimate_stiffnesses

RESTRAINT_STIFFNESS = 40.0
TETHER_STIFFNESS = 0.2
MAXIMUM_STEP_LENGTH = 0.3
FORCE_TOLERANCE = 0.02

# Target distances in Å by pair of atom indices.
Restraints = Mapping[tuple[int, int], float]


@dataclass(frozen=True)
class Relaxation:
    """The lowest frame of a relaxation and its energy in eV, restraints included."""

    frame: Atoms
    energy: float


def evaluate_restraints(positions: FloatArray, restraints: Restraints) -> tuple[float, FloatArray]:
    """Return the energy and the forces of harmonic distance restraints."""
    energy = 0.0
    forces = np.zeros_like(positions)
    for (first, second), target_distance in restraints.items():
        vector = positions[second] - positions[first]
        distance = float(np.linalg.norm(vector))
        energy += 0.5 * RESTRAINT_STIFFNESS * (distance - target_distance) ** 2
        force = RESTRAINT_STIFFNESS * (distance - target_distance) * vector / distance
        forces[first] += force
        forces[second] -= force
    return energy, forces


def update_hessian(
    hessian: FloatArray, step: FloatArray, gradient_change: FloatArray
) -> FloatArray:
    """Return the BFGS update, or `hessian` itself where the curvature is not positive."""
    curvature = step @ gradient_change
    if curvature <= 1e-8:
        return hessian
    predicted_change = hessian @ step
    return np.asarray(
        hessian
        + np.outer(gradient_change, gradient_change) / curvature
        - np.outer(predicted_change, predicted_change) / (step @ predicted_change)
    )


def relax_restrained(
    frame: Atoms, step_count: int, restraints: Restraints, unpaired_count: int
) -> Relaxation:
    """Take up to `step_count` BFGS steps from `frame`."""
    if unpaired_count > count_maximum_unpaired(frame):
        raise SamplingError(f"{frame.symbols} cannot have unpaired_count={unpaired_count}")
    surface = XtbSurface(frame, unpaired_count)
    stiffnesses = estimate_stiffnesses(frame)
    for first, second in restraints:
        stiffnesses[[first, second], [second, first]] += RESTRAINT_STIFFNESS

    def evaluate_total(positions: FloatArray) -> tuple[float, FloatArray]:
        label = surface.evaluate_positions(positions)
        restraint_energy, restraint_forces = evaluate_restraints(positions, restraints)
        return label.energy + restraint_energy, (label.forces + restraint_forces).ravel()

    positions = frame.get_positions()
    hessian = build_hessian(positions, stiffnesses, TETHER_STIFFNESS)
    energy, forces = evaluate_total(positions)
    for _ in range(step_count):
        if np.abs(forces).max() < FORCE_TOLERANCE:
            break
        step = np.linalg.solve(hessian, forces)
        step *= min(1.0, MAXIMUM_STEP_LENGTH / np.abs(step).max())
        trial_positions = positions + step.reshape(-1, 3)
        trial_energy, trial_forces = evaluate_total(trial_positions)
        hessian = update_hessian(hessian, step, forces - trial_forces)
        if trial_energy < energy:
            positions, energy, forces = trial_positions, trial_energy, trial_forces
    return Relaxation(replace_positions(frame, positions), energy)


def relax_frame(frame: Atoms, step_count: int) -> Atoms:
    """Take up to `step_count` free BFGS steps in the lowest multiplicity."""
    return relax_restrained(frame, step_count, {}, count_electrons(frame) % 2).frame
