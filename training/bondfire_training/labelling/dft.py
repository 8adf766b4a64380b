"""ωB97M-D3(BJ)/ma-def2-TZVP labels in the lowest spin state."""

import logging
import signal
from collections.abc import Iterator
from contextlib import contextmanager

import numpy as np
from ase import Atoms
from ase.units import Bohr, Hartree

from bondfire_training.elements import ALKALI_SYMBOLS
from bondfire_training.geometry import (
    FloatArray,
    compute_maximum_stretch,
    count_electrons,
    normalise_vector,
)
from bondfire_training.labelling.dispersion import compute_dispersion
from bondfire_training.labelling.kohn_sham import KohnSham, State
from bondfire_training.labelling.result import Label, LabellingError
from bondfire_training.labelling.scf import compute_gradient_norm, converge_state, count_occupied
from bondfire_training.labelling.spin_search import (
    STRETCHED_BOND_RATIO,
    count_unpaired,
    find_lowest_state,
    is_closed_shell,
)
from bondfire_training.labelling.xtb import compute_low_spin_gap

BASIS = "ma-def2-tzvp"
# Norms of the orbital gradient in hartree.
UNCORRECTED_GRADIENT_TOLERANCE = 2e-2
CORRECTED_GRADIENT_TOLERANCE = 4e-4
FINE_GRADIENT_TOLERANCE = 2e-3
MAXIMUM_GRID_CORRECTION_COUNT = 8
# GFN2-xTB spin-flip gaps above which no other multiplicity or broken symmetry is tried.
COMPACT_LOW_SPIN_GAP_EV = 2.5
STRETCHED_LOW_SPIN_GAP_EV = 4.5
DISTANT_PAIR_RATIO = 1.4
# In eV/Å, from the integration grid.
FORCE_NOISE = 0.04
TIMEOUT_SECONDS_PER_ATOM = 10

logger = logging.getLogger(__name__)


@contextmanager
def limit_cpu_time(timeout_seconds: float) -> Iterator[None]:
    """Raise `LabellingError` in the block after `timeout_seconds` of processor time."""

    def raise_timeout(*_: object) -> None:
        raise LabellingError(f"timeout after {timeout_seconds} s")

    signal.signal(signal.SIGPROF, raise_timeout)
    signal.setitimer(signal.ITIMER_PROF, timeout_seconds)
    try:
        yield
    finally:
        signal.setitimer(signal.ITIMER_PROF, 0)


def is_known_low_spin(frame: Atoms) -> bool:
    """Return whether `frame` is clearly a closed shell, or a doublet with one unpaired electron."""
    if frame.info.get("multiplicity") == 1:
        return True
    if len(frame) == 1:
        return False
    is_stretched = compute_maximum_stretch(frame) > STRETCHED_BOND_RATIO
    # A singly occupied orbital has close competitors in diatomics and stretched frames.
    if count_electrons(frame) % 2 == 1 and (is_stretched or len(frame) == 2):
        return False
    gap_limit_ev = STRETCHED_LOW_SPIN_GAP_EV if is_stretched else COMPACT_LOW_SPIN_GAP_EV
    return compute_low_spin_gap(frame) > gap_limit_ev


def guess_occupied_orbitals(frame: Atoms, system: KohnSham) -> tuple[list[FloatArray], list[int]]:
    """Return orbitals from which `system` converges to its lowest state, and their counts."""
    if is_known_low_spin(frame):
        pair_count, unpaired_count = divmod(system.electron_count, 2)
        counts = [pair_count + 1, pair_count] if unpaired_count else [pair_count]
        return [system.guess_orbitals(np.ones(len(frame)))] * len(counts), counts
    needs_diffuse_basis = frame.info["charge"] < 0 or bool({*ALKALI_SYMBOLS} & {*frame.symbols})
    small_system = KohnSham(frame, "ma-def2-svp" if needs_diffuse_basis else "def2-svp")
    state = find_lowest_state(frame, small_system)
    spin_count = 1 if is_closed_shell(state) else 2
    occupied = [system.project_orbitals(small_system, orbitals) for orbitals in state.occupied]
    return occupied[:spin_count], count_occupied(state)[:spin_count]


def converge_on_fine_grid(frame: Atoms, system: KohnSham) -> State:
    """Alternate grid corrections and coarse-grid SCFs until the fine-grid gradient is small."""
    guess, counts = guess_occupied_orbitals(frame, system)
    state = system.evaluate_orbitals(guess)
    tolerance = UNCORRECTED_GRADIENT_TOLERANCE
    for _ in range(MAXIMUM_GRID_CORRECTION_COUNT):
        occupied = converge_state(system, state.fock, counts, tolerance).occupied
        system.correct_grid_error(occupied)
        state = system.evaluate_orbitals(occupied)
        if compute_gradient_norm(state) < FINE_GRADIENT_TOLERANCE:
            return state
        tolerance = CORRECTED_GRADIENT_TOLERANCE
    raise LabellingError(f"SCF did not converge in {MAXIMUM_GRID_CORRECTION_COUNT} corrections")


def is_excited_diatomic(frame: Atoms, forces: FloatArray) -> bool:
    """Return whether two distant neutral atoms repel, which they never do in the lowest state."""
    if len(frame) != 2 or frame.info["charge"] != 0:
        return False
    axis = normalise_vector(frame.get_distance(0, 1, vector=True))
    repulsion = (forces[1] - forces[0]) @ axis / 2
    return bool(compute_maximum_stretch(frame) > DISTANT_PAIR_RATIO and repulsion > FORCE_NOISE)


def compute_label(frame: Atoms) -> Label:
    """Return the label of `frame`, or raise `LabellingError`."""
    if count_electrons(frame) == 0 and len(frame) == 1:
        return Label(energy=0.0, forces=np.zeros((1, 3)), multiplicity=1)
    system = KohnSham(frame, BASIS)
    state = converge_on_fine_grid(frame, system)
    dispersion_energy, dispersion_forces = compute_dispersion(frame.numbers, frame.positions)
    forces = dispersion_forces - system.compute_nuclear_gradient(state) * Hartree / Bohr
    if is_excited_diatomic(frame, forces):
        raise LabellingError("the spin search ended in a repulsive state")
    return Label(
        energy=state.energy * Hartree + dispersion_energy,
        forces=forces,
        multiplicity=count_unpaired(state) + 1,
        dipole=system.compute_dipole(state) * Bohr,
    )


def label_frames(frames: list[Atoms]) -> list[Label | None]:
    """Return the label of each frame, or None where there is none."""
    labels: list[Label | None] = []
    for frame in frames:
        try:
            with limit_cpu_time(TIMEOUT_SECONDS_PER_ATOM * len(frame)):
                labels.append(compute_label(frame))
        except (LabellingError, np.linalg.LinAlgError) as error:
            logger.warning("Dropped %s: %s", frame.get_chemical_formula(), error)
            labels.append(None)
    return labels
