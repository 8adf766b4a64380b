"""Print a JSON object of one peer method's energy in eV for each species of a benchmark file.

A species that the peer cannot evaluate is left out. `npm run accuracy` runs this script with the
interpreter of each peer's environment, so each peer is imported only when it is used.
"""

import argparse
import json
import sys
from pathlib import Path

from ase import Atoms
from ase.units import Bohr, Hartree

from bondfire_training.geometry import count_electrons, create_frame

AIMNET2_UNSUPPORTED_SYMBOLS = {"Li", "Na"}


def read_species(path: Path) -> dict[str, Atoms]:
    """Return the benchmark's structures by name, with `charge` and `multiplicity` in `info`."""
    frames = {}
    for name, species in json.loads(path.read_text())["species"].items():
        frames[name] = create_frame(species["elements"], species["positions"], species["charge"])
        frames[name].info["multiplicity"] = species["multiplicity"]
    return frames


def compute_xtb_energy(frame: Atoms) -> float | None:
    """Return the spin-polarised GFN2-xTB energy, or None if the SCF does not converge.

    This uses tblite's defaults, because the labeller's smearing would change the peer's accuracy.
    """
    from tblite.exceptions import TBLiteRuntimeError
    from tblite.interface import Calculator

    unpaired_count = frame.info["multiplicity"] - 1
    calculator = Calculator(
        "GFN2-xTB", frame.numbers, frame.positions / Bohr, frame.info["charge"], unpaired_count
    )
    calculator.set("verbosity", 0)
    if unpaired_count > 0:
        calculator.add("spin-polarization", 1.0)
    try:
        return float(calculator.singlepoint().get("energy") * Hartree)
    except TBLiteRuntimeError:
        return None


def compute_aimnet2_energy(frame: Atoms) -> float | None:
    """Return the energy of the first AIMNet2 member, or None for an unsupported element."""
    from bondfire_training.labelling.aimnet2 import evaluate_member, load_members

    if AIMNET2_UNSUPPORTED_SYMBOLS & set(frame.symbols):
        return None
    # AIMNet2 predicts total electronic energies, and that of a bare proton is exactly zero.
    if count_electrons(frame) == 0:
        return 0.0
    return float(evaluate_member(load_members()[0], [frame])["energy"][0])


ENERGY_FUNCTIONS = {"xtb": compute_xtb_energy, "aimnet2": compute_aimnet2_energy}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("peer", choices=ENERGY_FUNCTIONS)
    parser.add_argument("path", type=Path, metavar="FILE")
    arguments = parser.parse_args()
    compute_energy = ENERGY_FUNCTIONS[arguments.peer]
    frames = read_species(arguments.path)
    energies = {
        name: energy
        for name, frame in frames.items()
        if (energy := compute_energy(frame)) is not None
    }
    print(f"{arguments.peer} evaluated {len(energies)} of {len(frames)} species", file=sys.stderr)
    print(json.dumps(energies))


if __name__ == "__main__":
    main()
