"""Export a checkpoint: the app's weights, and the data that tests and scores its kernel."""

import argparse
import json
from pathlib import Path

import numpy as np
from ase import Atoms
from ase.build import molecule

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.fitting.checkpoint import load_checkpoint
from bondfire_training.fitting.training_data import list_symbols, load_labels
from bondfire_training.model.arrays import Array, NamedArrays
from bondfire_training.model.expansion import Expansion
from bondfire_training.model.graph import build_graph
from bondfire_training.model.kernel_weights import compute_free_atom_energies, list_kernel_arrays
from bondfire_training.model.potential import evaluate_potential
from bondfire_training.paths import REPOSITORY_DIRECTORY, TRAINING_DIRECTORY
from bondfire_training.split import is_test_formula

WEIGHTS_PATH = REPOSITORY_DIRECTORY / "assets/model/weights.bin"
REFERENCE_PATH = REPOSITORY_DIRECTORY / "test/fixtures/potential/reference.json"
TEST_SPLIT_PATH = TRAINING_DIRECTORY / "test-split.json"
REFERENCE_DECIMALS = 5

# (ASE molecule names, total charge). Between them they hold every element and both charge signs.
REFERENCE_CLUSTERS = (
    (("H2O",), 0),
    (("CH3CH2OH", "NH3", "H2O"), 0),
    (("BF3", "SiH4", "LiH"), 1),
    (("PH3", "SO2", "NaCl", "Br", "I"), -2),
)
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


def compute_reference(
    weights: NamedArrays, names: tuple[str, ...], charge: int
) -> dict[str, object]:
    """Evaluate the cluster of the molecules called `names`, with its atoms in their input order."""
    cluster = build_cluster(names)
    elements = np.array([ELEMENT_SYMBOLS.index(symbol) for symbol in cluster.symbols])
    graph = build_graph(elements, np.array([len(elements)]), np.array([charge]), np.array([0]))
    evaluation = evaluate_potential(weights, graph, cluster.positions[graph.input_indices])
    energy = evaluation.energies[0] - compute_free_atom_energies(weights)[elements].sum()
    input_order = np.argsort(graph.input_indices)
    return {
        "name": " + ".join(names),
        "elements": list(cluster.symbols),
        "positions": flatten_array(cluster.positions),
        "charge": charge,
        "energyEv": round(float(energy), REFERENCE_DECIMALS),
        "forces": flatten_array(evaluation.forces[input_order]),
        "partialCharges": flatten_array(evaluation.partial_charges[input_order]),
    }


def list_test_compositions() -> list[list[str]]:
    """Return the element symbols of each held-out formula among our DFT labels."""
    formulas = np.unique(load_labels("dft").count_elements(), axis=0)
    return sorted(filter(is_test_formula, (sorted(list_symbols(counts)) for counts in formulas)))


def main() -> None:
    """Write WEIGHTS_PATH, REFERENCE_PATH and TEST_SPLIT_PATH."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parameters = load_checkpoint(parser.parse_args().checkpoint).parameters

    values = np.concatenate([array.ravel() for array in list_kernel_arrays(parameters)])
    WEIGHTS_PATH.write_bytes(values.astype("<f4").tobytes())
    weights = Expansion(parameters).weights
    references = [compute_reference(weights, *cluster) for cluster in REFERENCE_CLUSTERS]
    REFERENCE_PATH.write_text(json.dumps(references) + "\n")
    TEST_SPLIT_PATH.write_text(json.dumps(list_test_compositions()) + "\n")
    print(f"wrote {len(values)} weights to {WEIGHTS_PATH}")


if __name__ == "__main__":
    main()
