"""The molecules and ions of the app's library."""

from functools import cache

from ase import Atoms
from numpy.random import Generator

from bondfire_training.elements import ALKALI_SYMBOLS
from bondfire_training.geometry import count_electrons
from bondfire_training.library.tables import read_geometries
from bondfire_training.sampling.draws import get_cyclic_item
from bondfire_training.sampling.harmonic import COLD_TEMPERATURE_K, displace_thermally
from bondfire_training.sampling.molecules import draw_warming_frames

SMALL_ENTRY_ATOM_COUNTS = range(2, 7)
SMALL_ENTRY_ELECTRON_LIMIT = 40


@cache
def list_entries() -> list[Atoms]:
    """Return the library's structures, those with the fewest electrons first."""
    return sorted(read_geometries().values(), key=count_electrons)


def sample_cold_entry(index: int, rng: Generator) -> list[Atoms]:
    """Return one frame of an entry near equilibrium."""
    return [displace_thermally(get_cyclic_item(list_entries(), index), COLD_TEMPERATURE_K, rng)]


def sample_warm_entry(index: int, rng: Generator) -> list[Atoms]:
    """Return frames of a small entry. The changes of their dipoles set the infrared intensities."""
    entries = [
        frame
        for frame in list_entries()
        if len(frame) in SMALL_ENTRY_ATOM_COUNTS
        and count_electrons(frame) <= SMALL_ENTRY_ELECTRON_LIMIT
    ]
    return draw_warming_frames(get_cyclic_item(entries, index), rng)


def sample_closed_shell_entry(index: int, rng: Generator) -> list[Atoms]:
    """Return thermal frames of an entry, or none if AIMNet2 cannot label it."""
    frame = get_cyclic_item(list_entries(), index)
    has_alkali = not set(ALKALI_SYMBOLS).isdisjoint(frame.symbols)
    # The small entries include triplets, and have DFT labels.
    if has_alkali or count_electrons(frame) % 2 == 1 or len(frame) <= 3:
        return []
    return draw_warming_frames(frame, rng)
