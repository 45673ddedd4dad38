const MEBIBYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 20 * MEBIBYTE;
export const MAX_FILES_PER_UPLOAD = 10;
export const MAX_CAMERA_PAGES = 20;

/** Cloud Functions caps a response at 32 MB, or 10 MB when streamed. */
export const DOWNLOAD_RANGE_BYTES = 8 * MEBIBYTE;
