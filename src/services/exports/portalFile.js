import {buildTextFile} from './textFile';

/** Returns the argument of `shareFile` for a server's PortalFile. */
export const buildPortalFile = ({file_name, content}) =>
  buildTextFile({fileName: file_name, text: content, mimeType: 'application/json'});
