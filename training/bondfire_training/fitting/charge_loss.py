"""The loss terms that make charges whole and put them on the right fragments.

To a fragment, a distant one is only a reservoir of electrons. So fragments that each have the
right frontier levels, and their own charge between those, also keep their charges together.
"""

import jax
import jax.numpy as jnp

from bondfire_training.fitting.batches import StructureBatch
from bondfire_training.fitting.pseudo_huber import LossTerm
from bondfire_training.model.architecture import SITE_LOGIT_RANGE
from bondfire_training.model.charge_stage import ChargeState, compute_capacities
from bondfire_training.model.graph import Graph, broadcast_to_atoms, sum_structures
from bondfire_training.model.level_filling import (
    LEVEL_SIGNS,
    LEVEL_WIDTHS_EV,
    SITE_LEVEL_COUNT,
    Levels,
    bisect_potentials,
    compute_logits,
    sum_charges,
)
from bondfire_training.model.potential import Prediction

PARTIAL_CHARGE_TERM = LossTerm(weight=1.2, delta=0.05)
TRIAL_CHARGE_TERM = LossTerm(weight=0.3, delta=0.05)
IONIC_CHARGE_TERM = LossTerm(weight=1, delta=0.05)
DIPOLE_TERM = LossTerm(weight=8, delta=0.03)
LEVEL_TERM = LossTerm(weight=2, delta=0.2)
BALANCE_TERM = LossTerm(weight=14, delta=0.01)
PLATEAU_TERM = LossTerm(weight=4, delta=0.02)
# Of the cross-entropies of the sites' capacities, and of their being filled.
CAPACITY_WEIGHT = 2.0
FILLING_WEIGHT = 0.2
# In eV. A level beyond these exchanges no electron with anything, so it only has to be beyond them.
HIGHEST_IONISATION_ENERGY = 15.0
LOWEST_ELECTRON_AFFINITY = -2.0
# In 1/eV. Fades the gradient of a frontier level that lies in a gap.
SMALL_LEVEL_DENSITY = 0.1


def convert_to_probabilities(capacities: jax.Array) -> jax.Array:
    """Return the sigmoid of the logit that gives each of `capacities`.

    As a target of the cross-entropy, it makes the shares of one proton add up to a whole charge.
    """
    logits = jnp.linspace(-SITE_LOGIT_RANGE, SITE_LOGIT_RANGE, 41)
    probabilities = jax.nn.sigmoid(logits).at[0].set(0).at[-1].set(1)
    return jnp.interp(capacities, compute_capacities(logits), probabilities)


def compute_site_loss(state: ChargeState, batch: StructureBatch) -> jax.Array:
    """Return the cross-entropies against the formal charges.

    The site of an anion may also be that of a cation, as in CH₃, so its other site has no label.
    """
    signed_charges = jnp.nan_to_num(batch.ionic_charges)[:, None] * LEVEL_SIGNS[:SITE_LEVEL_COUNT]
    is_labelled = broadcast_to_atoms(batch.has_lewis_structure, batch.graph)[:, None]
    targets = jnp.clip(signed_charges, 0, 1)
    probabilities = convert_to_probabilities(targets)
    capacity_losses = jax.nn.softplus(state.site_logits) - probabilities * state.site_logits
    filling_losses = targets * jax.nn.softplus(-state.filling.logits[:, :SITE_LEVEL_COUNT])
    losses = CAPACITY_WEIGHT * capacity_losses + FILLING_WEIGHT * filling_losses
    return jnp.sum(losses * is_labelled * (signed_charges >= 0))


def compute_balance_loss(levels: Levels, batch: StructureBatch) -> jax.Array:
    """Compare the sites' net capacity with the total charge, also where a proton is shared.

    An ion with too little capacity would hold only that much charge beside a counter-ion.
    """
    site_charges = levels.capacities[:, :SITE_LEVEL_COUNT] @ LEVEL_SIGNS[:SITE_LEVEL_COUNT]
    totals = sum_structures(site_charges, batch.graph)
    return BALANCE_TERM.sum_errors(totals, batch.graph.charges, batch.has_lewis_structure)


def predict_frontier_level(levels: Levels, charge_change: float, graph: Graph) -> jax.Array:
    """Return μ at the total charge plus `charge_change`, with a gradient by the energies only."""
    potentials = bisect_potentials(levels, graph.charges + charge_change, 0, graph)
    fractions = jax.nn.sigmoid(compute_logits(levels, potentials, graph))
    densities = (
        jax.lax.stop_gradient(levels.capacities * fractions * (1 - fractions)) / LEVEL_WIDTHS_EV
    )
    shifts = densities * (levels.energies - jax.lax.stop_gradient(levels.energies))
    total_densities = sum_structures(densities.sum(axis=1), graph) + SMALL_LEVEL_DENSITY
    return potentials + sum_structures(shifts.sum(axis=1), graph) / total_densities


def compute_level_loss(levels: Levels, batch: StructureBatch) -> jax.Array:
    """Compare the frontier levels with their labels, and the charge midway with the total."""
    graph = batch.graph
    values = jnp.column_stack([predict_frontier_level(levels, q, graph) for q in (0.5, -0.5)])
    limits = LOWEST_ELECTRON_AFFINITY, HIGHEST_IONISATION_ENERGY
    labels = jnp.clip(batch.frontier_levels, *limits)
    unmet_labels = jnp.where(jnp.clip(values, *limits) == labels, jnp.nan, labels)
    midpoints = labels.mean(axis=1)
    plateau_charges = sum_charges(levels, jnp.nan_to_num(midpoints), graph)
    plateau_loss = PLATEAU_TERM.sum_errors(plateau_charges, graph.charges, jnp.isfinite(midpoints))
    return LEVEL_TERM.sum_errors(values, unmet_labels, 1) + plateau_loss


def compute_charge_terms(prediction: Prediction, batch: StructureBatch) -> dict[str, jax.Array]:
    """Return each term, summed over `batch`."""
    graph, state, charges = batch.graph, prediction.charge_state, prediction.partial_charges
    weights = broadcast_to_atoms(batch.loss_weights, graph)
    dipoles = sum_structures(charges[:, None] * graph.positions, graph)
    return {
        "charges": PARTIAL_CHARGE_TERM.sum_errors(charges, batch.partial_charges, weights),
        "trial": TRIAL_CHARGE_TERM.sum_errors(state.trial_charges, batch.partial_charges, weights),
        "ions": IONIC_CHARGE_TERM.sum_errors(state.ionic_charges, batch.ionic_charges, 1),
        "dipoles": DIPOLE_TERM.sum_errors(dipoles, batch.dipoles, batch.loss_weights),
        "sites": compute_site_loss(state, batch),
        "balance": compute_balance_loss(state.shifted_levels, batch),
        "levels": compute_level_loss(state.shifted_levels, batch),
    }
