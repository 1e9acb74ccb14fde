import type { Hours } from '@hallway/core';

/** "1 stop", "4 stops" */
/** Replaces spaces with no-break spaces, so that a line wraps around `text` and not inside it. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function formatCount(count: number, noun: string): string {
  return `${String(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "55 min", "4 h", "2 h 40 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${String(minutes)} min`;
  }
  return minutes === 0 ? `${String(hours)} h` : `${String(hours)} h ${String(minutes)} min`;
}

/** "420 m", "2.8 km", "120 km" */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) {
    return `${String(roundedMeters)} m`;
  }
  return `${(meters / 1000).toFixed(meters < 100_000 ? 1 : 0)} km`;
}

/** "10:00–18:00" */
export function formatHours([openingTime, closingTime]: Hours): string {
  return `${openingTime}–${closingTime}`;
}

/** "Mina Seo", "Mina Seo, Jun Paik", "Mina Seo and 11 others" */
export function formatArtistNames(artists: readonly { name: string }[]): string {
  const [firstArtist, ...otherArtists] = artists;
  if (firstArtist && otherArtists.length > 1) {
    return `${firstArtist.name} and ${formatCount(otherArtists.length, 'other')}`;
  }
  return artists.map((artist) => artist.name).join(', ');
}

/** The first character of each of the first two words: "MS" for "Mina Seo". */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase() ?? '').join('');
}
