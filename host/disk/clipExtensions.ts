const VIDEOS = ['.mov', '.mp4', '.m4v', '.mkv', '.webm', '.avi', '.mxf', '.ts', '.mts', '.m2ts', '.gif'];

export const CLIP_EXTENSIONS = [...VIDEOS, '.png', '.jpg', '.jpeg'];
