"""The training sets and their weights."""

from collections.abc import Mapping
from typing import NamedTuple


class Source(NamedTuple):
    """`subset_weights` scales how often a config_type or a subset is drawn, and defaults to 1."""

    name: str
    sampling_weight: float
    loss_weight: float
    subset_weights: Mapping[str, float] = {}


DFT_WEIGHTS = {
    "alkali-clusters": 3, "alkali-water": 3, "atoms": 3, "cation-complexes": 2, "crystals": 3,
    "diels-alder": 5, "hot-dynamics": 2, "hot-molecules": 1.5, "hot-nitrogen": 1.5,
    "hot-unsaturated": 1.5, "hydrated-acids": 4, "hydrated-salts": 4, "pair-curves": 0.22,
    "pairs": 0.2, "pericyclic": 6, "radical-pairs": 3, "salt-molecules": 25,
    "hydrogen-ions": 2.5, "rotors": 4, "protonated": 3, "radical-ions": 1.5,
    "associations": 3, "trajectories": 3, "compounds": 1.5, "library": 3,
    "sensitive-pair-curves": 2, "inversions": 8, "compressed": 0.25, "twisted-alkenes": 5,
    "warm-library": 2.5, "compressed-hydrogen": 1.5, "hot-alkali-molecules": 2,
    "migrating-alkali": 4, "halide-pairs": 6,
}  # fmt: skip
# AIMNet2 overestimates pericyclic barriers by up to 0.5 eV.
AIMNET2_WEIGHTS = {
    "drops": 3, "esterification": 3, "hot-molecules": 4, "inversions": 3, "organic-ions": 2,
    "pericyclic": 0.4, "proton-transfer": 3, "protonated": 2, "solutions": 3, "ionic-steps": 2.5,
    "trajectories": 2.5,
}  # fmt: skip
AIMNET2_SCAN_WEIGHTS = {
    "conformers": 4, "organic-torsions": 3, "relaxed-torsions": 4, "rotors": 10, "torsions": 3,
}  # fmt: skip
XTB_WEIGHTS = {
    "active-learning": 4, "atoms": 0, "fragments": 4, "pairs": 0.2, "solutions": 2,
    "molecules-among-ions": 6, "multiple-ions": 1.5, "radical-fragments": 10, "trajectories": 4,
    "hydrated-fragments": 7,
}  # fmt: skip

# Sets of energies and forces. Each has the output head of its index, and head 0 ships.
STRUCTURE_SOURCES = (
    Source("dft", 26, 1.5, DFT_WEIGHTS),
    Source("aimnet2", 54, 1, AIMNET2_WEIGHTS),
    Source("xtb", 15, 0.25, XTB_WEIGHTS),
    Source("pyseqm-reactive", 10, 1),
    Source("h2-combustion", 4, 1),
    Source("sn2", 3, 0.7),
    Source("coll", 1.5, 0.5),
    Source("transition1x-stationary", 6, 1),
    Source("comp6-gdb07to09", 1.5, 1),
    Source("ionic", 1, 1, {"compressed": 0.2}),
)
# Ties each other head to head 0: more for a more accurate level of theory.
HEAD_PENALTIES = {
    "aimnet2": 0.05, "xtb": 2e-3, "pyseqm-reactive": 0.03, "h2-combustion": 0.1, "sn2": 0.03,
    "coll": 3e-3, "transition1x-stationary": 0.01, "comp6-gdb07to09": 0.01, "ionic": 0.3,
}  # fmt: skip

# The scans among our own labels, and public sets that are accurate enough for head 0.
DIFFERENCE_SOURCES = (
    Source("dft", 6, 1, {"rotors": 8, "twisted-alkenes": 8}),
    Source("ionisations", 3, 0.1),
    Source("ozone", 3, 0.5),
    Source("aimnet2", 34, 0.7, AIMNET2_SCAN_WEIGHTS),
    Source("nciatlas-ccsdt", 30, 1),
    Source("cmm-ion-water", 14, 1, {f"{ion}-cluster": 4 for ion in "F Cl Br I Li Na".split()}),
    Source("mbnrg-ion-water", 3, 1),
    Source("hutchison-conformers", 5, 1),
    Source("openff-torsions", 5, 1),
    Source("charged-dipeptides", 1.5, 1),
    Source("fullerene-isomers", 0.5, 0.3),
)
