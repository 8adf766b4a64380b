"""Fit the polarisable-ion model of labelling/ionic.py to the DFT labels of alkali halides."""

from collections.abc import Callable
from itertools import groupby

import jax
import jax.numpy as jnp
import numpy as np
from ase import Atoms
from jax.flatten_util import ravel_pytree
from scipy.optimize import least_squares

from bondfire_training.geometry import compute_maximum_stretch
from bondfire_training.labelling.dispersion import compute_dispersion
from bondfire_training.labelling.ionic import (
    ION_CHARGES,
    ION_SYMBOLS,
    PARAMETERS_PATH,
    differentiate_energy,
    get_ion_indices,
)
from bondfire_training.model.arrays import Array, Parameters
from bondfire_training.paths import LABEL_DIRECTORIES
from bondfire_training.split import is_test_formula
from bondfire_training.structure_io import read_directory

# A pair's value is the sum of both of its entries.
INITIAL_PARAMETERS = {
    "radii": np.tile([0.6, 0.85, 1.05, 1.45, 1.58, 1.8], (len(ION_SYMBOLS), 1)),
    "decays": np.tile([1.7, 1.7, 1.7, 1.3, 1.25, 1.15], (len(ION_SYMBOLS), 1)),
    "sizes": np.array([0.65, 0.95, 1.15, 1.6, 1.75, 2.0]),
}
# Keeps the pairs that few labels have near their initial values.
PRIOR_WEIGHT = 0.6
# In eV/Å. Larger residuals count linearly.
RESIDUAL_SCALE = 0.05
# The model is for ions in contact that are not strongly compressed.
MINIMUM_ION_COUNT = 3
STRETCH_LIMIT = 1.5
FORCE_LIMIT_EV_PER_ANGSTROM = 5.0


def is_alkali_halide(frame: Atoms) -> bool:
    """Return whether `frame` consists of closed-shell ions within the model's range."""
    return bool(
        set(frame.symbols) <= set(ION_SYMBOLS)
        and ION_CHARGES[get_ion_indices(frame)].sum() == frame.info["charge"]
        and compute_maximum_stretch(frame) < STRETCH_LIMIT
        and np.abs(frame.arrays["forces"]).max() < FORCE_LIMIT_EV_PER_ANGSTROM
    )


def create_residual_function(
    frames: list[Atoms], ion_energies: Array
) -> Callable[[Parameters], jax.Array]:
    """Return the errors of the energies and forces of `frames`, which have one atom count."""
    ions = np.array([get_ion_indices(frame) for frame in frames])
    positions = np.array([frame.positions for frame in frames])
    dispersion_energies, dispersion_forces = zip(
        *(compute_dispersion(frame.numbers, frame.positions) for frame in frames), strict=True
    )
    forces = np.array([frame.arrays["forces"] for frame in frames]) - dispersion_forces
    references = ion_energies[ions].sum(axis=1) + dispersion_energies
    energies = [frame.info["energy"] for frame in frames] - references

    def compute_residuals(parameters: Parameters) -> jax.Array:
        evaluate_frames = jax.vmap(differentiate_energy, in_axes=(0, 0, None))
        (predictions, _), gradients = evaluate_frames(positions, ions, parameters)
        return jnp.append(predictions - energies, gradients + forces)

    return compute_residuals


def main() -> None:
    """Write PARAMETERS_PATH."""
    labels = sorted(filter(is_alkali_halide, read_directory(LABEL_DIRECTORIES["dft"])), key=len)
    free_ions = {frame.symbols[0]: frame.info["energy"] for frame in labels if len(frame) == 1}
    ion_energies = np.array([free_ions[symbol] for symbol in ION_SYMBOLS])
    large_frames = [frame for frame in labels if len(frame) >= MINIMUM_ION_COUNT]
    clusters = [frame for frame in large_frames if not is_test_formula(frame.symbols)]
    functions = [
        create_residual_function(list(group), ion_energies) for _, group in groupby(clusters, len)
    ]
    initial_vector, unravel_vector = ravel_pytree(INITIAL_PARAMETERS)

    @jax.jit
    def compute_residuals(vector: jax.Array) -> jax.Array:
        errors = [function(unravel_vector(vector)) for function in functions]
        return jnp.concatenate([*errors, PRIOR_WEIGHT * (vector - initial_vector)])

    jacobian = jax.jit(jax.jacfwd(compute_residuals))
    result = least_squares(
        lambda vector: np.array(compute_residuals(vector), float),
        np.array(initial_vector, float),
        lambda vector: np.array(jacobian(vector), float),
        loss="soft_l1",
        f_scale=RESIDUAL_SCALE,
        ftol=1e-5,
    )
    np.savez(PARAMETERS_PATH, energies=ion_energies, **unravel_vector(result.x))
    print(f"{len(clusters)} clusters, mean absolute residual {np.abs(result.fun).mean():.3f}")


if __name__ == "__main__":
    main()
