"""One update of the parameters: penalties, gradient clipping and SOAP."""

import numpy as np

from bondfire_training.fitting.soap import Soap
from bondfire_training.fitting.sources import HEAD_PENALTIES, STRUCTURE_SOURCES
from bondfire_training.model.arrays import Array, NamedArrays

# Relative to the mean loss per structure.
MAXIMUM_GRADIENT_NORM = 20.0
PAIR_FACTOR_PENALTY = 2e-4
WEIGHT_PENALTY = 5e-6
CORRECTION_PENALTIES = np.array(
    [HEAD_PENALTIES[item.name] for item in STRUCTURE_SOURCES[1:]], np.float32
)
# Physical quantities, which have no reason to be small.
UNPENALISED_NAMES = ("head_offsets", "level_bias", "cost_bias", "site_bias", "overflow_levels")


def get_penalty(name: str) -> Array | float:
    """Return λ in the term λ Σ θ² of the parameter array `name`.

    The terms keep each head near head 0, and rare element pairs near the shared fit.
    """
    if name == "readout.head_corrections":
        return CORRECTION_PENALTIES[:, None, None]
    if name.endswith(UNPENALISED_NAMES):
        return 0.0
    return PAIR_FACTOR_PENALTY if name.endswith("pair_factors") else WEIGHT_PENALTY


class Optimizer:
    """The optimiser state of every parameter array."""

    def __init__(self, parameters: NamedArrays) -> None:
        self._states = {name: Soap(array.shape) for name, array in parameters.items()}

    def apply_gradients(
        self, parameters: NamedArrays, gradients: NamedArrays, learning_rate: float
    ) -> NamedArrays:
        """Return `parameters` after one step against `gradients` of the mean loss per structure."""
        norm = sum(float(np.vdot(gradient, gradient)) for gradient in gradients.values()) ** 0.5
        if not np.isfinite(norm):
            raise FloatingPointError(f"the norm of gradients must be finite, got {norm}")
        scale = min(1, MAXIMUM_GRADIENT_NORM / norm)
        next_parameters = {}
        for name, array in parameters.items():
            gradient = scale * gradients[name] + 2 * get_penalty(name) * array
            direction = self._states[name].compute_direction(gradient)
            next_parameters[name] = array - learning_rate * direction
        return next_parameters
