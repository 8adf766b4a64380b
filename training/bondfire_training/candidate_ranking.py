"""Chooses the explored fragments that are most worth a DFT label."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import numpy as np
from ase import Atoms

from bondfire_training.geometry import FloatArray, compute_stretch_ratios

# Larger differences, in eV/Å, are usually GFN2-xTB's own error on a compact radical.
DISAGREEMENT_LIMIT = 1.5
# About the descriptor distance between two isomers.
NOVELTY_LIMIT = 0.4

Species = tuple[str, int]


@dataclass(frozen=True)
class Candidate:
    """A fragment with the RMS force difference between our model and GFN2-xTB, in eV/Å."""

    frame: Atoms
    disagreement: float


def get_species(frame: Atoms) -> Species:
    """Return the formula and the charge."""
    return frame.get_chemical_formula(), frame.info["charge"]


def compute_descriptor(frame: Atoms) -> FloatArray:
    """Return the inverse stretch ratios, sorted by element pair and then by value."""
    first, second = np.triu_indices(len(frame), 1)
    inverse_ratios = 1 / compute_stretch_ratios(frame)[first, second]
    element_pairs = np.sort([frame.numbers[first], frame.numbers[second]], axis=0)
    return np.asarray(inverse_ratios[np.lexsort([inverse_ratios, *element_pairs])])


def compute_novelty(descriptor: FloatArray, references: Iterable[FloatArray]) -> float:
    """Return the distance to the nearest of `references`, up to `NOVELTY_LIMIT`."""
    return min([NOVELTY_LIMIT, *(float(np.linalg.norm(descriptor - item)) for item in references)])


def select_candidates(
    candidates: Sequence[Candidate], labelled_frames: Iterable[Atoms], count: int
) -> list[Candidate]:
    """Return up to `count` candidates that are frequent, disputed and unlike any label.

    Each choice then counts as a label, so that the selection has no near duplicates.
    """
    references = defaultdict(list)
    for frame in labelled_frames:
        references[get_species(frame)].append(compute_descriptor(frame))
    species = [get_species(candidate.frame) for candidate in candidates]
    descriptors = [compute_descriptor(candidate.frame) for candidate in candidates]
    occurrence_counts = Counter(species)
    weights = np.log1p([occurrence_counts[item] for item in species])
    weights *= [min(candidate.disagreement, DISAGREEMENT_LIMIT) for candidate in candidates]

    def compute_score(index: int) -> float:
        novelty = compute_novelty(descriptors[index], references[species[index]])
        return float(weights[index] * novelty**2)

    scores = {index: compute_score(index) for index in range(len(candidates))}
    selection: list[Candidate] = []
    while scores and len(selection) < count:
        best_index = max(scores, key=lambda index: scores[index])
        del scores[best_index]
        selection.append(candidates[best_index])
        references[species[best_index]].append(descriptors[best_index])
        scores |= {i: compute_score(i) for i in scores if species[i] == species[best_index]}
    return selection
