"""Generators of unlabelled structures."""
