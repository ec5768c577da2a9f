import { htmlToPdf } from './html-to-pdf';

export const reportDevices = { htmlToPdf };
