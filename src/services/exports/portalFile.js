import {fromByteArray} from 'base64-js';

/** Returns the argument of `shareFile` for a server's PortalFile. */
export const buildPortalFile = ({file_name, content}) => ({
  fileName: file_name,
  mimeType: 'application/json',
  base64: fromByteArray(new TextEncoder().encode(content)),
});
