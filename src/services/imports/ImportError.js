/** A file, row or cell that cannot be read. `message` is user-facing. */
export class ImportError extends Error {
  name = 'ImportError';
}
