"""Decides which atoms are ions, and tells the last layer about them and about distant charges.

1. The features give each atom's levels.
2. A trial filling that favours ions, plus charge transfer, gives the trial charges.
3. Their potential φ shifts the levels by φ / 2, and a second filling gives the ionic charges δq.
4. The occupations enter the features, and the field F enters the tensors of degree 1.

E = Σ s e n − ½ J δq² − α |F|² / 2k. The second term removes the ionic charge's own Coulomb energy,
so that a level's cost e is about its energy. As one output, the two would follow the force loss.
"""

from typing import NamedTuple

import jax
import jax.numpy as jnp

from bondfire_training.model.architecture import (
    COULOMB_EV_ANGSTROM,
    SELF_COUPLING_EV,
    SITE_LOGIT_RANGE,
    TRIAL_SHIFT_EV,
)
from bondfire_training.model.arrays import Parameters
from bondfire_training.model.dense import compute_hidden, multiply_by_element
from bondfire_training.model.graph import Graph
from bondfire_training.model.layer import AtomState
from bondfire_training.model.level_filling import (
    LEVEL_SIGNS,
    MAXIMUM_CAPACITIES,
    SITE_LEVEL_COUNT,
    Filling,
    Levels,
    fill_levels,
)
from bondfire_training.model.pairs import Pairs
from bondfire_training.model.physical_terms import compute_charge_transfer, compute_fields

# Lets the outputs cross tens of eV, and saturate a sigmoid, at the learning rate of the others.
LEVEL_OUTPUT_SCALE = 4.0
# The site and valence levels. The overflow levels are constants of the element.
PREDICTED_LEVEL_COUNT = 4
OUTPUT_NAMES = ("level", "cost", "site")


class ChargeState(NamedTuple):
    """Per atom. The loss reads the intermediate values."""

    energies: jax.Array
    ionic_charges: jax.Array
    trial_charges: jax.Array
    fields: jax.Array
    site_logits: jax.Array
    shifted_levels: Levels
    filling: Filling


def compute_capacities(site_logits: jax.Array) -> jax.Array:
    """Return a smooth step. A sigmoid's tails would leak a little charge at every atom."""
    x = jnp.clip(0.5 + site_logits / (2 * SITE_LOGIT_RANGE), 0, 1)
    return x**3 * (10 - 15 * x + 6 * x**2)


def predict_levels(
    parameters: Parameters, hidden: jax.Array, graph: Graph
) -> tuple[Levels, jax.Array, jax.Array]:
    """Return the levels, their costs, and the logits of the sites' capacities."""
    energies, costs, site_logits = (
        LEVEL_OUTPUT_SCALE
        * (hidden @ parameters[f"{name}_head"] + parameters[f"{name}_bias"][graph.elements])
        for name in OUTPUT_NAMES
    )
    overflow_energies = LEVEL_OUTPUT_SCALE * parameters["overflow_levels"][graph.elements]
    fixed_capacities = jnp.tile(MAXIMUM_CAPACITIES[SITE_LEVEL_COUNT:], (len(hidden), 1))
    levels = Levels(
        energies=jnp.hstack([energies, overflow_energies]) + graph.level_offsets[:, None],
        capacities=jnp.hstack([compute_capacities(site_logits), fixed_capacities]),
    )
    return levels, jnp.hstack([costs, overflow_energies]), site_logits


def assign_charges(
    parameters: Parameters, hidden: jax.Array, far_pairs: Pairs, all_pairs: Pairs, graph: Graph
) -> ChargeState:
    """Run steps 1 to 3."""
    levels, costs, site_logits = predict_levels(parameters, hidden, graph)
    trial_levels = levels._replace(energies=levels.energies - TRIAL_SHIFT_EV * LEVEL_SIGNS)
    electronegativities = multiply_by_element(hidden, parameters["electronegativity_head"], graph)
    trial_charges = fill_levels(trial_levels, graph).occupations @ LEVEL_SIGNS
    trial_charges += compute_charge_transfer(electronegativities, far_pairs, graph)

    potentials, fields = compute_fields(trial_charges, all_pairs, graph)
    shifted_levels = levels._replace(energies=levels.energies + potentials[:, None] / 2)
    filling = fill_levels(shifted_levels, graph)
    ionic_charges = filling.occupations @ LEVEL_SIGNS

    polarisabilities = jnp.exp(parameters["log_polarisability"])[graph.elements]
    energies = (
        (filling.occupations * costs) @ LEVEL_SIGNS
        - SELF_COUPLING_EV / 2 * ionic_charges**2
        - polarisabilities * jnp.sum(fields**2, axis=1) / (2 * COULOMB_EV_ANGSTROM)
    )
    return ChargeState(
        energies, ionic_charges, trial_charges, fields, site_logits, shifted_levels, filling
    )


def apply_charge_stage(
    parameters: Parameters, state: AtomState, far_pairs: Pairs, all_pairs: Pairs, graph: Graph
) -> tuple[AtomState, ChargeState]:
    """Run all steps. With the donors' and acceptors' occupations p and m, step 4 is

    features += p (e⁺ + hidden · G⁺) + m (e⁻ + hidden · G⁻),  tensor[1, :, c] += v[c] F
    """
    hidden = compute_hidden(parameters, state.features, graph)
    charges = assign_charges(parameters, hidden, far_pairs, all_pairs, graph)
    features = state.features
    for index, kind in enumerate(("donor", "acceptor")):
        occupations = charges.filling.occupations[:, index:PREDICTED_LEVEL_COUNT:2]
        responses = parameters[f"{kind}_embedding"] + hidden @ parameters[f"{kind}_response"]
        features += occupations.sum(axis=1, keepdims=True) * responses
    dipoles = charges.fields @ jnp.kron(jnp.eye(3), parameters["field_response"])
    padding = ((0, 0), (0, state.tensors.shape[1] - dipoles.shape[1]))
    return AtomState(features, state.tensors + jnp.pad(dipoles, padding)), charges
