"""Model labels of alkali halides that are too large for DFT, from polarisable ions of charge ±1.

E = Σ_i<j [k q[i] q[j] / r + exp(b (r₀ − r))] − ½ Σ_i μ[i] · F[i] + D3 dispersion

The charges' field induces the dipoles μ, and F is the field of both, damped within the ions' sizes.
`fit_ion_model` fits r₀, b and the sizes to our DFT labels.
GFN2-xTB is no alternative, since its NaCl is several times too soft.
"""

from functools import cache

import jax
import jax.numpy as jnp
import numpy as np
from ase import Atoms
from ase.data import atomic_numbers

from bondfire_training.labelling.dispersion import compute_dispersion
from bondfire_training.labelling.result import Label
from bondfire_training.model.architecture import COULOMB_EV_ANGSTROM
from bondfire_training.model.arrays import Array, IndexArray, Parameters, Tensor
from bondfire_training.paths import TRAINING_DIRECTORY

PARAMETERS_PATH = TRAINING_DIRECTORY / "ion-model.npz"
ION_SYMBOLS = ("Li", "Na", "F", "Cl", "Br", "I")
ION_NUMBERS = np.array([atomic_numbers[symbol] for symbol in ION_SYMBOLS])
ION_CHARGES = np.array([1, 1, -1, -1, -1, -1])
# In Å³, from the refractive indices of the lithium halides. A crystal confines its anions, so these
# are below the values of a small cluster.
POLARISABILITIES = np.array([0.03, 0.15, 0.89, 2.9, 4.1, 6.3])
# Below this fraction of r₀, a steeper wall keeps polarisation from pulling two ions together.
CORE_FACTOR = 0.8


def get_ion_indices(frame: Atoms) -> IndexArray:
    """Return each atom's index in ION_SYMBOLS."""
    return np.array([ION_SYMBOLS.index(symbol) for symbol in frame.symbols])


def compute_energy(
    positions: jax.Array, ions: Tensor, parameters: Parameters
) -> tuple[jax.Array, jax.Array]:
    """Return the energy relative to the free ions, without dispersion, and the dipole."""
    radii, decays = (
        (parameters[name] + parameters[name].T)[ions[:, None], ions] for name in ("radii", "decays")
    )
    charges = jnp.asarray(ION_CHARGES)[ions]
    identity = jnp.eye(len(ions))
    vectors = positions[:, None] - positions
    r = jnp.sqrt(jnp.sum(vectors**2, axis=2) + identity * radii**2)
    pair_energies = (
        COULOMB_EV_ANGSTROM * jnp.outer(charges, charges) / r
        + jnp.exp(decays * (radii - r))
        + (CORE_FACTOR * radii / r) ** 12
    )
    sizes = parameters["sizes"][ions]
    couplings = -jnp.expm1(-((r / (sizes[:, None] + sizes)) ** 4)) * (1 - identity) / r**3
    fields = jnp.einsum("ij,ijx->ix", couplings * charges, vectors)
    dipoles = jnp.asarray(POLARISABILITIES)[ions, None] * fields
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
    dispersion_energy, dispersion_forces = compute_dispersion(ION_NUMBERS[ions], positions)
    total_energy = float(energy) + dispersion_energy + parameters["energies"][ions].sum()
    forces = dispersion_forces - np.asarray(gradients)
    return Label(total_energy, forces, multiplicity=1, dipole=np.asarray(dipole))


def label_frames(frames: list[Atoms]) -> list[Label | None]:
    """Return the label of each frame."""
    return [compute_label(get_ion_indices(frame), frame.positions) for frame in frames]
