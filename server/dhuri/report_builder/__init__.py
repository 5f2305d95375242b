"""Custom reports: saved definitions, run over a fixed list of datasets and fields."""
