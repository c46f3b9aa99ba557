export const VIDEO_DIRECTORY = 'dev/public/tutorials';
export const THUMBNAIL_DIRECTORY = 'assets/tutorials';
