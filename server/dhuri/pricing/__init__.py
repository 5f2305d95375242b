"""Price lists with quantity breaks. This package sits between `inventory` and `documents`."""
