const RECORD_TYPES = ['exhibition', 'artist', 'hall'] as const;

export interface DeepLinkTarget {
  recordType: (typeof RECORD_TYPES)[number];
  id: string;
}

const DEEP_LINK_PATTERN =
  /^hallway:\/\/(\w+)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#].*)?$/;

export function buildDeepLink({ recordType, id }: DeepLinkTarget): string {
  return `hallway://${recordType}/${id}`;
}

export function parseDeepLink(url: string): DeepLinkTarget | null {
  const [, type, id] = DEEP_LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  const recordType = RECORD_TYPES.find((candidate) => candidate === type);
  return recordType && id ? { recordType, id } : null;
}
