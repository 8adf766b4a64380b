"""Arbitrary arrangements of atoms, such as the app's editing tools produce."""

from collections.abc import Sequence

from ase import Atoms
from numpy.random import Generator

from bondfire_training.elements import ELEMENT_SYMBOLS, get_covalent_radius
from bondfire_training.geometry import compute_stretch_ratios, create_frame, draw_direction
from bondfire_training.sampling.draws import draw_item
from bondfire_training.sampling.edits import count_neighbours, find_open_position, join_frames
from bondfire_training.sampling.harmonic import displace_thermally
from bondfire_training.sampling.relaxation import relax_frame

MINIMUM_STRETCH_RATIO = 0.72
# The app rejects a structure with two atoms closer than 0.5 Å.
MINIMUM_DISTANCE = 0.52
ADD_TOOL_DISTANCE = 1.5
ADD_HYDROGEN_DISTANCE_RANGE = (1.0, 1.1)
ADD_HYDROGEN_VALENCES = {"H": 0, "C": 4, "Si": 4, "N": 3, "P": 3, "B": 3, "O": 2, "S": 2}
NEUTRAL_PROBABILITY = 0.7
MAXIMUM_CHARGE = 5
MAXIMUM_ATOM_COUNT = 16
HOT_TEMPERATURE_RANGE_K = (1000, 4000)
COMBUSTION_COMPOSITIONS = ("HHO", "HHHO", "HHHH", "HHOO")


def draw_symbols(elements: Sequence[str], atom_count: int, rng: Generator) -> list[str]:
    """Draw atoms from a random subset of `elements`, often with added hydrogen."""
    palette = [draw_item(elements, rng) for _ in range(rng.integers(1, 9))]
    palette += ["H"] * int(rng.integers(0, 3))
    return [draw_item(palette, rng) for _ in range(atom_count)]


def draw_charge(atom_count: int, rng: Generator) -> int:
    """Draw a total charge: usually 0, and at most one elementary charge per atom."""
    if rng.random() < NEUTRAL_PROBABILITY:
        return 0
    magnitude = min(int(rng.geometric(0.4)), MAXIMUM_CHARGE, atom_count)
    return magnitude * draw_item((-1, 1), rng)


def build_mixture(symbols: list[str], charge: int, rng: Generator) -> Atoms:
    """Put each atom near a random preceding one, from compressed to barely interacting."""
    largest_ratio = rng.uniform(1.0, 2.0)
    frame = create_frame(symbols[:1], [[0, 0, 0]], charge)
    while len(frame) < len(symbols):
        symbol = symbols[len(frame)]
        anchor = frame[int(rng.integers(len(frame)))]
        radius_sum = get_covalent_radius(symbol) + get_covalent_radius(anchor.symbol)
        distance = radius_sum * rng.uniform(MINIMUM_STRETCH_RATIO, largest_ratio)
        position = anchor.position + distance * draw_direction(rng)
        candidate = join_frames(frame, create_frame([symbol], [position]))
        smallest_ratio = compute_stretch_ratios(candidate)[-1, :-1].min()
        smallest_distance = candidate.get_all_distances()[-1, :-1].min()
        if smallest_ratio >= MINIMUM_STRETCH_RATIO and smallest_distance >= MINIMUM_DISTANCE:
            frame = candidate
    return frame


def draw_mixture(elements: Sequence[str], atom_count: int, rng: Generator) -> Atoms:
    """Return `atom_count` random atoms with a random total charge."""
    symbols = draw_symbols(elements, atom_count, rng)
    return build_mixture(symbols, draw_charge(atom_count, rng), rng)


def draw_edited_structure(elements: Sequence[str], rng: Generator) -> Atoms:
    """Return atoms as the Add tool places them, usually followed by Add H."""
    has_hydrogens = rng.random() < 0.6
    atom_count = int(rng.integers(1, 4) if has_hydrogens else rng.integers(2, 7))
    symbols = draw_symbols(elements, atom_count, rng)
    frame = create_frame(symbols[:1], [[0, 0, 0]])
    for symbol in symbols[1:]:
        position = find_open_position(frame, int(rng.integers(len(frame))), ADD_TOOL_DISTANCE, rng)
        frame = join_frames(frame, create_frame([symbol], [position + rng.normal(0, 0.15, 3)]))
    if not has_hydrogens:
        return frame
    for index, neighbour_count in enumerate(count_neighbours(frame)):
        for _ in range(ADD_HYDROGEN_VALENCES.get(symbols[index], 1) - neighbour_count):
            distance = rng.uniform(*ADD_HYDROGEN_DISTANCE_RANGE)
            position = find_open_position(frame, index, distance, rng)
            frame = join_frames(frame, create_frame(["H"], [position]))
    return frame


def sample_raw_mixture(_index: int, rng: Generator) -> list[Atoms]:
    """Return 2 to 16 random atoms without relaxation."""
    atom_count = min(2 + int(rng.gamma(2.0, 1.9)), MAXIMUM_ATOM_COUNT)
    return [draw_mixture(ELEMENT_SYMBOLS, atom_count, rng)]


def sample_combustion_mixture(index: int, rng: Generator) -> list[Atoms]:
    """Return a hot collision of three or four hydrogen and oxygen atoms."""
    symbols = list(COMBUSTION_COMPOSITIONS[index % len(COMBUSTION_COMPOSITIONS)])
    rng.shuffle(symbols)
    frame = relax_frame(build_mixture(symbols, 0, rng), int(rng.integers(1, 6)))
    return [displace_thermally(frame, rng.uniform(*HOT_TEMPERATURE_RANGE_K), rng)]


def sample_relaxed_mixture(index: int, rng: Generator) -> list[Atoms]:
    """Return a random mixture after a short and a longer relaxation, and hot copies of both."""
    [frame] = sample_raw_mixture(index, rng)
    frames = []
    for step_count in (3, 6):
        frame = relax_frame(frame, step_count)
        frames += [frame, displace_thermally(frame, rng.uniform(*HOT_TEMPERATURE_RANGE_K), rng)]
    return frames


def sample_edited_structure(_index: int, rng: Generator) -> list[Atoms]:
    """Return a structure from the editing tools, and the start of its relaxation."""
    frame = draw_edited_structure(ELEMENT_SYMBOLS, rng)
    return [frame, relax_frame(frame, int(rng.integers(1, 5)))] if len(frame) > 1 else []
