// pdf-lib is large: reach it only through import('./pdf'). With a second entry point, Metro would move it to a common
// chunk, which browsers load at start-up.
export { drawIntoPdf } from './pdf-marks';
export { inspectPdf, openCropper, pdfOfPhoto } from './pdf-pages';
