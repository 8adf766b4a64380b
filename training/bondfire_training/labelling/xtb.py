"""Spin-polarised GFN2-xTB labels in the lowest spin state."""

from dataclasses import replace

import numpy as np
from ase import Atoms
from ase.units import Bohr, Hartree, kB
from tblite.exceptions import TBLiteRuntimeError
from tblite.interface import Calculator, Result

from bondfire_training.geometry import FloatArray, count_electrons, replace_charge
from bondfire_training.labelling.result import Label, LabellingError

MAXIMUM_SCF_ITERATIONS = 50
# The second value is for a retry, where charge oscillates between distant fragments.
MIXER_DAMPINGS = (0.4, 0.05)
# Loosens the SCF thresholds until forces are converged to about 0.01 eV/Å.
SCF_THRESHOLD_SCALE = 200.0
# Without this smearing the SCF fails for about a fifth of the random mixtures.
ELECTRONIC_TEMPERATURE_K = 2500.0
# No higher multiplicity is tried when flipping a spin costs more orbital energy than this.
SPIN_FLIP_GAP_LIMIT_EV = 2.2
# GFN2-xTB is far too repulsive for compact radicals such as H₃, H₃O and F₃.
SMALL_RADICAL_ATOM_COUNTS = range(3, 7)
COMMON_RADICAL_SYMBOLS = {"H", "C", "N", "O", "F", "Cl"}
# The sampler whose labels include the levels, at two further SCFs each.
LEVELS_CONFIG_TYPES = ("fragments", "hydrated-fragments", "radical-fragments")
# GFN2-xTB binds every electron by about this much too strongly.
LEVEL_SHIFT_EV = 4.85

VALENCE_ELECTRON_COUNTS = {
    "H": 1, "Li": 1, "Na": 1, "B": 3, "C": 4, "Si": 4, "N": 5,
    "P": 5, "O": 6, "S": 6, "F": 7, "Cl": 7, "Br": 7, "I": 7,
}  # fmt: skip


def count_valence_electrons(frame: Atoms) -> int:
    """Return the number of electrons that GFN2-xTB treats."""
    neutral_count = sum(VALENCE_ELECTRON_COUNTS[symbol] for symbol in frame.symbols)
    return int(neutral_count - frame.info["charge"])


def count_maximum_unpaired(frame: Atoms) -> int:
    """Return how many unpaired electrons the valence s and p orbitals can hold.

    The result is negative when the charge empties a core shell or overfills the valence shell.
    """
    orbital_count = sum(1 if symbol == "H" else 4 for symbol in frame.symbols)
    electron_count = count_valence_electrons(frame)
    return min(electron_count, 2 * orbital_count - electron_count)


class XtbSurface:
    """One spin state of one set of atoms. Each evaluation restarts from the previous one."""

    def __init__(self, frame: Atoms, unpaired_count: int) -> None:
        self._unpaired_count = unpaired_count
        self._beta_count = (count_valence_electrons(frame) - unpaired_count) // 2
        self._result = Result()
        self._calculator = Calculator(
            "GFN2-xTB", frame.numbers, frame.positions / Bohr, frame.info["charge"], unpaired_count
        )
        self._calculator.set("verbosity", 0)
        self._calculator.set("accuracy", SCF_THRESHOLD_SCALE)
        self._calculator.set("max-iter", MAXIMUM_SCF_ITERATIONS)
        self._calculator.set("temperature", ELECTRONIC_TEMPERATURE_K * kB / Hartree)
        if unpaired_count > 0:
            self._calculator.add("spin-polarization", 1.0)

    def evaluate_positions(self, positions: FloatArray) -> Label:
        """Return the label at `positions`, or raise `LabellingError`."""
        self._calculator.update(positions / Bohr)
        self._converge_scf()
        return Label(
            energy=float(self._result.get("energy")) * Hartree,
            forces=-self._result.get("gradient") * Hartree / Bohr,
            multiplicity=self._unpaired_count + 1,
            partial_charges=self._result.get("charges"),
        )

    def get_spin_flip_gap(self) -> float:
        """Return the alpha LUMO minus the beta HOMO of the last evaluation, in eV."""
        orbital_energies = np.atleast_2d(self._result.get("orbital-energies")) * Hartree
        alpha_count = self._beta_count + self._unpaired_count
        if self._beta_count == 0 or alpha_count == orbital_energies.shape[1]:
            return float("inf")
        return float(orbital_energies[0, alpha_count] - orbital_energies[-1, self._beta_count - 1])

    def _converge_scf(self) -> None:
        for damping in MIXER_DAMPINGS:
            self._calculator.set("mixer-damping", damping)
            try:
                self._calculator.singlepoint(self._result)
                return
            except TBLiteRuntimeError:
                self._result = Result()
        raise LabellingError(f"SCF did not converge in {MAXIMUM_SCF_ITERATIONS} iterations")


def compute_low_spin_gap(frame: Atoms) -> float:
    """Return the spin-flip gap in eV of the lowest multiplicity, or 0 if its SCF fails."""
    surface = XtbSurface(frame, count_electrons(frame) % 2)
    try:
        surface.evaluate_positions(frame.positions)
    except LabellingError:
        return 0.0
    return surface.get_spin_flip_gap()


def find_lowest_label(frame: Atoms) -> Label | None:
    """Raise the multiplicity until the energy rises.

    Return None if any SCF fails, because the failed state could be the lowest.
    """
    lowest_label = None
    for unpaired_count in range(count_electrons(frame) % 2, count_maximum_unpaired(frame) + 1, 2):
        surface = XtbSurface(frame, unpaired_count)
        try:
            label = surface.evaluate_positions(frame.positions)
        except LabellingError:
            return None
        if lowest_label is not None and label.energy >= lowest_label.energy:
            break
        lowest_label = label
        if surface.get_spin_flip_gap() > SPIN_FLIP_GAP_LIMIT_EV:
            break
    return lowest_label


def is_small_common_radical(frame: Atoms, label: Label) -> bool:
    """Return whether `frame` is of a kind that GFN2-xTB gets badly wrong and DFT labels cover."""
    return (
        label.multiplicity > 1
        and frame.info["charge"] == 0
        and len(frame) in SMALL_RADICAL_ATOM_COUNTS
        and set(frame.symbols) <= COMMON_RADICAL_SYMBOLS
    )


def compute_frontier_levels(frame: Atoms, energy: float) -> FloatArray:
    """Return the vertical ionisation energy and electron affinity in eV, NaN where an SCF fails."""
    levels = []
    for charge_change in (1, -1):
        label = find_lowest_label(replace_charge(frame, frame.info["charge"] + charge_change))
        levels.append(charge_change * (label.energy - energy) if label else np.nan)
    return np.array(levels) - LEVEL_SHIFT_EV


def label_frame(frame: Atoms) -> Label | None:
    """Return the label of `frame`, or None if there is none."""
    label = find_lowest_label(frame)
    if label is None:
        return None
    # A radical without labelled levels can exchange an electron with any other.
    if frame.info.get("config_type") in LEVELS_CONFIG_TYPES:
        return replace(label, frontier_levels=compute_frontier_levels(frame, label.energy))
    return None if is_small_common_radical(frame, label) else label


def label_frames(frames: list[Atoms]) -> list[Label | None]:
    """Return the label of each frame, or None where there is none."""
    return [label_frame(frame) for frame in frames]
