"""Which samplers feed each level of theory, and how many jobs each contributes."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from ase import Atoms
from numpy.random import Generator

from bondfire_training.sampling import clusters, mixtures, molecules, pairs, reactions
from bondfire_training.sampling import reaction_templates as templates


@dataclass(frozen=True)
class Sampler:
    """A named source of frames. `name` becomes the `config_type` of its labels."""

    name: str
    generate: Callable[[int, Generator], list[Atoms]]
    job_count: int
    # The labeller progresses through a sampler's jobs at a rate proportional to this.
    priority: float = 1.0


sample_full_path = partial(reactions.sample_closed_shell_path, 1)
sample_sparse_path = partial(reactions.sample_closed_shell_path, 2)
sample_thermal_path = reactions.sample_thermal_path

SAMPLERS_BY_LEVEL = {
    "dft": (
        Sampler("atoms", pairs.sample_atom, len(pairs.ATOM_STATES), priority=100),
        Sampler("pairs", pairs.sample_curve_point, 6 * len(pairs.ELEMENT_PAIRS)),
        Sampler("hydrogen-exchange", reactions.sample_hydrogen_exchange, 80, priority=4),
        Sampler("chain-branching", reactions.sample_chain_branching, 80, priority=2),
        Sampler("abstraction", reactions.sample_abstraction, 48, priority=1.2),
        Sampler("compounds", molecules.sample_small_compound, 274, priority=2),
        Sampler("molecules", molecules.sample_small_molecule, 280),
        Sampler("radicals", molecules.sample_radical, 240),
        Sampler("hypovalent", molecules.sample_hypovalent_molecule, 300),
        Sampler("ions", molecules.sample_small_ion, 100),
        Sampler("stretched", molecules.sample_stretched_molecule, 60),
        Sampler("salts", clusters.sample_small_salt, 66),
        Sampler("water-clusters", clusters.sample_small_water_cluster, 33),
        Sampler("proton-transfer", partial(sample_sparse_path, templates.PROTON_TRANSFERS), 6),
        Sampler("diels-alder", partial(sample_full_path, [templates.DIELS_ALDER]), 2),
        Sampler("esterification", partial(sample_full_path, templates.SMALL_ESTERIFICATIONS), 3),
        Sampler("pericyclic", partial(sample_sparse_path, templates.SMALL_PERICYCLIC_REACTIONS), 9),
    ),
    "aimnet2": (
        Sampler("compounds", molecules.sample_closed_shell_compound, 800),
        Sampler("molecules", molecules.sample_molecule, 9000),
        Sampler("ions", molecules.sample_ion, 3000),
        Sampler("dimers", clusters.sample_dimer, 600),
        Sampler("water-clusters", clusters.sample_water_cluster, 400),
        Sampler("dense-gases", clusters.sample_dense_gas, 3000),
        Sampler("proton-transfer", partial(sample_thermal_path, templates.PROTON_TRANSFERS), 30),
        Sampler("diels-alder", partial(sample_thermal_path, [templates.DIELS_ALDER]), 10),
        Sampler("esterification", partial(sample_thermal_path, templates.ESTERIFICATIONS), 36),
        Sampler("pericyclic", partial(sample_thermal_path, templates.PERICYCLIC_REACTIONS), 30),
    ),
    "xtb": (
        Sampler("atoms", pairs.sample_atom, len(pairs.ATOM_STATES), priority=100),
        Sampler("pairs", pairs.sample_dense_curve, len(pairs.ELEMENT_PAIRS), priority=100),
        Sampler("raw-mixtures", mixtures.sample_raw_mixture, 10000),
        Sampler("relaxed-mixtures", mixtures.sample_relaxed_mixture, 4000),
        Sampler("edited", mixtures.sample_edited_structure, 4000),
        Sampler("radicals", molecules.sample_radical, 3000),
        Sampler("stretched", molecules.sample_stretched_molecule, 3000),
        Sampler("salts", clusters.sample_salt, 800),
    ),
}
