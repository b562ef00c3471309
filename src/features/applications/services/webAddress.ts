/** Formats "https://www.acme.example/demo" as "acme.example/demo". */
export function formatWebAddress(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '');
}
