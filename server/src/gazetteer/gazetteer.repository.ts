import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import type { GazetteerEntry, ImportedAddress, KnownAddress } from './gazetteer.types';

/** Admits a dropped or doubled letter, but not Lindenstraße for Linienstraße. */
const MIN_NAME_SIMILARITY = 0.6;
const MAX_SIMILAR_HALL_COUNT = 50;
const MAX_NEIGHBOR_ADDRESS_COUNT = 200;

const ENTRY_COLUMNS = `name_key AS "nameKey", kind, area_path AS "areaPath", label, lat, lng,
  is_major AS "isMajor"`;

type MatchedEntry = GazetteerEntry & { phraseKey: string; similarity: number };

@Injectable()
export class GazetteerRepository {
  constructor(private readonly database: Database) {}

  /** Any entry matches by its exact name; a district or street also by a similar one. */
  findEntries(phraseKeys: string[]): Promise<MatchedEntry[]> {
    return this.database.query<MatchedEntry>(
      `SELECT ${ENTRY_COLUMNS}, name_key AS "phraseKey", 1 AS similarity
       FROM gazetteer_entry
       WHERE name_key = ANY ($1)
       UNION ALL
       SELECT ${ENTRY_COLUMNS}, phrase_key, similarity(name_key, phrase_key)
       FROM unnest($1::text[]) AS phrase_key
       JOIN gazetteer_entry ON name_key % phrase_key AND name_key <> ALL ($1)
       WHERE kind IN ('district', 'street')
         AND similarity(name_key, phrase_key) >= $2
         AND similarity(name_key, phrase_key) < 1
         AND substring(name_key FROM '\\d+') IS NOT DISTINCT FROM substring(phrase_key FROM '\\d+')
       ORDER BY label`,
      [phraseKeys, MIN_NAME_SIMILARITY],
    );
  }

  /** Most similar first. */
  findHallAddresses(address: string): Promise<KnownAddress[]> {
    return this.database.query<KnownAddress>(
      `SELECT address AS label, lat, lng
       FROM hall
       WHERE lat IS NOT NULL AND normalize_search_text(address) % normalize_search_text($1)
       ORDER BY normalize_search_text(address) <-> normalize_search_text($1), updated_at DESC
       LIMIT $2`,
      [address, MAX_SIMILAR_HALL_COUNT],
    );
  }

  /** Per grid cell, the street's address nearest in number to `houseNumber`; nearest first. */
  findImportedAddresses(streetKeys: string[], houseNumber: string): Promise<ImportedAddress[]> {
    return this.database.query<ImportedAddress>(
      `SELECT street_key AS "streetKey", house_number AS "houseNumber", label, lat, lng
       FROM (
         SELECT DISTINCT ON (street_key, grid_cell) *,
           abs(substring(house_number FROM '\\d+')::numeric - substring($2 FROM '\\d+')::numeric)
             AS number_difference
         FROM gazetteer_address
         WHERE street_key = ANY ($1)
         ORDER BY street_key, grid_cell, house_number = $2 DESC, number_difference
       ) AS nearest_address
       ORDER BY length(street_key) DESC, house_number = $2 DESC, number_difference, label
       LIMIT $3`,
      [streetKeys, houseNumber, MAX_NEIGHBOR_ADDRESS_COUNT],
    );
  }

  async upsertAddresses(addresses: ImportedAddress[]): Promise<void> {
    await this.database.query(
      `INSERT INTO gazetteer_address (street_key, house_number, grid_cell, label, lat, lng)
       SELECT DISTINCT ON (1, 2, 3)
         "streetKey", "houseNumber", floor(lat * 100) * 36000 + floor(lng * 100), label, lat, lng
       FROM json_to_recordset($1)
         AS address("streetKey" text, "houseNumber" text, label text, lat float8, lng float8)
       ON CONFLICT (street_key, house_number, grid_cell)
       DO UPDATE SET label = excluded.label, lat = excluded.lat, lng = excluded.lng`,
      [JSON.stringify(addresses)],
    );
  }
}
