"""The company profile, branches, locations, users, roles and number series."""
