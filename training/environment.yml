name: bondfire-training
channels:
  - conda-forge
dependencies:
  - python=3.11
  - ase=3.29
  - basis_set_exchange=0.12
  - dftd3-python=1.2
  - numba=0.68
  - numpy=2.4
  - pyscf=2.14
  - rdkit=2026.03
  - scipy=1.17
  - tblite-python=0.5
  - mypy
  - pytest
  - ruff
