"""Short trajectories, which reach the anharmonic shapes that a spring model does not."""

from collections.abc import Callable

import numpy as np
from ase import Atoms, units
from numpy.random import Generator

from bondfire_training.geometry import FloatArray, count_electrons, replace_positions
from bondfire_training.labelling.result import Label
from bondfire_training.labelling.xtb import XtbSurface

# The distribution of positions does not depend on the masses, and equal ones mix fastest.
MASS_AMU = 12.0
TIMESTEP = 3.0 * units.fs
# The fraction of each velocity that the Langevin thermostat keeps in one step.
VELOCITY_RETENTION = 0.94


def run_dynamics(frame: Atoms, temperature_k: float, step_count: int, rng: Generator) -> Atoms:
    """Return `frame` after `step_count` GFN2-xTB steps in the lowest multiplicity."""
    surface = XtbSurface(frame, count_electrons(frame) % 2)
    return integrate_langevin(frame, surface.evaluate_positions, temperature_k, step_count, rng)


def integrate_langevin(
    frame: Atoms,
    evaluate_positions: Callable[[FloatArray], Label],
    temperature_k: float,
    step_count: int,
    rng: Generator,
) -> Atoms:
    """Return `frame` after `step_count` steps."""
    thermal_speed = np.sqrt(units.kB * temperature_k / MASS_AMU)
    noise_speed = thermal_speed * np.sqrt(1 - VELOCITY_RETENTION**2)
    positions = frame.get_positions()
    # From a minimum, half of the initial kinetic energy becomes potential energy.
    velocities = rng.normal(0, np.sqrt(2) * thermal_speed, positions.shape)
    for _ in range(step_count):
        velocities += TIMESTEP * evaluate_positions(positions).forces / MASS_AMU
        positions += TIMESTEP / 2 * velocities
        velocities = rng.normal(VELOCITY_RETENTION * velocities, noise_speed)
        positions += TIMESTEP / 2 * velocities
    return replace_positions(frame, positions)
