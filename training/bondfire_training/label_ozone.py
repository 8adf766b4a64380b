"""Label the energies of O₃, from its minimum to O₂ + O, with NEVPT2/cc-pVTZ.

Ozone needs more than one determinant, so our DFT binds its third atom by 0.4 eV too little. The
active space is the twelve 2p electrons in nine orbitals. A scan takes about two minutes.
"""

import argparse
from collections.abc import Iterator

import numpy as np
from ase import Atoms
from ase.units import Hartree
from pyscf import gto, mcscf, mrpt, scf

from bondfire_training.paths import OZONE_LABEL_PATH
from bondfire_training.sampling.collisions import create_triatomic
from bondfire_training.structure_io import append_frames, read_frames

BASIS = "cc-pvtz"
ACTIVE_ORBITAL_COUNT = 9
ACTIVE_ELECTRON_COUNTS = (6, 6)
# With two unpaired electrons on each atom, the highest nine occupied orbitals are the 2p ones.
GUESS_UNPAIRED_COUNT = 6
TOLERANCE_HARTREE = 1e-5

# Lengths are in Å. A scan stretches the second bond beyond the model's cutoff.
SECOND_LENGTHS = (1.2, 1.28, 1.38, 1.55, 1.75, 2.0, 2.5, 5.0)
SECOND_LENGTH_DEVIATION = 0.02
# The first bond's length, and the angle in degrees.
SCANS = ((1.26, 117), (1.21, 113), (1.3, 122), (1.22, 123), (1.32, 109))


def create_scan(index: int) -> list[Atoms]:
    """Return the frames of `SCANS[index]`."""
    first_length, angle_degrees = SCANS[index]
    second_lengths = np.random.default_rng(index).normal(SECOND_LENGTHS, SECOND_LENGTH_DEVIATION)
    return [
        create_triatomic("OOO", first_length, length, angle_degrees) for length in second_lengths
    ]


def compute_energies(frames: list[Atoms]) -> Iterator[float]:
    """Yield the lowest singlet's energies in eV. Each frame starts from the previous solution."""
    previous_solver = None
    for frame in frames:
        atoms = list(zip(frame.symbols, frame.positions, strict=True))
        molecule = gto.M(atom=atoms, basis=BASIS, spin=GUESS_UNPAIRED_COUNT, verbose=0)
        solver = mcscf.CASSCF(
            scf.ROHF(molecule).density_fit().run(), ACTIVE_ORBITAL_COUNT, ACTIVE_ELECTRON_COUNTS
        ).fix_spin_(ss=0)
        solver.conv_tol = TOLERANCE_HARTREE
        if previous_solver is None:
            solver.kernel()
        else:
            orbitals = mcscf.project_init_guess(solver, previous_solver.mo_coeff)
            solver.kernel(orbitals, previous_solver.ci)
        if not solver.converged:
            raise RuntimeError(f"CASSCF did not converge at positions {frame.positions.tolist()}")
        previous_solver = solver
        yield float(solver.e_tot + mrpt.NEVPT(solver).kernel()) * Hartree


def main() -> None:
    """Label the scans that OZONE_LABEL_PATH lacks."""
    argparse.ArgumentParser(description=__doc__).parse_args()
    label_count = len(read_frames(OZONE_LABEL_PATH)) if OZONE_LABEL_PATH.exists() else 0
    for index in range(label_count // len(SECOND_LENGTHS), len(SCANS)):
        frames = create_scan(index)
        for frame, energy in zip(frames, compute_energies(frames), strict=True):
            frame.info.update(energy=energy, multiplicity=1, config_type="ozone")
        append_frames(OZONE_LABEL_PATH, frames)
        print(f"labelled scan {index + 1} of {len(SCANS)}", flush=True)


if __name__ == "__main__":
    main()
