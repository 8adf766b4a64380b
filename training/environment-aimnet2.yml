# AIMNet2's TorchScript models need an older PyTorch and NumPy than the other stages.
name: bondfire-aimnet2
channels:
  - conda-forge
dependencies:
  - python=3.11
  - ase=3.29
  - jemalloc=5
  - numpy=1.26
  - pyaimnet2=0.0.1
  - pytorch=2.0.0=cpu*
  - scipy=1.17
