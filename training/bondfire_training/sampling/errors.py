"""Errors of the samplers."""


class SamplingError(Exception):
    """A random draw gave no usable geometry."""
