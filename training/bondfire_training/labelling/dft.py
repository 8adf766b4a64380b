"""ωB97M-D3(BJ)/ma-def2-TZVP labels in the lowest spin state."""

import logging
import signal
from collections.abc import Iterator
from contextlib import contextmanager

import numpy as np
from ase import Atoms
from ase.units import Bohr, Hartree
from dftd3.interface import DispersionModel, RationalDampingParam
from pyscf import dft, scf

from bondfire_training.geometry import FloatArray, compute_maximum_stretch, count_electrons
from bondfire_training.labelling.kohn_sham import (
    converge_with_newton,
    create_density_fitted_solver,
    create_molecule,
    set_grid_level,
)
from bondfire_training.labelling.result import Label, LabellingError
from bondfire_training.labelling.spin_search import (
    STRETCHED_BOND_RATIO,
    find_doublet_state,
    find_lowest_state,
)
from bondfire_training.labelling.xtb import compute_low_spin_gap

BASIS = "ma-def2-tzvp"
GRID_LEVEL = 2
GRADIENT_TOLERANCE = 4e-4
# The exact-exchange part of ωB97M: ω = 0.3, 100% at long range and 15% at short range.
EXACT_EXCHANGE = "RSH(0.3, 1.0, -0.85)"
# GFN2-xTB spin-flip gaps above which no other multiplicity or broken symmetry is tried.
COMPACT_LOW_SPIN_GAP_EV = 2.5
STRETCHED_LOW_SPIN_GAP_EV = 4.5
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
    gap_limit_ev = STRETCHED_LOW_SPIN_GAP_EV if is_stretched else COMPACT_LOW_SPIN_GAP_EV
    return compute_low_spin_gap(frame) > gap_limit_ev


def prepare_solver(frame: Atoms) -> tuple[dft.rks.KohnShamDFT, FloatArray]:
    """Return a large-basis solver for the lowest state of `frame`, and its initial density."""
    is_low_spin = is_known_low_spin(frame)
    if is_low_spin and count_electrons(frame) % 2 == 0:
        solver = create_density_fitted_solver(create_molecule(frame, BASIS, 0), is_restricted=True)
        coarse_solver = solver.copy().run(conv_tol=1e-3, conv_tol_grad=2e-2)
        return solver, coarse_solver.make_rdm1()
    state = find_doublet_state(frame) if is_low_spin else find_lowest_state(frame)
    molecule = create_molecule(frame, BASIS, state.count_unpaired())
    solver = create_density_fitted_solver(molecule, is_restricted=state.is_closed_shell())
    orbitals = scf.addons.project_mo_nr2nr(state.molecule, list(state.orbitals), molecule)
    if state.is_closed_shell():
        return solver, solver.make_rdm1(orbitals[0], 2 * state.occupations[0])
    return solver, solver.make_rdm1(orbitals, state.occupations)


def compute_electronic_gradient(solver: dft.rks.KohnShamDFT) -> FloatArray:
    """Return ∂E/∂R in hartree/bohr, with the semilocal part from the tabulated quadrature."""
    semilocal_gradient = solver._numint.compute_nuclear_gradient(np.asarray(solver.make_rdm1()))
    exchange_solver = solver.copy()
    exchange_solver.xc = EXACT_EXCHANGE
    return np.asarray(exchange_solver.nuc_grad_method().kernel() + semilocal_gradient)


def compute_dispersion(frame: Atoms) -> tuple[float, FloatArray]:
    """Return the two-body D3(BJ) energy in hartree and its gradient in hartree/bohr."""
    model = DispersionModel(frame.numbers, frame.positions / Bohr)
    result = model.get_dispersion(RationalDampingParam(method="wb97m", atm=False), grad=True)
    return float(result["energy"]), result["gradient"]


def compute_label(frame: Atoms) -> Label:
    """Return the label of `frame`, or raise `LabellingError`."""
    if count_electrons(frame) == 0 and len(frame) == 1:
        return Label(energy=0.0, forces=np.zeros((1, 3)), multiplicity=1)
    solver, initial_density = prepare_solver(frame)
    set_grid_level(solver, GRID_LEVEL)
    solver.conv_tol_grad = GRADIENT_TOLERANCE
    solver.kernel(initial_density)
    if not solver.converged:
        converge_with_newton(solver, solver.mo_coeff, solver.mo_occ)
    if not solver.converged:
        raise LabellingError("SCF did not converge")
    dispersion_energy, dispersion_gradient = compute_dispersion(frame)
    gradient = compute_electronic_gradient(solver) + dispersion_gradient
    return Label(
        energy=float(solver.e_tot + dispersion_energy) * Hartree,
        forces=-gradient * Hartree / Bohr,
        multiplicity=solver.mol.spin + 1,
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
