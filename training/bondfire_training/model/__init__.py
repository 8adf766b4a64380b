"""The potential in JAX. src/potential/kernel evaluates the same equations."""
