"""Geometries of the molecule library."""
