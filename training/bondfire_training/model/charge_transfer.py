"""transfer[i] = Σ_j (χ[j] − χ[i]) · (1 − t_ij)², with electronegativity χ and reduced distance t.

Charge moves only along pairs, so a neutral molecule beyond every other's cutoff stays neutral.
"""

from bondfire_training.model.arrays import Array
from bondfire_training.model.graph import sum_by_index
from bondfire_training.model.pair_geometry import Pairs


def compute_differences(atom_values: Array, pairs: Pairs) -> Array:
    """Return the value of each pair's second atom minus that of its first."""
    return atom_values[pairs.second_atoms] - atom_values[pairs.first_atoms]


def compute_charge_transfer(electronegativities: Array, pairs: Pairs) -> Array:
    """Return the charge that each atom receives."""
    transfers = compute_differences(electronegativities, pairs) * (1 - pairs.reduced_distances) ** 2
    received = sum_by_index(transfers, pairs.first_atoms, len(electronegativities))
    return received - sum_by_index(transfers, pairs.second_atoms, len(electronegativities))


def backpropagate_charge_transfer(
    electronegativities: Array, charge_gradients: Array, pairs: Pairs
) -> Array:
    """Add to `pairs.distance_gradients` and return ∂E/∂χ."""
    pairs.distance_gradients[:] += (
        compute_differences(electronegativities, pairs)
        * compute_differences(charge_gradients, pairs)
        * (2 * (1 - pairs.reduced_distances) * pairs.reduced_distance_slopes)
    )
    # The map from χ to the transfers is linear and symmetric, so it is its own transpose.
    return compute_charge_transfer(charge_gradients, pairs)
