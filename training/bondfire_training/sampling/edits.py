"""Edits that turn a molecule into a radical, an ion, a stretched form or a complex."""

from collections.abc import Collection

import numpy as np
from ase import Atoms
from numpy.random import Generator
from scipy.sparse.csgraph import connected_components, minimum_spanning_tree
from scipy.spatial.distance import cdist
from scipy.spatial.transform import Rotation

from bondfire_training.elements import get_covalent_radius
from bondfire_training.geometry import (
    BONDED_STRETCH_LIMIT,
    FloatArray,
    compute_stretch_ratios,
    create_frame,
    draw_direction,
    get_covalent_radii,
    replace_positions,
    rotate_randomly,
)
from bondfire_training.sampling.draws import draw_item, draw_weighted
from bondfire_training.sampling.errors import SamplingError

TRIAL_DIRECTION_COUNT = 40
PROTONATION_WEIGHTS = {"N": 6.0, "O": 4.0, "P": 2.0, "S": 2.0, "C": 1.0}
DEFAULT_PROTONATION_WEIGHT = 0.2


def count_neighbours(frame: Atoms) -> list[int]:
    """Return the number of atoms bonded to each atom."""
    is_bonded = compute_stretch_ratios(frame) < BONDED_STRETCH_LIMIT
    return [int(count) - 1 for count in is_bonded.sum(axis=1)]


def join_frames(first: Atoms, second: Atoms) -> Atoms:
    """Return the atoms of both frames, with the sum of their charges."""
    return create_frame(
        [*first.symbols, *second.symbols],
        np.vstack([first.positions, second.positions]),
        first.info["charge"] + second.info["charge"],
    )


def find_open_direction(frame: Atoms, index: int, distance: float, rng: Generator) -> FloatArray:
    """Return the unit vector from atom `index` that is least crowded at `distance`."""
    directions = np.array([draw_direction(rng) for _ in range(TRIAL_DIRECTION_COUNT)])
    points = frame.positions[index] + distance * directions
    crowding = (cdist(points, frame.positions) ** -4).sum(axis=1)
    return np.asarray(directions[crowding.argmin()])


def find_open_position(frame: Atoms, index: int, distance: float, rng: Generator) -> FloatArray:
    """Return a point at `distance` from atom `index` that is far from the other atoms."""
    direction = find_open_direction(frame, index, distance, rng)
    return np.asarray(frame.positions[index] + distance * direction)


def add_atom(frame: Atoms, index: int, symbol: str, charge: int, rng: Generator) -> Atoms:
    """Bond an atom or ion with the given `symbol` and `charge` to atom `index`."""
    distance = get_covalent_radius(symbol) + get_covalent_radius(frame.symbols[index])
    position = find_open_position(frame, index, distance, rng)
    return join_frames(frame, create_frame([symbol], [position], charge))


def add_proton(frame: Atoms, rng: Generator) -> Atoms:
    """Protonate a heavy atom with fewer than four neighbours, preferring basic elements."""
    weights = {
        index: PROTONATION_WEIGHTS.get(frame.symbols[index], DEFAULT_PROTONATION_WEIGHT)
        for index, neighbour_count in enumerate(count_neighbours(frame))
        if frame.symbols[index] != "H" and neighbour_count < 4
    }
    if not weights:
        raise SamplingError(f"{frame.symbols} has no protonation site")
    return add_atom(frame, draw_weighted(weights, rng), "H", 1, rng)


def remove_terminal_atom(
    frame: Atoms, symbols: Collection[str], charge: int, rng: Generator
) -> Atoms:
    """Remove a terminal atom of one of `symbols`, which leaves with the given `charge`."""
    candidates = [
        index
        for index, neighbour_count in enumerate(count_neighbours(frame))
        if neighbour_count == 1 and frame.symbols[index] in symbols
    ]
    if not candidates:
        raise SamplingError(f"{frame.symbols} has no terminal atom among {symbols}")
    remainder: Atoms = frame.copy()
    del remainder[draw_item(candidates, rng)]
    remainder.info["charge"] -= charge
    return remainder


def draw_bond(frame: Atoms, rng: Generator) -> tuple[int, int]:
    """Return the atom indices of a random bond."""
    tree = minimum_spanning_tree(compute_stretch_ratios(frame)).toarray()
    first, second = draw_item(np.argwhere(tree).tolist(), rng)
    return first, second


def stretch_bond(frame: Atoms, bond: tuple[int, int], factor: float) -> Atoms:
    """Multiply the length of `bond` by `factor`, moving the atoms on one side together."""
    first, second = bond
    tree = minimum_spanning_tree(compute_stretch_ratios(frame)).toarray()
    tree[first, second] = tree[second, first] = 0
    sides = connected_components(tree, directed=False)[1]
    positions = frame.get_positions()
    positions[sides == sides[second]] += (factor - 1) * (positions[second] - positions[first])
    return replace_positions(frame, positions)


def attach_molecule(host: Atoms, guest: Atoms, gap: float, rng: Generator) -> Atoms:
    """Move `guest` in from a random direction until covalent spheres are `gap` Å apart."""
    direction = draw_direction(rng)
    guest = rotate_randomly(guest, rng)
    central_index = cdist(host.positions, host.positions).sum(axis=1).argmin()
    guest.positions += host.positions[central_index] - draw_item(list(guest.positions), rng)
    # Each atom pair touches at the larger root s of |offset + s · direction| = contact distance.
    offsets = guest.positions[None] - host.positions[:, None]
    contact_distances = np.add.outer(get_covalent_radii(host), get_covalent_radii(guest)) + gap
    projections = offsets @ direction
    discriminants = projections**2 - (offsets**2).sum(axis=-1) + contact_distances**2
    can_touch = discriminants > 0
    guest.positions += (
        np.sqrt(discriminants[can_touch]) - projections[can_touch]
    ).max() * direction
    return join_frames(host, guest)


def dock_molecule(
    host: Atoms, guest: Atoms, contact: tuple[int, int], gap: float, rng: Generator
) -> Atoms:
    """Turn the open sides of the host atom and the guest atom in `contact` towards each other.

    Their covalent spheres end `gap` Å apart.
    """
    host_index, guest_index = contact
    distance = get_covalent_radii(host)[host_index] + get_covalent_radii(guest)[guest_index] + gap
    guest = rotate_randomly(guest, rng)
    host_direction = find_open_direction(host, host_index, distance, rng)
    guest_direction = find_open_direction(guest, guest_index, distance, rng)
    rotation, _ = Rotation.align_vectors(-host_direction, guest_direction)
    positions = rotation.apply(guest.positions - guest.positions[guest_index])
    positions += host.positions[host_index] + distance * host_direction
    return join_frames(host, replace_positions(guest, positions))


def mark_closed_shells(frames: list[Atoms]) -> list[Atoms]:
    """Tell the DFT labeller that `frames` need no spin search, and return them."""
    for frame in frames:
        frame.info["multiplicity"] = 1
    return frames
