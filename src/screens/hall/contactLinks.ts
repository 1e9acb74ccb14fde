/** A `tel:` URL holds no spaces, and dialers ignore other separators. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

/** "example.org" for "https://www.example.org/visit?lang=en". */
export function formatWebsiteHost(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*$/, '');
}
