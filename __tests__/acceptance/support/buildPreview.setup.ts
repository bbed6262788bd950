import { test as setup } from '@playwright/test';
import { buildProductionPreview } from '../../../dev/previewServer';
import { getPreviewDirectory } from './previewDirectory';

setup('build the app for the browser', () =>
  buildProductionPreview(getPreviewDirectory(setup.info().project)),
);
