"""SMILES of the compounds that a chemistry course meets, separated by whitespace.

A compound that is listed several times is drawn more often.
"""

SMALL_CLOSED_SHELL_COMPOUNDS = """
    O N C P S B [SiH4] OO NN C=C C#C C#N [C-]#[NH+] C=O CO CF CCl CBr CI CS CN N=N N=O NO C=N
    O=C=O S=C=S O=C=S O=S=O O=S(=O)=O [N-]=[N+]=O OC=O ON=O O[N+](=O)[O-] N=C=O [N-]=[N+]=N C=C=O
    OCl OF OBr FOF NCl SS ClC#N N#CC#N FB(F)F ClB(Cl)Cl OB(O)O FN(F)F FP(F)F ClP(Cl)Cl FSF ClSCl
    FC(F)(F)F ClC(Cl)Cl FCF F[Si](F)(F)F Cl[SiH2]Cl O=[Si]=O O[SiH3] F[SiH3] [SiH3][SiH3] PP
    [BH3-][NH3+] P12P3P1P23 FS(F)(F)F FP(F)(F)(F)F OS(=O)(=O)O OP(=O)(O)O OC(=O)O NC=O CC CC=O
    [OH3+] [OH-] [NH4+] [NH2-] [CH3+] [CH3-] [PH4+] [SH3+] [SH-] [BH4-] [C-]#N [O+]#N O=[N+]=O
    [O-]C=O [O-]N=O [O-][N+](=O)[O-] C[O-] C[OH2+] C=[OH+] [O-]O [O-]Cl [SiH3+] [PH2-] [FH2+]
    [ClH2+] [NH+]#N C#[O+] F[B-](F)(F)F OC(=O)[O-] [O-]C(=O)[O-] [O-]S(=O)(=O)[O-]
""".split()

# Radicals, biradicals and alkali compounds, none of which AIMNet2 can label.
OPEN_SHELL_AND_ALKALI_COMPOUNDS = """
    [CH3] [CH2] [NH2] [PH2] [SiH3] [SiH2] [BH2] O[O] O=[O+][O-] O=N[O] [CH]=O C[O] [CH2]O [C]#C
    [CH]=C [CH2]C CO[O] C[S] O=[C]O [Li]O [Na]O [Li]O[Li] [Na]O[Na] [Li]C [Li]N [Na]N [Li]S[Li]
    [Na]S [Na]C#N [Na]OC=O [Li]OO[Li] [Na]O[O] [Na]OCl
""".split()

TEXTBOOK_COMPOUNDS = SMALL_CLOSED_SHELL_COMPOUNDS + OPEN_SHELL_AND_ALKALI_COMPOUNDS

# Oxoacids, oxides and salts.
INORGANIC_COMPOUNDS = """
    O[Cl+][O-] O[Cl+2]([O-])[O-] O[Cl+3]([O-])([O-])[O-] O[Br+2]([O-])[O-] OI(=O)=O [O][Cl+][O-]
    ClOCl OS(=O)O OS(=O)(=O)[O-] [O-]S(=O)(=O)[S-] O[PH](=O)O O=N[N+](=O)[O-] O=NCl ClSSCl
    O=[N+]([O-])[N+](=O)[O-] [N-]=[N+]=[N-] N#C[S-] N#C[O-] [Na]O[N+](=O)[O-] [Na]ON=O
    [Na]OC(=O)O [Na]OC(=O)O[Na] [Li]OC(=O)O[Li] [Li]N([Li])[Li] [Na]S[Na] [Na]N=[N+]=[N-]
    [Na]O[Cl+2]([O-])[O-] [Na]OS(=O)(=O)O
""".split()

IONISABLE_MOLECULES = """
    O N C S O=C=O C=O C=C C#C C#N CO OO O=S=O O=[O+][O-] [N-]=[N+]=O CCl
""".split()

# Dipoles, dienes and rings, which pericyclic reactions start from or end in.
UNSATURATED_COMPOUNDS = """
    C=[N+]=[N-] C#[N+][O-] C#[N+][NH-] C#[N+][CH2-] C=[NH+][O-] C=[NH+][NH-] C=[NH+][CH2-] C=CC=C
    C=CF C1=CCC=C1 c1ccoc1 c1cc[nH]c1 c1ccsc1 c1ccccc1 C=CC=O C=CO BN C1CC1 C1CO1 C=C=C
    C1=CPC=C1 C1=C[SiH2]C=C1 C1=CCCC=C1
""".split()

PROTON_ACCEPTORS = """
    F CO CN C=O C#N OC=O N#N [C-]#[O+] NC=O CS O=C=O CC=O C=N NN Br C=CC COC
    c1c[nH]cn1 OO O=S=O CC#N c1ccncc1 c1ccccc1 NC(N)=O
""".split()

LARGE_COMPOUNDS = """
    CC(O)C(=O)O CC(O)C(=O)OC(C)C(=O)O CC1OC(=O)C(C)OC1=O Cn1cnc2c1c(=O)n(C)c(=O)n2C C=CC=C
    C1=CCCCC1 c1ccccc1 C1CCCCC1 CCO CC(=O)O CC(C)=O CC(=O)OC NCC(=O)O NC(N)=O CCCC CC(C)(C)C
    CCCCCC CS(C)=O FS(F)(F)(F)(F)F ClC(Cl)(Cl)Cl Cl[Si](Cl)(Cl)Cl ClP(Cl)(Cl)(Cl)Cl S1SSSSSSS1
    B1NBNBN1 C[Si](C)(C)O COP(=O)(O)O OCC1OC(O)C(O)C(O)C1O CC(=O)Oc1ccccc1C(=O)O
    C1=CC2CCC1C2 C1=CC2C=CC1C2 C1=CC2CCC1CC2 C1=CC2CCC1O2 O=C1C=CC(=O)O1 c1ccc2ccccc2c1
""".split()

RINGS = """
    c1ccccc1 c1ccncc1 c1cncnc1 c1cc[nH]c1 c1ccoc1 c1ccsc1 c1c[nH]cn1 c1cscn1 c1cocn1 c1cn[nH]n1
    C1=CCC=C1 O=c1cc[nH]c(=O)[nH]1 c1ncc2[nH]cnc2n1 O=c1[nH]c(=O)c2[nH]cnc2[nH]1 C1COCO1 C1=CCCC1
""".split()

DIMER_PARTNERS = """
    O O O N CO CN C CC C=C C#C C=O C#N OC=O CC(=O)O NC=O CNC(C)=O COC CCC CCCC CC(C)C C1CCCC1
    c1ccccc1 c1ccccc1 c1ccncc1 c1cc[nH]c1 O=c1cc[nH]c(=O)[nH]1 F Cl Br S P O=C=O O=S=O ClCl BrBr II
    CCl CBr CI FC(F)F [SiH4] FB(F)F CC(O)C(=O)O CC1OC(=O)C(C)OC1=O
""".split()

ORGANIC_DIMER_PARTNERS = """
    O O CO CN C=C C#C CC(=O)O CC(N)=O CNC(C)=O CC(C)=O CCC CCCC CCCCC CC(C)C CC(C)(C)C C1CCCC1
    C1CCCCC1 C=CC=C c1ccccc1 c1ccccc1 c1ccccc1 Cc1ccccc1 c1ccncc1 c1ccncc1 c1cncnc1 c1cc[nH]c1
    c1ccoc1 Oc1ccccc1 O=c1cc[nH]c(=O)[nH]1 O=c1cc[nH]c(=O)[nH]1
""".split()

# Ions, halogen-bond donors and Lewis acids, each paired with one of `SMALL_BASES`.
COMPLEX_PARTNERS = """
    [NH4+] [OH3+] [OH3+] [OH-] [F-] [Cl-] [Br-] [I-] [O-]C=O ClCl BrBr II FCl ClI FF B B FB(F)F
""".split()
SMALL_BASES = "N N O CO C=O C=C S P F Cl C#N [H][H] C [Cl-] [F-]".split()

MOLECULAR_CATIONS = """
    [NH4+] [NH4+] C[NH3+] CC[NH3+] C[NH2+]C C[NH+](C)C C[N+](C)(C)C OCC[NH3+] NC(N)=[NH2+] [OH3+]
    c1cc[nH+]cc1 c1c[nH+]c[nH]1 Cn1cc[nH+]c1 C1CC[NH2+]C1 [PH4+] C[PH3+] C[SH+]C C=[NH2+]
""".split()
HYDROGEN_BOND_DONORS = "O O N F Cl Br S CO C#N C#C OC=O NC=O CN FC(F)F c1cc[nH]c1".split()
HALOGEN_BOND_DONORS = """
    FCl FBr FI ClCl ClBr ClI BrBr BrI II CBr CI FC(F)(F)Cl FC(F)(F)Br FC(F)(F)I N#CBr N#CI C#CI
    C=CBr C=CI OCl OBr OI NBr O=CNBr O=CNI O=CN(I)C=O Brc1ccccc1 Ic1ccccc1
""".split()
# The first atom of each of these donates its lone pair.
COUNTER_ANIONS = """
    [F-] [Cl-] [Cl-] [Cl-] [Br-] [Br-] [I-] [OH-] [SH-] [O-]C=O [O-]C(C)=O [O-][N+](=O)[O-] N#[C-]
    [O-]S(C)(=O)=O [O-]S(O)(=O)=O [O-]P(O)(O)=O [O-]C(=O)C(F)(F)F F[B-](F)(F)F [O-]C
""".split()
LEWIS_BASES = "N N NC N(C)(C)C N#C n1ccccc1 O O OC O=C O=CN O=[PH3] S S=C P F".split()

SOLUTES = """
    O O O O O [OH3+] [OH3+] [OH3+] [OH-] [OH-] [F-] [Cl-] [Cl-] [Br-] [I-] Cl Cl F N N [NH4+] O=C=O
""".split()

# The bond between the first two atoms is the one that breaks.
DISSOCIATING_COMPOUNDS = "O [BH3-][NH3+] CC C OO N CO CCl S [SiH4]".split()
GASES = "[H][H] [H][H] O O C N#N O=C=O Cl N ClCl [C-]#[O+]".split()
BRIDGING_HYDRIDES = "B B B B BCl BN [LiH] [NaH]".split()
COMMON_FRAGMENTS = sorted(
    {*TEXTBOOK_COMPOUNDS, *DIMER_PARTNERS, *GASES, *RINGS, "O=O", "[OH]", "[N]=O", "FF", "I"}
)
ALKALI_CATIONS = "[Li+] [Na+]".split()
ANIONS = "[F-] [Cl-] [Cl-] [Cl-] [Br-] [I-] [OH-] [OH-] [H-]".split()
ALKALI_CLUSTER_UNITS = """
    [Li] [Li] [Na] [Na] [Li][Li] [Li][Li] [Na][Na] [Na][Na] [LiH] [NaH] [Li]C [Li]N [Li]F [Li]O
""".split()
CATION_LIGANDS = """
    O O N N F Cl S P C [H][H] N#N [C-]#[O+] O=C N#C OC O=C=O C=C C#C O=CN [LiH] [Na][Na] c1ccccc1
""".split()
LIGANDS = "O O O O O O O O N F C=O".split()
