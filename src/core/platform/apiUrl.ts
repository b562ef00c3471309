export function getApiUrl(): string {
  return 'http://localhost:8000';
}
