"""Fills the atoms' donor and acceptor levels to the total charge Q.

A level has energy ε, width τ, capacity c and sign s: +1 for a donor, which is ionised below the
chemical potential μ, and −1 for an acceptor, which holds an electron above it.

    f = σ(s (μ − ε) / τ),  n = c f,  with μ such that Σ s n + κ (μ − μ₀) = Q

The reservoir term κ keeps μ smooth inside a gap, where whole charges and neutral molecules stay
exact. Its share of Q goes back to the levels that are partly filled.
"""

from typing import NamedTuple

import jax
import jax.numpy as jnp
import numpy as np

from bondfire_training.model.architecture import (
    FULL_LEVEL_WEIGHT,
    LEVEL_WIDTH_EV,
    MINIMUM_WEIGHT_SUM,
    OVERFLOW_CAPACITY,
    RESERVOIR_LEVEL_EV,
    RESERVOIR_RANGE_EV,
    RESERVOIR_SOFTNESS_PER_EV,
    SEARCH_RADIUS_EV,
    SITE_LEVEL_WIDTH_EV,
)
from bondfire_training.model.arrays import Tensor
from bondfire_training.model.graph import Graph, broadcast_to_atoms, sum_structures

# An atom has a donor and an acceptor of three kinds: the site of a formal charge, whose capacity
# the network sets; a valence level; and an overflow level for the highest charges.
LEVEL_SIGNS = np.array([1, -1, 1, -1, 1, -1], np.float32)
MAXIMUM_CAPACITIES = np.array([1, 1, 1, 1, OVERFLOW_CAPACITY, OVERFLOW_CAPACITY], np.float32)
LEVEL_WIDTHS_EV = np.array([SITE_LEVEL_WIDTH_EV] * 2 + [LEVEL_WIDTH_EV] * 4, np.float32)
SITE_LEVEL_COUNT = 2
BISECTION_COUNT = 18


class Levels(NamedTuple):
    """Both arrays have shape (atom, level)."""

    energies: jax.Array
    capacities: jax.Array


class Filling(NamedTuple):
    """Both arrays have shape (atom, level). `logits` is the argument of σ."""

    occupations: jax.Array
    logits: jax.Array


def compute_logits(levels: Levels, potentials: jax.Array, graph: Graph) -> jax.Array:
    """Return s (μ − ε) / τ for the chemical `potentials` of the structures."""
    differences = broadcast_to_atoms(potentials, graph)[:, None] - levels.energies
    return differences * LEVEL_SIGNS / LEVEL_WIDTHS_EV


def sum_charges(levels: Levels, potentials: jax.Array, graph: Graph) -> jax.Array:
    """Return Σ s n of each structure."""
    fractions = jax.nn.sigmoid(compute_logits(levels, potentials, graph))
    return sum_structures(levels.capacities * fractions @ LEVEL_SIGNS, graph)


def compute_reservoir_offsets(potentials: jax.Array) -> jax.Array:
    """Return μ − μ₀, saturating at RESERVOIR_RANGE_EV."""
    offsets = potentials - RESERVOIR_LEVEL_EV
    return offsets * jax.lax.rsqrt(1 + (offsets / RESERVOIR_RANGE_EV) ** 2)


def bisect_potentials(levels: Levels, charges: Tensor, softness: float, graph: Graph) -> jax.Array:
    """Return μ for the total `charges` and κ = `softness`, to 1 meV and with no derivative."""
    constant_levels = jax.lax.stop_gradient(levels)

    def halve_interval(step: jax.Array, potentials: jax.Array) -> jax.Array:
        totals = sum_charges(constant_levels, potentials, graph)
        is_high = totals + softness * compute_reservoir_offsets(potentials) > charges
        return potentials + jnp.where(is_high, -SEARCH_RADIUS_EV, SEARCH_RADIUS_EV) / (2 << step)

    return jnp.asarray(
        jax.lax.fori_loop(0, BISECTION_COUNT, halve_interval, jnp.zeros(len(charges)))
    )


def solve_potentials(levels: Levels, graph: Graph) -> jax.Array:
    """Return μ. Two Newton steps from the root give its exact first and second derivatives."""

    def compute_excess(potentials: jax.Array) -> jax.Array:
        reservoir = RESERVOIR_SOFTNESS_PER_EV * compute_reservoir_offsets(potentials)
        return sum_charges(levels, potentials, graph) + reservoir - graph.charges

    potentials = bisect_potentials(levels, graph.charges, RESERVOIR_SOFTNESS_PER_EV, graph)
    for _ in range(2):
        excess, slopes = jax.jvp(compute_excess, (potentials,), (jnp.ones_like(potentials),))
        potentials -= excess / slopes
    return potentials


def fill_levels(levels: Levels, graph: Graph) -> Filling:
    """Return n + s R w / Σ w, with the residual R = Q − Σ s n and w = n (1.002 − n / max c)."""
    logits = compute_logits(levels, solve_potentials(levels, graph), graph)
    occupations = levels.capacities * jax.nn.sigmoid(logits)
    weights = occupations * (1 + FULL_LEVEL_WEIGHT - occupations / MAXIMUM_CAPACITIES)
    residuals = graph.charges - sum_structures(occupations @ LEVEL_SIGNS, graph)
    shares = residuals / (sum_structures(weights.sum(axis=1), graph) + MINIMUM_WEIGHT_SUM)
    corrections = broadcast_to_atoms(shares, graph)[:, None] * weights * LEVEL_SIGNS
    return Filling(occupations + corrections, logits)
