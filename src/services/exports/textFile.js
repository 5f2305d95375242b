import {fromByteArray} from 'base64-js';

/** Returns the argument of `shareFile` for `text` in UTF-8. */
export const buildTextFile = ({fileName, text, mimeType = 'text/plain'}) => ({
  fileName,
  mimeType,
  base64: fromByteArray(new TextEncoder().encode(text)),
});
