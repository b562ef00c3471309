export const COMMENT_OPERATIONS = {};
