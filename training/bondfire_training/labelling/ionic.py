"""Model labels of alkali halides that are too large for DFT, from polarisable ions of charge ±1.

E = Σ_i<j [k q[i] q[j] / r + exp(b (r₀ − r)) − C6 / (r⁶ + (1.5 r₀)⁶)] − ½ Σ_i μ[i] · F[i]

The charges' field induces the dipoles μ, and F is the field of both, damped within the ions' sizes.
`fit_ion_model` fits r₀, b, the sizes and the polarisabilities to our DFT labels.
GFN2-xTB is no alternative, since its NaCl is several times too soft.
"""

from functools import cache

import jax
import jax.numpy as jnp
import numpy as np
from ase import Atoms

from bondfire_training.labelling.result import Label
from bondfire_training.model.architecture import COULOMB_EV_ANGSTROM
from bondfire_training.model.arrays import Array, IndexArray, Parameters, Tensor
from bondfire_training.paths import TRAINING_DIRECTORY

PARAMETERS_PATH = TRAINING_DIRECTORY / "ion-model.npz"
ION_SYMBOLS = ("Li", "Na", "F", "Cl", "Br", "I")
ION_CHARGES = np.array([1, 1, -1, -1, -1, -1])
# Below this fraction of r₀, a steeper wall keeps polarisation from pulling two ions together.
CORE_FACTOR = 0.8
# √C6 in √eV·Å³.
DISPERSION_STRENGTHS = np.sqrt([0.05, 1.0, 9.0, 60.0, 105.0, 230.0])


def get_ion_indices(frame: Atoms) -> IndexArray:
    """Return each atom's index in ION_SYMBOLS."""
    return np.array([ION_SYMBOLS.index(symbol) for symbol in frame.symbols])


def compute_energy(
    positions: jax.Array, ions: Tensor, parameters: Parameters
) -> tuple[jax.Array, jax.Array]:
    """Return the energy relative to the free ions, and the dipole."""
    radii, decays = (
        (parameters[name] + parameters[name].T)[ions[:, None], ions] for name in ("radii", "decays")
    )
    charges, strengths = jnp.asarray(ION_CHARGES)[ions], jnp.asarray(DISPERSION_STRENGTHS)[ions]
    identity = jnp.eye(len(ions))
    vectors = positions[:, None] - positions
    r = jnp.sqrt(jnp.sum(vectors**2, axis=2) + identity * radii**2)
    pair_energies = (
        COULOMB_EV_ANGSTROM * jnp.outer(charges, charges) / r
        + jnp.exp(decays * (radii - r))
        + (CORE_FACTOR * radii / r) ** 12
        - jnp.outer(strengths, strengths) / (r**6 + (1.5 * radii) ** 6)
    )
    sizes = parameters["sizes"][ions]
    couplings = -jnp.expm1(-((r / (sizes[:, None] + sizes)) ** 4)) * (1 - identity) / r**3
    fields = jnp.einsum("ij,ijx->ix", couplings * charges, vectors)
    dipoles = parameters["polarisabilities"][ions, None] * fields
    projections = 3 * jnp.einsum("ijx,jx->ij", vectors, dipoles) / r**2
    fields += jnp.einsum("ij,ijx->ix", couplings * projections, vectors) - couplings @ dipoles
    polarisation = COULOMB_EV_ANGSTROM * jnp.sum(dipoles * fields)
    energy = (jnp.sum(pair_energies * (1 - identity)) - polarisation) / 2
    return energy, charges @ positions + dipoles.sum(axis=0)


differentiate_energy = jax.jit(jax.value_and_grad(compute_energy, has_aux=True))


@cache
def load_parameters() -> dict[str, np.ndarray]:
    """Return the fitted parameters, and the free ions' DFT `energies`."""
    return dict(np.load(PARAMETERS_PATH))


def compute_label(ions: IndexArray, positions: Array) -> Label:
    """Return a label whose energy has the zero of our DFT labels."""
    parameters = load_parameters()
    (energy, dipole), gradients = differentiate_energy(positions, ions, parameters)
    total_energy = float(energy) + parameters["energies"][ions].sum()
    return Label(total_energy, -np.asarray(gradients), multiplicity=1, dipole=np.asarray(dipole))


def label_frames(frames: list[Atoms]) -> list[Label | None]:
    """Return the label of each frame."""
    return [compute_label(get_ion_indices(frame), frame.positions) for frame in frames]
