"""Reactions as mapped SMILES with the bonds that form and break."""

from collections.abc import Sequence
from dataclasses import dataclass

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


def create_addition(reactants: str) -> Reaction:
    """Bond 3-4 adds across the multiple bond 1-2."""
    return Reaction(reactants, ((1, 3), (2, 4)), ((3, 4),), 0.3)


def create_insertion(reactants: str) -> Reaction:
    """Atom 1 inserts into bond 3-4."""
    return Reaction(reactants, ((1, 3), (1, 4)), ((3, 4),), 0.3)


def create_elimination(reactants: str) -> Reaction:
    """Atom 1 takes hydrogen 2 from atom 3, and bond 4-5 breaks."""
    return Reaction(reactants, ((1, 2),), ((2, 3), (4, 5)), 0.42)


def create_proton_relay(substrate: str, carriers: Sequence[str]) -> Reaction:
    """Hydrogen 2 leaves atom 3, and each of `carriers` takes one proton and passes on another.

    The last proton goes to atom 1, or to atom 3 if `substrate` has no atom 1.
    """
    hydrogens = range(2, 2 * len(carriers) + 3, 2)
    acceptors = [hydrogen + 1 for hydrogen in hydrogens[1:]] + [1 if ":1]" in substrate else 3]
    molecules = [
        f"[H:{hydrogen}][{carrier}:{hydrogen + 1}]"
        for hydrogen, carrier in zip(hydrogens[1:], carriers, strict=True)
    ]
    return Reaction(
        ".".join([substrate, *molecules]),
        forming_bonds=tuple(zip(hydrogens, acceptors, strict=True)),
        breaking_bonds=tuple((hydrogen, hydrogen + 1) for hydrogen in hydrogens),
        elongation=0.42,
    )
