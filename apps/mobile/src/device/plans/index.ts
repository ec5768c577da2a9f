import { paintLabel, paintPage } from './painters';
import { openPdfViewer } from './pdf-viewer';

export const planDevices = { openPdfViewer, paintPage, paintLabel };
