"""Infrastructure that every domain uses: tables, access, and the write transaction."""
