import {encodeBarcodeSymbol, encodeQrSymbol} from '../../utils/codeSymbols';
import {html} from './html';

const renderSymbol = ({path, width, height}, widthMm, heightMm) =>
  html`<svg
    width="${widthMm}mm"
    height="${heightMm}mm"
    viewBox="0 0 ${width} ${height}"
    preserveAspectRatio="none"
    shape-rendering="crispEdges">
    <path d="${path}" />
  </svg>`;

export const renderQrCode = (text, sizeMm) => renderSymbol(encodeQrSymbol(text), sizeMm, sizeMm);

/** Renders Code 128, or a QR code for `text` that Code 128 cannot hold. */
export const renderBarcode = (text, widthMm, heightMm) => {
  const symbol = encodeBarcodeSymbol(text);
  return symbol ? renderSymbol(symbol, widthMm, heightMm) : renderQrCode(text, heightMm);
};
