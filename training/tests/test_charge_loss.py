import numpy as np
import pytest

from bondfire_training.fitting.batches import FREE_ATOMS, build_structure_batch
from bondfire_training.fitting.charge_loss import BALANCE_TERM, compute_balance_loss
from bondfire_training.fitting.dataset import convert_frames
from bondfire_training.fitting.sources import STRUCTURE_SOURCES
from bondfire_training.fitting.training_data import create_pool
from bondfire_training.geometry import create_frame
from bondfire_training.model.level_filling import MAXIMUM_CAPACITIES, SITE_LEVEL_COUNT, Levels

SODIUM_ION = create_frame(["Na"], [[0, 0, 0]], 1)
SODIUM_CHLORIDE = create_frame(["Na", "Cl"], [[0, 0, 0], [0, 0, 2.4]], 0)
SODIUM_ATOM = create_frame(["Na"], [[0, 0, 0]], 0)


def evaluate_balance(frame, site_capacities, multiplicity=1):
    """`site_capacities` has a (donor, acceptor) row for each atom of `frame`."""
    labelled_frame = frame.copy()
    labelled_frame.info["multiplicity"] = multiplicity
    structures = convert_frames([labelled_frame])
    is_test = np.zeros(1, bool)
    pool = create_pool(STRUCTURE_SOURCES[0], structures.sizes, structures.config_types, is_test)
    batch = build_structure_batch(structures, FREE_ATOMS, pool, np.array([0]))
    capacities = np.tile(MAXIMUM_CAPACITIES, (len(batch.graph.elements), 1))
    for atom_index, row in enumerate(site_capacities):
        capacities[batch.graph.input_indices == atom_index, :SITE_LEVEL_COUNT] = row
    return float(compute_balance_loss(Levels(np.zeros_like(capacities), capacities), batch))


def test_an_ion_whose_site_holds_its_charge_is_balanced():
    assert evaluate_balance(SODIUM_ION, [(1, 0)]) == pytest.approx(0, abs=1e-5)


def test_the_balance_loss_is_linear_in_the_missing_capacity():
    expected = BALANCE_TERM.weight * (0.4 - BALANCE_TERM.delta)

    assert evaluate_balance(SODIUM_ION, [(0.6, 0)]) == pytest.approx(expected, rel=0.01)


def test_an_acceptor_site_balances_a_donor_site():
    assert evaluate_balance(SODIUM_CHLORIDE, [(1, 0), (0, 1)]) == pytest.approx(0, abs=1e-5)


def test_a_radical_has_no_balance_loss():
    assert evaluate_balance(SODIUM_ATOM, [(1, 0)], multiplicity=2) == 0
