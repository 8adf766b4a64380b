"""SMILES of the compounds that a chemistry course meets, separated by whitespace."""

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

# Ions, halogen-bond donors and Lewis acids, each paired with one of `SMALL_BASES`.
COMPLEX_PARTNERS = """
    [NH4+] [OH3+] [OH3+] [OH-] [F-] [Cl-] [Br-] [I-] [O-]C=O ClCl BrBr II FCl ClI FF B B FB(F)F
""".split()
SMALL_BASES = "N N O CO C=O C=C S P F Cl C#N [H][H] C [Cl-] [F-]".split()

SOLUTES = """
    O O O O O [OH3+] [OH3+] [OH3+] [OH-] [OH-] [F-] [Cl-] [Cl-] [Br-] [I-] Cl Cl F N N [NH4+] O=C=O
""".split()

# The bond between the first two atoms is the one that breaks.
DISSOCIATING_COMPOUNDS = "O [BH3-][NH3+] CC C OO N CO CCl S [SiH4]".split()
GASES = "[H][H] [H][H] O O C N#N O=C=O Cl N ClCl [C-]#[O+]".split()
ALKALI_CATIONS = "[Li+] [Na+]".split()
ANIONS = "[F-] [Cl-] [Cl-] [Cl-] [Br-] [I-] [OH-] [OH-] [H-]".split()
LIGANDS = "O O O O O O O O N F C=O".split()
