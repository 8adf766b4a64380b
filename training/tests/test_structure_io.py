from pathlib import Path

import numpy as np
import pytest

from bondfire_training.labelling.result import Label, attach_label
from bondfire_training.sampling.pairs import create_diatomic
from bondfire_training.structure_io import append_frames, format_frame, parse_frames, read_frames


def test_round_trip_preserves_the_label() -> None:
    forces = np.array([[0, 0, 1.2345], [0, 0, -1.2345]])
    label = Label(-2733.12345, forces, multiplicity=1, partial_charges=np.array([0.4, -0.4]))

    [frame] = parse_frames(format_frame(attach_label(create_diatomic(("H", "F"), 0.9), label)))

    assert frame.info == {"charge": 0, "energy": -2733.12345, "multiplicity": 1}
    assert frame.arrays["forces"] == pytest.approx(forces)
    assert frame.arrays["partial_charges"] == pytest.approx([0.4, -0.4])


def test_append_keeps_the_existing_frames(tmp_path: Path) -> None:
    path = tmp_path / "pairs.extxyz.gz"

    append_frames(path, [create_diatomic(("H", "F"), 0.9)])
    append_frames(path, [create_diatomic(("Na", "Cl"), 2.4)])

    assert [str(frame.symbols) for frame in read_frames(path)] == ["HF", "NaCl"]


def test_round_trip_preserves_the_dipole() -> None:
    label = Label(0.0, np.zeros((2, 3)), multiplicity=1, dipole=np.array([0, -0.1, 0.3812]))

    [frame] = parse_frames(format_frame(attach_label(create_diatomic(("H", "F"), 0.9), label)))

    assert frame.info["dipole"] == pytest.approx(label.dipole)
