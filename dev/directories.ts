import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');

/** Holds the development stack's files. Git ignores it, and it is safe to delete. */
export const DEV_DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.dev-data');
