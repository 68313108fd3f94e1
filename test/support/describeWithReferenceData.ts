import { REFERENCE_DATA_DIRECTORY } from '../../scripts/projectPaths';

/** Reports a skip when `REFERENCE_DATA_DIRECTORY` is not set. */
export const describeWithReferenceData =
  REFERENCE_DATA_DIRECTORY === null ? describe.skip : describe;
