export const API_URL = `http://localhost:${import.meta.env.API_PORT ?? 8000}`;
export const INBOX_URL = `http://localhost:${import.meta.env.INBOX_PORT ?? 8025}`;
