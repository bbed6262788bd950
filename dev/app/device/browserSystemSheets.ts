import type { SystemSheets } from '../../../src/services';
import { showSystemDialog } from './systemDialog';

/** The app's dependencies and their licences, one a line. Defined by the Vite configuration. */
declare const DEPENDENCY_LICENCES: string;

const PRINT_FRAME_ID = 'print-frame';

export const browserSystemSheets: SystemSheets = {
  shareFile({ fileName, mediaType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  async shareText(text) {
    await showSystemDialog({ title: 'Share', body: text, buttonLabels: ['Done'] });
  },

  printHtml(jobName, html) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.title = jobName;
    frame.hidden = true;
    frame.srcdoc = html;
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
    return Promise.resolve();
  },

  showLicences() {
    void showSystemDialog({ title: 'Licences', body: DEPENDENCY_LICENCES, buttonLabels: ['Done'] });
  },
};
