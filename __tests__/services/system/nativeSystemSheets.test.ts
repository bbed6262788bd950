import { legalModule, printerModule, shareModule } from '../fakes/sheetModules';
import { createNativeSystemSheets } from '../../../src/services/system/nativeSystemSheets';

const FILE = { fileName: 'track.csv', mediaType: 'text/csv', content: '第一丸,35°30.000′N' };

const sheets = createNativeSystemSheets();

const getShareOptions = () => shareModule.open.mock.lastCall[0];

test('shares the content of a file as UTF-8', async () => {
  await sheets.shareFile(FILE);

  const base64 = Buffer.from(FILE.content, 'utf8').toString('base64');
  expect(getShareOptions().urls).toEqual([`data:text/csv;base64,${base64}`]);
});

test('replaces reserved characters in the file name', async () => {
  await sheets.shareFile({ ...FILE, fileName: 'M/V Tern 12:00.gpx' });

  expect(getShareOptions().filenames).toEqual(['M-V Tern 12-00.gpx']);
});

test('omits the parameters of the media type', async () => {
  await sheets.shareFile({ ...FILE, mediaType: 'text/csv; charset=utf-8' });

  expect(getShareOptions().type).toBe('text/csv');
});

test('shares text as a message', async () => {
  await sheets.shareText('one-time password');

  expect(getShareOptions().message).toBe('one-time password');
});

test.each([
  ['shareFile', FILE],
  ['shareText', 'text'],
])('%s resolves when the user dismisses the sheet', async (methodName, argument) => {
  shareModule.open.mockResolvedValueOnce({ success: false });

  await expect(sheets[methodName](argument)).resolves.toBeUndefined();
});

test('passes a report to the native printer', async () => {
  await sheets.printHtml('Incident report', '<p>Fire</p>');

  expect(printerModule.printHtml).toHaveBeenCalledWith('Incident report', '<p>Fire</p>');
});

test('opens the licence list', () => {
  sheets.showLicences();

  expect(legalModule.launchLicenseListScreen).toHaveBeenCalledWith('Licences');
});
