"""Energy and force labels at each level of theory."""
