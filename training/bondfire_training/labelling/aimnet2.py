"""Model labels from AIMNet2 (Anstine, Zubatyuk and Isayev; MIT licence), closed shells only.

Organic molecules and solutions take one ensemble member. Any other label is the mean of two, and is
dropped where they disagree.
"""

import logging
from collections import defaultdict
from functools import cache

import numpy as np
import torch
from ase import Atoms
from pyaimnet2 import load_model
from scipy.spatial.distance import pdist

from bondfire_training.geometry import FloatArray, count_electrons
from bondfire_training.labelling.result import Label

IN_DOMAIN_CONFIG_TYPES = """
    conformers dimers drops organic-torsions organics relaxed-dimers solutions
""".split()
BATCH_ATOM_COUNT = 400
# AIMNet2 has no nuclear repulsion, and gives overlapping atoms a low energy.
MINIMUM_DISTANCE_ANGSTROM = 0.55
OUTPUT_NAMES = ("energy", "forces", "charges")
ENERGY_DISAGREEMENT_LIMIT_EV = 0.2
# Root mean square over the force components, in eV/Å.
FORCE_DISAGREEMENT_LIMIT = 0.35

logger = logging.getLogger(__name__)


@cache
def load_members() -> list[torch.nn.Module]:
    """Return the members of the ωB97M-D3 ensemble."""
    return list(load_model("wb97m-d3").models.children())


def evaluate_member(member: torch.nn.Module, frames: list[Atoms]) -> dict[str, FloatArray]:
    """Return the energies, forces and charges of `frames`, which must have one atom count."""
    inputs = {
        "coord": torch.tensor(np.array([frame.positions for frame in frames]), dtype=torch.float32),
        "numbers": torch.tensor(np.array([frame.numbers for frame in frames])),
        "charge": torch.tensor([float(frame.info["charge"]) for frame in frames]),
    }
    # TorchScript would recompile for every new batch shape.
    with torch.jit.optimized_execution(False):
        outputs = member(inputs)
    return {name: outputs[name].detach().numpy() for name in OUTPUT_NAMES}


def label_batch(frames: list[Atoms], member_count: int) -> list[Label | None]:
    """Label `frames`, which must have one atom count."""
    outputs = [evaluate_member(member, frames) for member in load_members()[:member_count]]
    energies, forces, charges = (
        np.stack([output[name] for output in outputs], axis=-1) for name in OUTPUT_NAMES
    )
    has_reliable_energy = np.ptp(energies, axis=-1) < ENERGY_DISAGREEMENT_LIMIT_EV
    force_disagreements = np.sqrt(np.mean(np.ptp(forces, axis=-1) ** 2, axis=(1, 2)))
    has_reliable_forces = force_disagreements < FORCE_DISAGREEMENT_LIMIT
    is_reliable = has_reliable_energy & has_reliable_forces
    energies, forces, charges = (values.mean(axis=-1) for values in (energies, forces, charges))
    return [
        Label(energies[index], forces[index], 1, charges[index]) if is_reliable[index] else None
        for index in range(len(frames))
    ]


def label_frames(frames: list[Atoms]) -> list[Label | None]:
    """Return the label of each frame, or None where there is none."""
    index_groups = defaultdict(list)
    for index, frame in enumerate(frames):
        if count_electrons(frame) % 2 == 1:
            logger.warning(
                "Dropped %s at charge %s: a radical", frame.symbols, frame.info["charge"]
            )
            continue
        if pdist(frame.positions).min(initial=np.inf) < MINIMUM_DISTANCE_ANGSTROM:
            continue
        member_count = 1 if frame.info["config_type"] in IN_DOMAIN_CONFIG_TYPES else 2
        index_groups[len(frame), member_count].append(index)
    labels_by_index: dict[int, Label | None] = {}
    for (atom_count, member_count), indices in index_groups.items():
        batch_size = BATCH_ATOM_COUNT // atom_count
        for start in range(0, len(indices), batch_size):
            batch_indices = indices[start : start + batch_size]
            labels = label_batch([frames[index] for index in batch_indices], member_count)
            labels_by_index.update(zip(batch_indices, labels, strict=True))
    return [labels_by_index.get(index) for index in range(len(frames))]
