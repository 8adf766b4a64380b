"""Reactions as mapped SMILES with the bonds that form and break."""

from dataclasses import dataclass
from itertools import product

MapNumberPairs = tuple[tuple[int, int], ...]


@dataclass(frozen=True)
class Reaction:
    """Bonds are pairs of the atom map numbers in `reactants`."""

    reactants: str
    forming_bonds: MapNumberPairs
    breaking_bonds: MapNumberPairs
    # How much longer than a single bond, in Å, a half-formed bond between heavy atoms is.
    elongation: float


def create_cycloaddition(first: str, second: str) -> Reaction:
    """Atoms 1 and 2 of `first` bond to atoms 3 and 4 of `second`."""
    return Reaction(f"{first}.{second}", ((1, 3), (2, 4)), (), 0.72)


def create_exchange(reactants: str, elongation: float = 0.42) -> Reaction:
    """Bonds 1-2 and 3-4 become 1-3 and 2-4."""
    return Reaction(reactants, ((1, 3), (2, 4)), ((1, 2), (3, 4)), elongation)


def create_transfer(reactants: str) -> Reaction:
    """Atom 2 moves from atom 3 to atom 1."""
    return Reaction(reactants, ((1, 2),), ((2, 3),), 0.42)


def create_association(reactants: str) -> Reaction:
    """Atoms 1 and 2 bond."""
    return Reaction(reactants, ((1, 2),), (), 0.68)


ETHENE = "[CH2:3]=[CH2:4]"
ETHYNE = "[CH:3]#[CH:4]"
DIELS_ALDER = create_cycloaddition("[CH2:1]=CC=[CH2:2]", ETHENE)
DIENES_AND_DIPOLES = (
    *(f"[CH:1]1=CC=[CH:2]{bridge}1" for bridge in ("C", "N", "O", "[SiH2]", "P", "S", "CC")),
    *(
        f"{cationic_part}[{anionic_end}-:2]"
        for cationic_part in ("[N:1]#[N+]", "[CH:1]#[N+]", "[CH2:1]=[NH+]")
        for anionic_end in ("CH2", "NH", "O")
    ),
)

SMALL_PERICYCLIC_REACTIONS = (
    create_cycloaddition("[NH-:1][N+]#[N:2]", ETHENE),
    create_association("[CH2:1]=CC=[CH2:2]"),
    create_cycloaddition("[CH:1]#[N+][O-:2]", ETHYNE),
    create_cycloaddition("[CH2:1]=[NH+][O-:2]", ETHENE),
    create_cycloaddition("[CH2:1]=[N+]=[N-:2]", ETHYNE),
    create_transfer("[O:1]=C/C=C\\[CH2:3][H:2]"),
    create_cycloaddition("[N:1]#[N+][O-:2]", ETHYNE),
    create_cycloaddition("[CH2:1]=CC=[O:2]", ETHYNE),
    create_cycloaddition("[CH:1]#[N+][NH-:2]", ETHYNE),
)

PERICYCLIC_REACTIONS = (
    DIELS_ALDER,
    create_cycloaddition("[CH2:1]=CC=[CH2:2]", ETHYNE),
    create_cycloaddition("[CH:1]1=CC=[CH:2]C1", ETHYNE),
    create_cycloaddition("[cH:1]1cc[cH:2]o1", ETHENE),
    create_cycloaddition("[CH2:1]=CC=[CH2:2]", "[CH2:3]=[O:4]"),
    Reaction("[CH2:1]=C[O:3][CH2:4]C=[CH2:2]", ((1, 2),), ((3, 4),), 0.55),
    *SMALL_PERICYCLIC_REACTIONS,
    Reaction("[CH2:1]=C[CH2:3][CH2:4]C=[CH2:2]", ((1, 2),), ((3, 4),), 0.42),
    create_transfer("[CH2:1]=C/C=C\\[CH2:3][H:2]"),
    create_association("[CH2:1]=C/C=C\\C=[CH2:2]"),
    *(
        create_cycloaddition(first, second)
        for second, first in product((ETHENE, ETHYNE), DIENES_AND_DIPOLES)
    ),
)

SMALL_ESTERIFICATIONS = (
    create_exchange("O=[CH:1][OH:2].C[O:3][H:4]"),
    create_exchange("O=[CH:1][OH:2].[OH:3][H:4]"),
    Reaction("O[CH:1]=[O:2].[OH:3][H:4]", ((1, 3), (2, 4)), ((3, 4),), 0.3),
)

ESTERIFICATIONS = (
    create_exchange("CC(O)[C:1](=O)[OH:2].CC(C(=O)O)[O:3][H:4]"),
    create_exchange("CC([O:3][H:4])C(=O)OC(C)[C:1](=O)[OH:2]"),
    create_exchange("C[C:1](=O)[OH:2].CC[O:3][H:4]"),
    *SMALL_ESTERIFICATIONS,
)

PROTON_TRANSFERS = tuple(
    create_transfer(reactants)
    for reactants in """
        [OH2:1].[H:2][OH2+:3] [OH-:1].[H:2][OH:3] [NH3:1].[H:2][OH2+:3] [NH3:1].[H:2][NH3+:3]
        [NH3:1].[H:2][Cl:3] [F-:1].[H:2][F:3] [Cl-:1].[H:2][Cl:3] [OH-:1].[H:2][O:3]C=O
        [OH-:1].[H:2][F:3] [OH-:1].[H:2][SH:3]
    """.split()
)

ABSTRACTING_RADICALS = "[H:1] [OH:1] [Cl:1] [O:1] [F:1]".split()
HYDROGEN_DONORS = "[H:3] [CH3:3] [Cl:3] [OH:3] [NH2:3] [SH:3] [SiH3:3] [PH2:3]".split()

RADICAL_REACTIONS = (
    *(
        create_transfer(f"{radical}.[H:2]{donor}")
        for donor, radical in product(HYDROGEN_DONORS, ABSTRACTING_RADICALS)
    ),
    *(
        create_transfer(reactants)
        for reactants in """
            [H:1].[Cl:2][Cl:3] [H:1].[F:2][F:3] [CH3:1].[Cl:2][Cl:3] [H:1].[H:2][Br:3]
            [H:1].[Cl:2][CH3:3] [O][O:1].[H:2][CH3:3] [H:1].[H:2][BH2:3] [Na:1].[OH:2][H:3]
        """.split()
    ),
)
