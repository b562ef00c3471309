import LinkifyIt from 'linkify-it';

const linkMatcher = new LinkifyIt().add('ftp:', null).add('//', null).tlds(['app', 'dev'], true);

interface TextSegment {
  text: string;
  url?: string;
}

/** Splits `text` into plain segments and web or email links. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of linkMatcher.match(text) ?? []) {
    const url = match.schema === '' ? `https://${match.raw}` : match.url;
    segments.push({text: text.slice(offset, match.index)}, {text: match.raw, url});
    offset = match.lastIndex;
  }
  return [...segments, {text: text.slice(offset)}];
}
