"""The training sets. Each is one level of theory, and level 0 is our own DFT."""

from typing import NamedTuple


class Source(NamedTuple):
    """`head_penalty` ties a source's output head to level 0: more for a more accurate level."""

    name: str
    sampling_weight: float
    loss_weight: float
    head_penalty: float


SOURCES = (
    Source("dft", sampling_weight=24, loss_weight=1.5, head_penalty=0),
    Source("aimnet2", sampling_weight=50, loss_weight=1, head_penalty=0.05),
    Source("xtb", sampling_weight=10, loss_weight=0.25, head_penalty=1e-3),
    Source("pyseqm-reactive", sampling_weight=13, loss_weight=1, head_penalty=0.03),
    Source("h2-combustion", sampling_weight=4, loss_weight=1, head_penalty=0.1),
    Source("sn2", sampling_weight=4, loss_weight=0.7, head_penalty=0.03),
    Source("coll", sampling_weight=3, loss_weight=0.5, head_penalty=3e-3),
    Source("transition1x-stationary", sampling_weight=8, loss_weight=1, head_penalty=0.01),
    Source("comp6-gdb07to09", sampling_weight=2, loss_weight=1, head_penalty=0.01),
)

# How often a structure of each config_type is drawn, relative to the others of its source.
CONFIG_TYPE_WEIGHTS: dict[str, dict[str, float]] = {
    "dft": {
        "alkali-clusters": 3,
        "cation-complexes": 2,
        "diels-alder": 5,
        "hot-molecules": 1.5,
        "hot-nitrogen": 1.5,
        "hot-unsaturated": 1.5,
        "pair-curves": 0.15,
        "pairs": 0.2,
        "pericyclic": 6,
    },
    # AIMNet2 overestimates pericyclic barriers by up to 0.5 eV.
    "aimnet2": {
        "esterification": 3,
        "hot-molecules": 2.5,
        "inversions": 3,
        "pericyclic": 0.4,
        "proton-transfer": 3,
    },
    "xtb": {"active-learning": 2, "pairs": 0.2, "trajectories": 4},
}
