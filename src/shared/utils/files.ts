import {MEGABYTE} from '../constants/limits.config';

function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= MEGABYTE) {
    return `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
  }
  return `${Math.ceil(sizeBytes / 1024)} KB`;
}

/** Formats as "PDF · 184 KB". */
export function describeFile(file: {name: string; sizeBytes: number}): string {
  const extension = /\.(\w{1,5})$/.exec(file.name)?.[1];
  const size = formatFileSize(file.sizeBytes);
  return extension ? `${extension.toUpperCase()} · ${size}` : size;
}
