"""Export a checkpoint: the app's weights, and the data that tests and scores its kernel."""

import argparse
import json
from pathlib import Path

import numpy as np
from ase import Atoms
from ase.build import molecule
from jax import Array
from numpy.typing import ArrayLike

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.fitting.batches import BATCH_CAPACITY
from bondfire_training.fitting.checkpoint import load_checkpoint
from bondfire_training.fitting.sources import load_labels
from bondfire_training.model import architecture
from bondfire_training.model.graph import build_graph, create_topology, pad_rows
from bondfire_training.model.pair_geometry import compute_control_points, compute_pair_factors
from bondfire_training.model.parameters import Parameters, get_layer_parameters
from bondfire_training.model.potential import (
    FREE_ATOM_POSITIONS,
    FREE_ATOM_TOPOLOGIES,
    Prediction,
    predict_forces,
)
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


def predict_structure(
    parameters: Parameters, atoms: Atoms, charge: int
) -> tuple[Array, Prediction]:
    """Evaluate one structure at level 0, and drop the free atoms and the padding."""
    elements = np.array([ELEMENT_SYMBOLS.index(symbol) for symbol in atoms.symbols], np.int32)
    topology = create_topology(elements, atoms.positions, charge)
    graph = build_graph([*FREE_ATOM_TOPOLOGIES, topology], BATCH_CAPACITY)
    positions = pad_rows([*FREE_ATOM_POSITIONS, *atoms.positions], BATCH_CAPACITY.atom_count)
    forces, prediction = predict_forces(parameters, positions, graph)
    start = len(FREE_ATOM_TOPOLOGIES)
    rows = slice(start, start + len(atoms))
    return forces[rows], prediction._replace(
        energies=prediction.energies[start], partial_charges=prediction.partial_charges[rows]
    )


def list_weight_arrays(parameters: Parameters) -> list[ArrayLike]:
    """Return the arrays in the order in which src/potential/kernel/weights.ts reads them."""
    arrays: list[ArrayLike] = [
        architecture.ATOMIC_NUMBERS,
        architecture.SCREENING_RATES,
        architecture.COVALENT_RADII,
        architecture.CUTOFF_RADII,
        architecture.DISPERSION_STRENGTHS,
        architecture.DISPERSION_VOLUMES,
        predict_structure(parameters, Atoms("H"), 0)[1].free_atom_energies,
        parameters["embedding"],
        parameters["readout_hidden"],
        parameters["readout_bias"],
        parameters["energy_head"],
        parameters["electronegativity_head"],
        parameters["expert_mixing"],
        compute_control_points(parameters),
        compute_pair_factors(parameters),
    ]
    layer_names = (
        "source",
        "filter",
        "dipole_mixing",
        "quadrupole_mixing",
        "hidden",
        "hidden_bias",
        "output",
        "charge_affinity",
        "charge_embedding",
    )
    for layer_index in range(architecture.LAYER_COUNT):
        layer = get_layer_parameters(parameters, layer_index)
        arrays += [layer[name] for name in layer_names]
    return arrays


def compute_reference(
    parameters: Parameters, names: tuple[str, ...], charge: int
) -> dict[str, object]:
    """Evaluate the molecules called `names`, placed in a row and displaced from equilibrium."""
    cluster = Atoms()
    for index, name in enumerate(names):
        member = Atoms(name) if name in ELEMENT_SYMBOLS else molecule(name)
        member.translate(index * CLUSTER_SPACING_ANGSTROM)
        cluster += member
    cluster.rattle(0.05, seed=0)
    cluster.positions = cluster.positions.round(REFERENCE_DECIMALS)
    forces, prediction = predict_structure(parameters, cluster, charge)

    def flatten_array(array: ArrayLike) -> object:
        return np.asarray(array, dtype=float).round(REFERENCE_DECIMALS).ravel().tolist()

    return {
        "name": " + ".join(names),
        "elements": list(cluster.symbols),
        "positions": flatten_array(cluster.positions),
        "charge": charge,
        "energyEv": round(float(prediction.energies), REFERENCE_DECIMALS),
        "forces": flatten_array(forces),
        "partialCharges": flatten_array(prediction.partial_charges),
    }


def list_test_compositions() -> list[tuple[str, ...]]:
    """Return the element symbols of each held-out formula among our DFT labels."""
    compositions = {tuple(sorted(structure.get_symbols())) for structure in load_labels("dft")}
    return sorted(filter(is_test_formula, compositions))


def main() -> None:
    """Write WEIGHTS_PATH, REFERENCE_PATH and TEST_SPLIT_PATH."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parameters = load_checkpoint(parser.parse_args().checkpoint).parameters

    weights = np.concatenate([np.ravel(array) for array in list_weight_arrays(parameters)])
    WEIGHTS_PATH.write_bytes(weights.astype("<f4").tobytes())
    references = [compute_reference(parameters, *cluster) for cluster in REFERENCE_CLUSTERS]
    REFERENCE_PATH.write_text(json.dumps(references) + "\n")
    TEST_SPLIT_PATH.write_text(json.dumps(list_test_compositions()) + "\n")
    print(f"wrote {len(weights)} weights to {WEIGHTS_PATH}")


if __name__ == "__main__":
    main()
