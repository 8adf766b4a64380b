"""The dispersion correction of ωB97M-D3(BJ)."""

from ase.units import Bohr, Hartree
from dftd3.interface import DispersionModel, RationalDampingParam

from bondfire_training.geometry import FloatArray
from bondfire_training.model.arrays import IndexArray


def compute_dispersion(numbers: IndexArray, positions: FloatArray) -> tuple[float, FloatArray]:
    """Return the two-body D3(BJ) energy in eV and its forces in eV/Å."""
    model = DispersionModel(numbers, positions / Bohr)
    result = model.get_dispersion(RationalDampingParam(method="wb97m", atm=False), grad=True)
    return float(result["energy"]) * Hartree, -result["gradient"] * Hartree / Bohr
