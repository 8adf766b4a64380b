"""Fitting of the potential: data sources, batching, loss and optimiser."""
