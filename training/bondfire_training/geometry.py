"""Geometric operations that sampling and labelling share. Lengths are in Å."""

from collections.abc import Sequence

import numpy as np
from ase import Atoms
from numpy.random import Generator
from numpy.typing import NDArray
from scipy.sparse.csgraph import connected_components, minimum_spanning_tree
from scipy.spatial.distance import cdist
from scipy.spatial.transform import Rotation

from bondfire_training.elements import get_covalent_radius

FloatArray = NDArray[np.floating]
Positions = FloatArray | Sequence[FloatArray | Sequence[float]]

# Two atoms are bonded below this multiple of the sum of their covalent radii.
BONDED_STRETCH_LIMIT = 1.35


def create_frame(symbols: Sequence[str], positions: Positions, charge: int = 0) -> Atoms:
    """Create an unlabelled frame."""
    return Atoms(list(symbols), positions=positions, info={"charge": int(charge)})


def replace_charge(frame: Atoms, charge: int) -> Atoms:
    """Return a copy of `frame` with the total `charge`."""
    return create_frame(frame.symbols, frame.positions, charge)


def replace_positions(frame: Atoms, positions: Positions) -> Atoms:
    """Return an unlabelled copy of `frame` at `positions`."""
    return create_frame(frame.get_chemical_symbols(), positions, frame.info["charge"])


def count_electrons(frame: Atoms) -> int:
    """Return the electron count, core electrons included."""
    return int(frame.numbers.sum() - frame.info["charge"])


def get_covalent_radii(frame: Atoms) -> FloatArray:
    """Return the covalent radius of each atom."""
    return np.array([get_covalent_radius(symbol) for symbol in frame.symbols])


def compute_stretch_ratios(frame: Atoms) -> FloatArray:
    """Return the matrix of distances divided by the sums of the covalent radii."""
    radii = get_covalent_radii(frame)
    return np.asarray(cdist(frame.positions, frame.positions) / np.add.outer(radii, radii))


def compute_maximum_stretch(frame: Atoms) -> float:
    """Return the smallest stretch ratio at which all atoms form one fragment."""
    return float(minimum_spanning_tree(compute_stretch_ratios(frame)).max())


def find_fragment_indices(frame: Atoms, stretch_limit: float) -> NDArray[np.integer]:
    """Return the fragment index of each atom, where pairs below `stretch_limit` are bonded."""
    return np.asarray(connected_components(compute_stretch_ratios(frame) < stretch_limit)[1])


def normalise_vector(vector: FloatArray) -> FloatArray:
    """Return the unit vector along `vector`."""
    return vector / np.linalg.norm(vector)


def draw_direction(rng: Generator) -> FloatArray:
    """Return a uniformly distributed unit vector."""
    return normalise_vector(rng.normal(size=3))


def rotate_randomly(frame: Atoms, rng: Generator) -> Atoms:
    """Return a copy of `frame`, centred on the origin and in a random orientation."""
    centred_positions = frame.positions - frame.positions.mean(axis=0)
    return replace_positions(frame, Rotation.random(rng=rng).apply(centred_positions))
