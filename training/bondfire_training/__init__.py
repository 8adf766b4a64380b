"""Sampling, labelling and training of the Bondfire neural potential."""
