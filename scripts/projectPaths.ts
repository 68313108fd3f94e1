import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

/** Recorded responses and game artwork, which the project may not redistribute. Optional. */
export const REFERENCE_DATA_DIRECTORY = process.env.REFERENCE_DATA_DIRECTORY
  ? path.resolve(PROJECT_DIRECTORY, process.env.REFERENCE_DATA_DIRECTORY)
  : null;
