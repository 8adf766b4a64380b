"""The potential and its derivatives. src/potential/kernel evaluates the same equations."""
