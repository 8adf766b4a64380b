"""Export a checkpoint: the app's weights, and the data that tests and scores its kernel."""

import argparse
import json
from pathlib import Path

import jax
import numpy as np
from ase import Atoms
from ase.build import molecule
from safetensors.numpy import save_file

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.fitting.batches import FREE_ATOMS
from bondfire_training.fitting.checkpoint import load_checkpoint
from bondfire_training.fitting.dataset import Structures, convert_frames, list_symbols
from bondfire_training.fitting.training_data import load_labels
from bondfire_training.model.arrays import Array, Parameters
from bondfire_training.model.graph import Capacity
from bondfire_training.model.kernel_weights import convert_parameters, list_constants
from bondfire_training.model.potential import predict_forces
from bondfire_training.paths import REPOSITORY_DIRECTORY, TRAINING_DIRECTORY
from bondfire_training.split import is_test_formula

WEIGHTS_PATH = REPOSITORY_DIRECTORY / "assets/model/weights.safetensors"
REFERENCE_PATH = REPOSITORY_DIRECTORY / "test/fixtures/potential/reference.json"
TEST_SPLIT_PATH = TRAINING_DIRECTORY / "test-split.json"
REFERENCE_DECIMALS = 5

# (ASE molecule names, total charge). Between them they hold every element and both charge signs.
REFERENCE_CLUSTERS = (
    (("H2O",), 0),
    (("CH3CH2OH", "NH3", "H2O"), 0),
    (("BF3", "SiH4", "LiH"), 1),
    (("PH3", "SO2", "NaCl", "Br", "I"), -2),
    (("NaCl", "H2O", "HCl", "Na", "OH"), 0),
    (("O",), 3),
)
CAPACITY = Capacity(16, 16, 120, 120, 120)
CLUSTER_SPACING_ANGSTROM = np.array([2.9, 1.7, 0.6])


def build_cluster(names: tuple[str, ...]) -> Atoms:
    """Return the molecules called `names`, in a row and displaced from equilibrium."""
    cluster = Atoms()
    for index, name in enumerate(names):
        member = Atoms(name) if name in ELEMENT_SYMBOLS else molecule(name)
        member.translate(index * CLUSTER_SPACING_ANGSTROM)
        cluster += member
    cluster.rattle(0.05, seed=0)
    cluster.positions = cluster.positions.round(REFERENCE_DECIMALS)
    return cluster


def flatten_array(array: Array) -> list[float]:
    """Return the rounded values of `array`."""
    return [round(float(value), REFERENCE_DECIMALS) for value in array.ravel()]


def evaluate_structures(parameters: Parameters, structures: Structures) -> tuple[Array, ...]:
    """Return the raw energies, and the forces and partial charges in the atoms' input order."""
    graph = structures.build_graph(np.zeros(len(structures), int), CAPACITY)
    forces, prediction = jax.device_get(jax.jit(predict_forces)(parameters, graph))
    rows = np.argsort(graph.input_indices)[-len(structures.elements) :]
    energies = prediction.energies[: len(structures)]
    return energies, forces.on_positions[rows], prediction.partial_charges[rows]


def compute_reference(
    parameters: Parameters, free_atom_energies: Array, names: tuple[str, ...], charge: int
) -> dict[str, object]:
    """Evaluate the cluster of the molecules called `names`."""
    cluster = build_cluster(names)
    cluster.info["charge"] = charge
    structure = convert_frames([cluster])
    [energy], forces, partial_charges = evaluate_structures(parameters, structure)
    energy -= free_atom_energies[structure.elements].sum()
    return {
        "name": " + ".join(names),
        "elements": list(cluster.symbols),
        "positions": flatten_array(cluster.positions),
        "charge": charge,
        "energyEv": round(float(energy), REFERENCE_DECIMALS),
        "forces": flatten_array(forces),
        "partialCharges": flatten_array(partial_charges),
    }


def list_test_compositions() -> list[list[str]]:
    """Return the element symbols of each held-out formula among our DFT labels."""
    formulas = np.unique(load_labels("dft").count_elements(), axis=0)
    return sorted(filter(is_test_formula, (sorted(list_symbols(counts)) for counts in formulas)))


def export_weights(parameters: Parameters) -> None:
    """Write WEIGHTS_PATH and REFERENCE_PATH."""
    atom_energies, *_ = evaluate_structures(parameters, FREE_ATOMS)
    save_file(convert_parameters(parameters, atom_energies), WEIGHTS_PATH, list_constants())
    references = [
        compute_reference(parameters, atom_energies, *item) for item in REFERENCE_CLUSTERS
    ]
    REFERENCE_PATH.write_text(json.dumps(references) + "\n")


def main() -> None:
    """Run the stage from the command line."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    export_weights(jax.device_put(load_checkpoint(parser.parse_args().checkpoint).parameters))
    TEST_SPLIT_PATH.write_text(json.dumps(list_test_compositions()) + "\n")
    print(f"wrote {WEIGHTS_PATH.stat().st_size} bytes to {WEIGHTS_PATH}")


if __name__ == "__main__":
    main()
