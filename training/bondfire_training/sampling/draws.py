"""Typed choices from collections."""

from collections.abc import Mapping, Sequence
from typing import TypeVar

import numpy as np
from numpy.random import Generator

Item = TypeVar("Item")


def get_cyclic_item(items: Sequence[Item], index: int) -> Item:
    """Return the item at `index` of the endless repetition of `items`."""
    return items[index % len(items)]


def draw_item(items: Sequence[Item], rng: Generator) -> Item:
    """Return one of `items` with uniform probability."""
    return items[int(rng.integers(len(items)))]


def draw_weighted(weights: Mapping[Item, float], rng: Generator) -> Item:
    """Return a key of `weights` with a probability proportional to its value."""
    values = np.array(list(weights.values()), dtype=float)
    return list(weights)[int(rng.choice(len(values), p=values / values.sum()))]
