import {LIMITS, MEGABYTE} from '../constants/limits.config';
import type {LocalFile} from '../types/platform/files';

const LOGO_CONTENT_TYPE = /^image\/(png|jpe?g)$/;

export function isValidLogo({contentType, sizeBytes}: LocalFile): boolean {
  return LOGO_CONTENT_TYPE.test(contentType) && sizeBytes <= LIMITS.fileSizeMb.image * MEGABYTE;
}
