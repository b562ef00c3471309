export const MESSAGE_OPERATIONS = {};
