"""The reactions whose paths are sampled, by class.

Pericyclic reactions and proton relays are analogues of those in GMTKN55, which must stay unseen.
"""

from itertools import product

from bondfire_training.sampling.mechanisms import (
    Reaction,
    create_addition,
    create_association,
    create_cycloaddition,
    create_elimination,
    create_exchange,
    create_insertion,
    create_proton_relay,
    create_transfer,
)

ETHENE = "[CH2:3]=[CH2:4]"
ETHYNE = "[CH:3]#[CH:4]"
FLUOROETHENE = "[CH2:3]=[CH:4]F"
METHANAL = "[CH2:3]=[O:4]"
DIELS_ALDER = create_cycloaddition("[CH2:1]=CC=[CH2:2]", ETHENE)
CYCLIC_DIENES = tuple(f"[CH:1]1=CC=[CH:2]{bridge}1" for bridge in "C N O [SiH2] P S CC".split())
DIPOLES = tuple(
    f"{cationic_part}[{anionic_end}-:2]"
    for cationic_part in ("[N:1]#[N+]", "[CH:1]#[N+]", "[CH2:1]=[NH+]")
    for anionic_end in ("CH2", "NH", "O")
)

PERICYCLIC_REACTIONS = (
    *(create_cycloaddition(*pair) for pair in product(DIPOLES, (ETHYNE, FLUOROETHENE))),
    *(create_cycloaddition(*pair) for pair in product(CYCLIC_DIENES, (FLUOROETHENE, METHANAL))),
    create_cycloaddition("[CH2:1]=CC=[O:2]", ETHYNE),
    create_cycloaddition("[CH2:1]=CC=[CH2:2]", METHANAL),
    create_association("[CH2:1]=C(F)C=[CH2:2]"),
    create_association("[CH2:1]=C/N=C\\C=[CH2:2]"),
    create_transfer("[CH:1]1=CN=C[CH:3]1[H:2]"),
    create_transfer("[CH2:1]=C/N=C\\[CH2:3][H:2]"),
    create_transfer("[O:1]=C/C=C\\[CH2:3][H:2]"),
    # The aza-Cope and Claisen rearrangements.
    Reaction("[CH2:1]=N[CH2:3][CH2:4]C=[CH2:2]", ((1, 2),), ((3, 4),), 0.42),
    Reaction("[CH2:1]=C[O:3][CH2:4]C=[CH2:2]", ((1, 2),), ((3, 4),), 0.55),
)

SMALL_ESTERIFICATIONS = (
    create_exchange("O=[CH:1][OH:2].C[O:3][H:4]"),
    create_exchange("O=[CH:1][OH:2].[OH:3][H:4]"),
    create_addition("O[CH:1]=[O:2].[OH:3][H:4]"),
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

TAUTOMERS = """
    [O:1]=C(C)[CH2:3][H:2] [O:1]=C(C)[NH:3][H:2] [O:1]=C(O)[O:3][H:2] [NH:1]=C(N)[NH:3][H:2]
    [O:1]=C(F)[CH2:3][H:2] [O:1]=C(N)[NH:3][H:2] [O:1]=[PH2][O:3][H:2] [S:1]=C(N)[NH:3][H:2]
""".split()

PROTON_RELAYS = (
    *(
        create_proton_relay(f"[H:2][{donor}:3]", ["OH"] * count)
        for count, donor in product((1, 2, 3), ("F", "Cl", "NH2", "SH"))
    ),
    *(
        create_proton_relay(tautomer, ["OH"] * count)
        for count, tautomer in product((0, 1), TAUTOMERS)
    ),
)

MULTIPLE_BONDS = """
    [CH2:1]=[CH2:2] [CH:1]#[CH:2] [CH2:1]=[O:2] [O:1]=[CH2:2] O=[C:1]=[O:2] [O:1]=[C:2]=O
    [CH2:1]=[NH:2] [CH:1]#[N:2] [BH2:1][NH2:2] [SiH2:1]=[CH2:2] [SiH2:1]=[O:2] [PH:1]=[CH2:2]
    O=[S:1]=[O:2]
""".split()
ADDENDS = "[H:3] [OH:3] [NH2:3] [F:3] [Cl:3] [BH2:3] [SiH3:3] [SH:3]".split()
POLAR_BONDS = """
    [SiH3:1][Cl:2] [SiH3:1][H:2] [BH2:1][Cl:2] [BH2:1][H:2] [PH2:1][Cl:2] O=[CH:1][Cl:2]
""".split()
DIVALENT_CENTRES = "[SiH2:1] F[C:1]F Cl[Si:1]Cl [C-:1]#[O+]".split()
MIGRATIONS = """
    [N:1]#[C:3][H:2] [N:1]#[C:3][CH3:2] [O:1]=[CH:3][H:2] [CH:1]#[C:3][H:2] [O:1]=[PH2:3][H:2]
    [O:1]=[SH:3][H:2] [CH2:1]=[SiH:3][H:2] [NH:1]=[N:3][H:2] [O:1]=C[CH2:3][SiH3:2]
    [CH2:1]=C[CH2:3][BH2:2] [CH2:1]=C[CH2:3][Cl:2] [N:1]#[C:3][SiH3:2]
    [O-:1][N+:3](=O)[CH3:2]
""".split()
RING_CLOSURES = """
    [CH2:1]=CC=[O:2] [CH2:1]=CC=[NH:2] [CH2:1]=CC=[S:2] [CH2:1]=CN=[CH2:2] [CH2:1]=CC=[PH:2]
    [CH2:1]=[O+][CH2-:2] [CH2:1]=[NH+][CH2-:2] [CH2:1]=[NH+][O-:2] [CH2:1]=[O+][O-:2]
    [CH:1]1=CC=[CH:2]CC1 [CH:1]1=CC=[CH:2]OC1=O [CH2:1]=C/C=C\\C=[O:2]
""".split()

REARRANGEMENTS = (
    *(create_transfer(reactant) for reactant in MIGRATIONS),
    *(create_association(reactant) for reactant in RING_CLOSURES),
)

ADDITIONS = tuple(
    create_reaction(f"{substrate}.{addend}[H:4]")
    for create_reaction, substrates in (
        (create_addition, MULTIPLE_BONDS),
        (create_exchange, POLAR_BONDS),
        (create_insertion, DIVALENT_CENTRES),
    )
    for substrate, addend in product(substrates, ADDENDS)
)

# NH₃ and BH₃ are listed twice, which raises their share of the labels.
DATIVE_BONDS = tuple(
    create_association(f"{acid}.{base}")
    for base, acid in product(
        "[NH3:2] [OH2:2] [PH3:2] [C-:2]#[O+] [SH2:2] [NH3:2]".split(),
        "[BH3:1] F[B:1](F)F O=[S:1](=O)=O [BH3:1] Cl[BH2:1]".split(),
    )
)

CARBONYLS = "C[CH:1]=O CO[C:1](C)=O CO[CH:1]=O O[C:1](C)=O N[CH:1]=O O=[C:1]=O".split()
CARBOCATIONS = "C[CH+:1]C C[C+:1](C)C C[C+:1](O)O".split()
ACIDS = "[Cl:3] [Br:3] [F:3] [O:3]C=O".split()

# Steps that move, make or remove a formal charge.
IONIC_STEPS = (
    *(
        create_association(".".join(pair))
        for reactants in (
            (CARBONYLS, ("[OH-:2]", "C[O-:2]", "[C-:2]#N")),
            (CARBOCATIONS, ("[OH2:2]", "C[OH:2]")),
        )
        for pair in product(*reactants)
    ),
    *(
        create_transfer(f"{nucleophile}.C[CH2:2][{halogen}:3]")
        for nucleophile, halogen in product(("[OH-:1]", "[C-:1]#N", "[NH3:1]"), ("Cl", "Br"))
    ),
    *(
        create_elimination(f"{base}.[H:2][CH2:3][CH2:4][{halogen}:5]")
        for base, halogen in product(("[OH-:1]", "C[O-:1]", "[F-:1]"), ("Cl", "Br"))
    ),
    *(
        create_transfer(f"{base}.[H:2]{acid}")
        for base, acid in product(("[NH3:1].O", "C[NH2:1]", "[OH2:1].O.O"), ACIDS)
    ),
    *(
        create_transfer(f"[NH2:1]{chain}C(=O)[O:3][H:2]{waters}")
        for chain, waters in product(("C", "C(C)", "CC"), ("", ".O.O"))
    ),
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
