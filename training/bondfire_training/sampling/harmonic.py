"""A spring model of any structure, for thermal displacements and for starting a relaxation."""

from collections.abc import Sequence

import numpy as np
from ase import Atoms
from ase.units import kB
from numpy.random import Generator
from scipy.linalg import block_diag

from bondfire_training.geometry import (
    BONDED_STRETCH_LIMIT,
    FloatArray,
    compute_stretch_ratios,
    replace_positions,
)

# Stiffnesses are in eV/Å², at a length of 1 Å, and fall with length as in Badger's rule.
BOND_STIFFNESS = 36.0
ANGLE_STIFFNESS = 9.0
LENGTH_EXPONENT = 1.7
# Springs also resist transverse motion, which stiffens planar and linear groups.
TRANSVERSE_FRACTION = 0.04
# Limits the Cartesian amplitude of torsions and of motion between molecules.
THERMAL_TETHER_STIFFNESS = 0.8
# Enough to give informative forces while staying near a stationary point.
COLD_TEMPERATURE_K = 150


def estimate_stiffnesses(frame: Atoms) -> FloatArray:
    """Return the matrix of spring constants between bonded atoms and across bond angles."""
    identity = np.eye(len(frame))
    stretch_ratios = compute_stretch_ratios(frame)
    is_bonded = (stretch_ratios < BONDED_STRETCH_LIMIT) & (identity == 0)
    bond_order_factors = np.clip(stretch_ratios, 0.8, 1.0) ** -6
    stiffnesses = np.where(
        is_bonded, BOND_STIFFNESS * bond_order_factors, ANGLE_STIFFNESS * (is_bonded @ is_bonded)
    )
    distances = frame.get_all_distances() + identity
    return np.asarray(stiffnesses * (1 - identity) / distances**LENGTH_EXPONENT)


def build_hessian(
    positions: FloatArray, stiffnesses: FloatArray, tether_stiffness: float
) -> FloatArray:
    """Return the 3N × 3N Hessian of pair springs plus a tether on every coordinate."""
    vectors = positions[:, None] - positions[None]
    distances = np.linalg.norm(vectors, axis=-1) + np.eye(len(positions))
    blocks = np.einsum("ij,ija,ijb->iajb", stiffnesses / distances**2, vectors, vectors)
    blocks += np.einsum("ij,ab->iajb", stiffnesses, TRANSVERSE_FRACTION * np.eye(3))
    hessian = block_diag(*blocks.sum(axis=2)) - blocks.reshape(positions.size, positions.size)
    return np.asarray(hessian + tether_stiffness * np.eye(positions.size))


def draw_thermal_frames(
    frame: Atoms, temperatures_k: Sequence[float], rng: Generator
) -> list[Atoms]:
    """Draw from the spring model's Boltzmann distribution around `frame` at each temperature."""
    hessian = build_hessian(frame.positions, estimate_stiffnesses(frame), THERMAL_TETHER_STIFFNESS)
    noise = rng.normal(size=(len(hessian), len(temperatures_k))) * np.sqrt(temperatures_k)
    displacements = np.linalg.solve(np.linalg.cholesky(hessian).T, np.sqrt(kB) * noise).T
    return [replace_positions(frame, frame.positions + row.reshape(-1, 3)) for row in displacements]


def displace_thermally(frame: Atoms, temperature_k: float, rng: Generator) -> Atoms:
    """Return one thermal frame around `frame`."""
    return draw_thermal_frames(frame, [temperature_k], rng)[0]
