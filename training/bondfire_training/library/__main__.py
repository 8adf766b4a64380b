"""Generate the geometry of each library entry that has none, and drop those without an entry."""

import sys

from bondfire_training.library.geometries import generate_geometry
from bondfire_training.library.tables import read_entries, read_geometries, write_geometries


def update_geometries() -> int:
    """Rewrite geometries.tsv, and return the number of entries that failed."""
    entries = read_entries()
    geometries = read_geometries()
    failure_count = 0
    try:
        for entry in entries:
            if entry.smiles in geometries:
                continue
            print(entry.names[0], flush=True)
            try:
                geometries[entry.smiles] = generate_geometry(entry.smiles)
            except ValueError as error:
                print(f"{entry.names[0]} failed: {error}", file=sys.stderr)
                failure_count += 1
    finally:
        completed_smiles = [entry.smiles for entry in entries if entry.smiles in geometries]
        write_geometries({smiles: geometries[smiles] for smiles in completed_smiles})
    return failure_count


if __name__ == "__main__":
    sys.exit(1 if update_geometries() > 0 else 0)
