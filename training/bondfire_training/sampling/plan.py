"""Which samplers feed each level of theory, and how many jobs each contributes."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from ase import Atoms
from numpy.random import Generator

from bondfire_training.sampling import (
    alkali_water,
    clusters,
    collisions,
    complexes,
    compounds,
    conformers,
    crystals,
    ionised_molecules,
    ions,
    library_molecules,
    mixtures,
    molecules,
    pairs,
    radical_pairs,
    reactions,
    scans,
    small_molecules,
    solutions,
    vsepr,
)
from bondfire_training.sampling import reaction_templates as templates
from bondfire_training.sampling.small_molecules import (
    MIGRATING_ALKALI_PATTERNS,
    NITROGEN_PATTERNS,
    RING_PATTERNS,
    UNSATURATED_PATTERNS,
)


@dataclass(frozen=True)
class Sampler:
    """A named source of frames. `name` becomes the `config_type` of its labels."""

    name: str
    generate: Callable[[int, Generator], list[Atoms]]
    job_count: int
    # The labeller progresses through a sampler's jobs at a rate proportional to this.
    priority: float = 1.0


sample_compound = small_molecules.sample_compound
sample_hot_substructure = small_molecules.sample_hot_substructure
sample_solution = solutions.sample_solution
sample_small_solution = solutions.sample_small_solution
sample_midpoint = reactions.sample_midpoint
sample_concerted_midpoint = reactions.sample_concerted_midpoint
sample_concerted_path = reactions.sample_concerted_path
sample_thermal_path = reactions.sample_thermal_path

DFT_SAMPLERS = (
    Sampler("atoms", pairs.sample_atom, len(pairs.ATOM_STATES), priority=100),
    Sampler("pairs", pairs.sample_curve_point, pairs.CURVE_POINT_COUNT, priority=3),
    Sampler("common-pairs", pairs.sample_common_curve, len(pairs.COMMON_PAIRS), priority=3),
    Sampler("compounds", partial(sample_compound, compounds.TEXTBOOK_COMPOUNDS), 274),
    Sampler("unsaturated", partial(sample_compound, compounds.UNSATURATED_COMPOUNDS), 23),
    Sampler("inorganic", partial(sample_compound, compounds.INORGANIC_COMPOUNDS), 56),
    Sampler("vsepr", vsepr.sample_vsepr_compound, 3 * len(vsepr.COMPOUNDS)),
    Sampler("molecules", small_molecules.sample_molecule, 45),
    Sampler("hot-molecules", small_molecules.sample_hot_molecule, 700),
    Sampler("hot-unsaturated", partial(sample_hot_substructure, UNSATURATED_PATTERNS), 700),
    Sampler("hot-nitrogen", partial(sample_hot_substructure, NITROGEN_PATTERNS), 700),
    Sampler("hot-rings", partial(sample_hot_substructure, RING_PATTERNS), 150),
    Sampler("test-molecules", partial(small_molecules.sample_hot_molecule, is_test=True), 300),
    Sampler("radicals", small_molecules.sample_radical, 240),
    Sampler("carbon-radicals", small_molecules.sample_carbon_radical, 20),
    Sampler("hypovalent", small_molecules.sample_hypovalent_molecule, 220),
    Sampler("ions", small_molecules.sample_ion, 120),
    Sampler(
        "diatomic-ions", ionised_molecules.sample_diatomic_ion, len(ionised_molecules.CURVE_POINTS)
    ),
    Sampler("radical-ions", ionised_molecules.sample_radical_ion, 90),
    Sampler("hydrogen-ions", ionised_molecules.sample_hydrogen_ion, 100),
    Sampler("stretched", small_molecules.sample_stretched_molecule, 40),
    Sampler("dissociation", small_molecules.sample_dissociation, 10),
    Sampler("inversions", scans.sample_inversion_scan, 7),
    Sampler("combustion", mixtures.sample_combustion_mixture, 80),
    Sampler("hydrogen-exchange", collisions.sample_hydrogen_exchange, 80),
    Sampler("chain-branching", collisions.sample_chain_branching, 60),
    Sampler("example-collisions", collisions.sample_example_collision, 324),
    Sampler("atom-collisions", collisions.sample_atom_collision, 150),
    Sampler("recombination", collisions.sample_recombination, 90),
    Sampler("salts", clusters.sample_small_salt, 55),
    Sampler("water-clusters", clusters.sample_small_water_cluster, 33),
    Sampler("alkali-clusters", clusters.sample_small_alkali_cluster, 60),
    Sampler("borane-dimers", clusters.sample_borane_dimer, 32),
    Sampler("cation-complexes", complexes.sample_cation_complex, 84),
    Sampler("complexes", complexes.sample_small_complex, 30),
    Sampler("abstraction", reactions.sample_abstraction, 48),
    Sampler("proton-transfer", partial(sample_concerted_path, templates.PROTON_TRANSFERS), 7),
    Sampler("dative-bonds", partial(sample_concerted_path, templates.DATIVE_BONDS), 1),
    Sampler("diels-alder", partial(sample_concerted_path, [templates.DIELS_ALDER]), 1),
    Sampler("esterification", partial(sample_concerted_path, templates.SMALL_ESTERIFICATIONS), 2),
    Sampler("pericyclic", partial(sample_concerted_midpoint, templates.PERICYCLIC_REACTIONS), 82),
    Sampler("protonated", small_molecules.sample_protonated_compound, 48),
    Sampler("proton-relays", partial(sample_concerted_midpoint, templates.PROTON_RELAYS), 20),
    Sampler("rearrangements", partial(sample_midpoint, templates.REARRANGEMENTS), 28),
    Sampler("additions", partial(sample_midpoint, templates.ADDITIONS[::3]), 62),
    Sampler("hot-dynamics", small_molecules.sample_hot_dynamics, 3500),
    Sampler(
        "test-dynamics", partial(small_molecules.sample_hot_dynamics, is_test=True), 150, priority=8
    ),
    Sampler("rotors", scans.sample_methyl_rotor, 150),
    Sampler("twisted-alkenes", scans.sample_twisted_alkene, len(scans.ALKENES), priority=20),
    Sampler("library", library_molecules.sample_cold_entry, 450),
    Sampler("warm-library", library_molecules.sample_warm_entry, 180),
    Sampler("compressed-hydrogen", collisions.sample_compressed_hydrogen, 200),
    Sampler("hot-alkali-molecules", small_molecules.sample_hot_alkali_molecule, 500),
    Sampler("migrating-alkali", partial(sample_hot_substructure, MIGRATING_ALKALI_PATTERNS), 180),
    Sampler(
        "halide-pairs", ionised_molecules.sample_halide_pair, len(ionised_molecules.HALIDE_POINTS)
    ),
    Sampler("test-rotors", partial(scans.sample_methyl_rotor, is_test=True), 20, priority=8),
    Sampler("radical-pairs", radical_pairs.sample_radical_pair, 1200),
    Sampler("associations", radical_pairs.sample_association_scan, 20, priority=20),
    Sampler("alkali-water", alkali_water.sample_alkali_with_water, 1000),
    Sampler("salt-molecules", crystals.sample_salt_molecule, 8, priority=1000),
    Sampler("crystals", crystals.sample_small_crystal, 700),
    Sampler(
        "hydrated-acids",
        partial(sample_small_solution, solutions.SMALL_ACIDS_AND_BASES, range(8, 18)),
        600,
    ),
    Sampler(
        "hydrated-salts", partial(sample_small_solution, solutions.SMALL_SALTS, range(7, 16)), 300
    ),
)

AIMNET2_SAMPLERS = (
    Sampler("compounds", molecules.sample_closed_shell_compound, 552),
    Sampler("molecules", molecules.sample_molecule, 9000),
    Sampler("organics", molecules.sample_organic_molecule, 6000),
    Sampler("ions", molecules.sample_ion, 2000),
    Sampler("torsions", scans.sample_torsion_scan, 700),
    Sampler("inversions", scans.sample_inversion_scan, 60),
    Sampler("organic-torsions", partial(scans.sample_torsion_scan, is_organic=True), 800),
    Sampler("protonated", molecules.sample_protonated_molecule, 700),
    Sampler("relaxed-dimers", clusters.sample_relaxed_dimer, 1200),
    Sampler("dimers", clusters.sample_dimer, 800),
    Sampler("complexes", clusters.sample_complex, 300),
    Sampler("water-clusters", clusters.sample_water_cluster, 260),
    Sampler("dense-gases", clusters.sample_dense_gas, 3000),
    Sampler("proton-transfer", partial(sample_thermal_path, templates.PROTON_TRANSFERS), 20),
    Sampler("diels-alder", partial(sample_thermal_path, [templates.DIELS_ALDER]), 6),
    Sampler("esterification", partial(sample_thermal_path, templates.ESTERIFICATIONS), 24),
    Sampler("pericyclic", partial(sample_thermal_path, templates.PERICYCLIC_REACTIONS), 200),
    Sampler("proton-relays", partial(sample_thermal_path, templates.PROTON_RELAYS), 112),
    Sampler("rearrangements", partial(sample_thermal_path, templates.REARRANGEMENTS), 140),
    Sampler("additions", partial(sample_thermal_path, templates.ADDITIONS), 276),
    Sampler("ionic-steps", partial(sample_thermal_path, templates.IONIC_STEPS), 108),
    Sampler("dative-bonds", partial(sample_thermal_path, templates.DATIVE_BONDS), 60),
    Sampler("hot-molecules", molecules.sample_hot_molecule, 7000),
    Sampler("bends", scans.sample_bending_scan, 1500),
    Sampler("ion-pairs", complexes.sample_ion_pair, 300),
    Sampler("hydrogen-bonds", complexes.sample_hydrogen_bond, 300),
    Sampler("halogen-bonds", complexes.sample_halogen_bond, 300),
    Sampler("library", library_molecules.sample_closed_shell_entry, 750),
    Sampler("organic-ions", ions.sample_organic_ion, 2000),
    Sampler("conformers", conformers.sample_conformers, 2000),
    Sampler("relaxed-torsions", conformers.sample_relaxed_torsion, 700),
    Sampler("rotors", scans.sample_methyl_rotor, 1000),
    Sampler("solutions", partial(sample_solution, solutions.NONMETAL_SOLUTES, range(5, 19)), 1000),
    Sampler("drops", partial(sample_solution, solutions.NONMETAL_SOLUTES[::-1], (26, 32)), 100),
)

XTB_SAMPLERS = (
    Sampler("atoms", pairs.sample_atom, len(pairs.ATOM_STATES), priority=100),
    Sampler("pairs", pairs.sample_dense_curve, len(pairs.ELEMENT_PAIRS), priority=100),
    Sampler("raw-mixtures", mixtures.sample_raw_mixture, 10000),
    Sampler("relaxed-mixtures", mixtures.sample_relaxed_mixture, 4000),
    Sampler("edited", mixtures.sample_edited_structure, 4000),
    Sampler("radicals", small_molecules.sample_radical, 3000),
    Sampler("stretched", small_molecules.sample_stretched_molecule, 3000),
    Sampler("salts", clusters.sample_salt, 800),
    Sampler("inorganic", partial(sample_compound, compounds.INORGANIC_COMPOUNDS), 500),
    Sampler("vsepr", vsepr.sample_vsepr_compound, 800),
    Sampler("alkali-molecules", small_molecules.sample_alkali_molecule, 1000),
    Sampler("alkali-clusters", clusters.sample_alkali_cluster, 200),
    Sampler("fragments", ions.sample_fragment, 6000),
    Sampler("hydrated-fragments", solutions.sample_hydrated_fragment, 16),
    Sampler("molecules-among-ions", ions.sample_molecules_among_ions, 500),
    Sampler("multiple-ions", ionised_molecules.sample_multiple_ion, 1500),
    Sampler("radical-fragments", radical_pairs.sample_radical_fragment, 600),
    Sampler("solutions", partial(sample_solution, solutions.SMALL_SALTS, range(5, 21)), 300),
)

IONIC_SAMPLERS = (
    Sampler("crystals", crystals.sample_large_crystal, 160),
    Sampler("compressed-crystals", crystals.sample_compressed_crystal, 120),
)

SAMPLERS_BY_LEVEL = {
    "ionic": IONIC_SAMPLERS,
    "dft": DFT_SAMPLERS,
    "aimnet2": AIMNET2_SAMPLERS,
    "xtb": XTB_SAMPLERS,
}
