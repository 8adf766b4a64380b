"""Which samplers feed each level of theory, and how many jobs each contributes."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from ase import Atoms
from numpy.random import Generator

from bondfire_training.sampling import clusters, mixtures, molecules, pairs, reactions, scans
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
        Sampler("common-pairs", pairs.sample_common_curve, len(pairs.COMMON_PAIRS), priority=4),
        Sampler("combustion", mixtures.sample_combustion_mixture, 80, priority=2),
        Sampler("hydrogen-exchange", reactions.sample_hydrogen_exchange, 80, priority=4),
        Sampler("chain-branching", reactions.sample_chain_branching, 80, priority=2),
        Sampler("abstraction", reactions.sample_abstraction, 48, priority=1.2),
        Sampler("compounds", molecules.sample_small_compound, 274, priority=2),
        Sampler("molecules", molecules.sample_small_molecule, 280),
        Sampler("test-molecules", molecules.sample_test_molecule, 70, priority=2),
        Sampler("radicals", molecules.sample_radical, 240),
        Sampler("carbon-radicals", molecules.sample_carbon_radical, 20, priority=2.5),
        Sampler("hypovalent", molecules.sample_hypovalent_molecule, 300),
        Sampler("ions", molecules.sample_small_ion, 100),
        Sampler("stretched", molecules.sample_stretched_molecule, 60),
        Sampler("inversions", scans.sample_inversion_scan, 5, priority=6),
        Sampler("dissociation", molecules.sample_dissociation, 10, priority=2),
        Sampler("salts", clusters.sample_small_salt, 66),
        Sampler("water-clusters", clusters.sample_small_water_cluster, 33),
        Sampler("proton-transfer", partial(sample_sparse_path, templates.PROTON_TRANSFERS), 6),
        Sampler("diels-alder", partial(sample_full_path, [templates.DIELS_ALDER]), 2),
        Sampler("esterification", partial(sample_full_path, templates.SMALL_ESTERIFICATIONS), 3),
        Sampler("pericyclic", partial(sample_sparse_path, templates.SMALL_PERICYCLIC_REACTIONS), 9),
    ),
    "aimnet2": (
        Sampler("compounds", molecules.sample_closed_shell_compound, 552),
        Sampler("molecules", molecules.sample_molecule, 9000),
        Sampler("organics", molecules.sample_organic_molecule, 6000),
        Sampler("ions", molecules.sample_ion, 2000),
        Sampler("torsions", scans.sample_torsion_scan, 700),
        Sampler("inversions", scans.sample_inversion_scan, 60),
        Sampler("dimers", clusters.sample_dimer, 800),
        Sampler("complexes", clusters.sample_complex, 300),
        Sampler("water-clusters", clusters.sample_water_cluster, 260),
        Sampler("dense-gases", clusters.sample_dense_gas, 3000),
        Sampler("proton-transfer", partial(sample_thermal_path, templates.PROTON_TRANSFERS), 20),
        Sampler("diels-alder", partial(sample_thermal_path, [templates.DIELS_ALDER]), 6),
        Sampler("esterification", partial(sample_thermal_path, templates.ESTERIFICATIONS), 24),
        Sampler("pericyclic", partial(sample_thermal_path, templates.PERICYCLIC_REACTIONS), 50),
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
