from dataclasses import replace

import jax
import numpy as np
import pytest
from scipy.spatial.transform import Rotation

from bondfire_training.export import CAPACITY, build_cluster, evaluate_structures
from bondfire_training.fitting.dataset import concatenate_structures, convert_frames
from bondfire_training.geometry import create_frame
from bondfire_training.model.parameters import create_parameters
from bondfire_training.model.potential import predict_forces

STEP_ANGSTROM = 2e-3
STEP_EV = 0.01


def create_nonzero_parameters():
    rng = np.random.default_rng(0)
    return {
        name: array + rng.normal(0, 0.02, array.shape).astype(np.float32)
        for name, array in create_parameters(2, rng).items()
    }


def create_ionic_cluster():
    frame = build_cluster(("NaCl", "H2O", "LiH"))
    frame.info["charge"] = 1
    return convert_frames([frame])


PARAMETERS = jax.device_put(create_nonzero_parameters())
CLUSTER = create_ionic_cluster()


def compute_energy(positions):
    [energy], _, _ = evaluate_structures(PARAMETERS, replace(CLUSTER, positions=positions))
    return energy


def create_distant_atoms(symbols, charge):
    return convert_frames([create_frame(symbols, [[0, 0, 0], [0, 0, 30]], charge)])


def compute_distant_charges(symbols, charge):
    return evaluate_structures(PARAMETERS, create_distant_atoms(symbols, charge))[2]


def shift_first_levels(atoms, offset_ev):
    """Return the energy and the force on the first atom's levels, when they are shifted."""
    graph = atoms.build_graph(np.zeros(1, int), CAPACITY)
    is_first = graph.input_indices == 0
    shifted_graph = graph._replace(level_offsets=np.float32(offset_ev) * is_first)
    forces, prediction = jax.jit(predict_forces)(PARAMETERS, shifted_graph)
    return float(prediction.energies[0]), forces.on_levels[is_first].item()


def test_forces_match_finite_differences_of_the_energy():
    steps = STEP_ANGSTROM * np.eye(CLUSTER.positions.size).reshape(-1, *CLUSTER.positions.shape)
    changes = [
        compute_energy(CLUSTER.positions - step) - compute_energy(CLUSTER.positions + step)
        for step in steps
    ]

    _, forces, _ = evaluate_structures(PARAMETERS, CLUSTER)

    assert forces.ravel() == pytest.approx(np.array(changes) / (2 * STEP_ANGSTROM), abs=0.01)


def test_the_level_force_on_a_shared_charge_matches_finite_differences():
    atoms = create_distant_atoms(["Li", "Na"], 1)
    lower_energy, _ = shift_first_levels(atoms, -STEP_EV)
    upper_energy, _ = shift_first_levels(atoms, STEP_EV)

    _, force = shift_first_levels(atoms, 0)

    assert force == pytest.approx((lower_energy - upper_energy) / (2 * STEP_EV), rel=0.02)
    assert abs(force) > 0.01


def test_a_whole_charge_has_no_level_force():
    _, force = shift_first_levels(create_distant_atoms(["Na", "N"], 1), 0)

    assert force == pytest.approx(0, abs=1e-3)


def test_rotation_keeps_the_energy():
    rotated_positions = Rotation.from_rotvec([0.3, 1.1, -0.7]).apply(CLUSTER.positions)

    assert compute_energy(rotated_positions) == pytest.approx(
        compute_energy(CLUSTER.positions), abs=1e-4
    )


def test_structures_in_one_graph_do_not_interact():
    energies, _, _ = evaluate_structures(PARAMETERS, concatenate_structures([CLUSTER, CLUSTER]))

    assert energies == pytest.approx([compute_energy(CLUSTER.positions)] * 2, abs=1e-4)


def test_partial_charges_sum_to_the_total_charge():
    assert evaluate_structures(PARAMETERS, CLUSTER)[2].sum() == pytest.approx(1, abs=1e-4)


def test_the_whole_charge_is_on_the_atom_with_the_lowest_donor_level():
    assert compute_distant_charges(["Na", "N"], 1) == pytest.approx([1, 0], abs=1e-4)


def test_distant_atoms_with_a_gap_stay_neutral():
    assert compute_distant_charges(["H", "Cl"], 0) == pytest.approx([0, 0], abs=1e-4)
