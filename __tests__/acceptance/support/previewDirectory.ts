import path from 'node:path';

export const getPreviewDirectory = project => path.join(project.outputDir, 'preview');
