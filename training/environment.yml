name: bondfire-training
channels:
  - conda-forge
dependencies:
  - python=3.11
  - ase=3.29
  - basis_set_exchange=0.12
  - dftd3-python=1.2
  - jax=0.10
  - jaxlib=0.10=cpu*
  - jemalloc=5
  - numpy=2.4
  - pyscf=2.14
  - rdkit=2026.03
  - safetensors=0.8
  - scipy=1.17
  - tblite-python=0.5
  - mypy
  - pytest
  - ruff
