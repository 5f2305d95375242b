"""The development entry point of the server, with its fakes and demo data. Never shipped."""
