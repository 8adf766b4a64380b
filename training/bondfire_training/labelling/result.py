"""The result of labelling one frame."""

from dataclasses import dataclass

import numpy as np
from ase import Atoms

from bondfire_training.geometry import FloatArray

MAXIMUM_FORCE_EV_PER_ANGSTROM = 50.0


class LabellingError(Exception):
    """A frame has no usable label, for example because its SCF did not converge."""


@dataclass(frozen=True)
class Label:
    """Total energy in eV, forces in eV/Å, partial charges in e and the dipole in e·Å."""

    energy: float
    forces: FloatArray
    multiplicity: int
    partial_charges: FloatArray | None = None
    # About the origin of the coordinates.
    dipole: FloatArray | None = None
    # The vertical ionisation energy and electron affinity.
    frontier_levels: FloatArray | None = None

    def has_usable_forces(self) -> bool:
        """Return whether every force is finite and within the training range."""
        return bool(np.all(np.linalg.norm(self.forces, axis=1) <= MAXIMUM_FORCE_EV_PER_ANGSTROM))


def attach_label(frame: Atoms, label: Label) -> Atoms:
    """Return a copy of `frame` that carries `label`."""
    labelled_frame: Atoms = frame.copy()
    labelled_frame.info.update(energy=float(label.energy), multiplicity=label.multiplicity)
    labelled_frame.arrays["forces"] = label.forces
    if label.partial_charges is not None:
        labelled_frame.arrays["partial_charges"] = label.partial_charges
    if label.dipole is not None:
        labelled_frame.info["dipole"] = label.dipole
    if label.frontier_levels is not None:
        labelled_frame.info["frontier_levels"] = label.frontier_levels
    return labelled_frame
