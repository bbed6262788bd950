import { encode as encodeBase64 } from 'js-base64';
import { ReactNativeLegal } from 'react-native-legal';
import Share from 'react-native-share';
import { getHtmlPrinterModule } from '../../native/NativeHtmlPrinter';
import type { SystemSheets } from './systemSheets';

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|]/g;
const MEDIA_TYPE_PARAMETERS = /;.*/;

export const createNativeSystemSheets = (): SystemSheets => ({
  async shareFile({ fileName, mediaType, content }) {
    const type = mediaType.replace(MEDIA_TYPE_PARAMETERS, '');
    // With the singular `url` and `filename`, Android derives the extension from the media type,
    // and it knows none for GPX.
    await Share.open({
      urls: [`data:${type};base64,${encodeBase64(content)}`],
      filenames: [fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-')],
      type,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  printHtml: (jobName, html) => getHtmlPrinterModule().printHtml(jobName, html),

  showLicences: () => ReactNativeLegal.launchLicenseListScreen('Licences'),
});
