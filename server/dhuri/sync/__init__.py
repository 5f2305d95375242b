"""The offline protocol: operation replay, pulls and the event stream."""
