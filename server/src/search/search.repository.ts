import { MAX_SEARCH_RESULT_COUNT } from '@hallway/core';
import { Injectable } from '@nestjs/common';

import { ARTIST_COLUMNS } from '../artists/artists.repository';
import type { Artist } from '../artists/dto/artist.dto';
import { Database } from '../database/database';
import { createSearchCondition } from '../database/search-condition';
import type { PlacedHall } from '../halls/dto/hall.dto';
import { HALL_COLUMNS } from '../halls/hall-columns';

/** Only this many matches are ranked, which bounds the cost of a very common term. */
const MAX_CANDIDATE_COUNT = 200;

/** Ranks by how early the first term starts a word, so a title outranks an artist's or hall's name. */
function getRankingSql(alias: string): string {
  return `nullif(strpos(${alias}.search_text, normalize_search_text(' ' || $1)), 0),
    length(${alias}.search_text), ${alias}.id`;
}

/** Every `query` has at least one search term. */
@Injectable()
export class SearchRepository {
  constructor(private readonly database: Database) {}

  /** Only an exhibition that ends within two days of today needs its hall's local date. */
  async findExhibitionIds(query: string): Promise<string[]> {
    const search = createSearchCondition('search_text', query);
    const rows = await this.database.query<{ id: string }>(
      `SELECT id
       FROM (
         SELECT id, search_text FROM searchable_exhibition
         WHERE ${search.sql} AND (
           end_date >= current_date + 2
           OR end_date >= (SELECT get_local_date(time_zone) FROM hall WHERE id = hall_id)
         )
         LIMIT ${MAX_CANDIDATE_COUNT}
       ) e
       ORDER BY ${getRankingSql('e')} LIMIT ${MAX_SEARCH_RESULT_COUNT}`,
      search.terms,
    );
    return rows.map(({ id }) => id);
  }

  findArtists(query: string): Promise<Artist[]> {
    const search = createSearchCondition('search_text', query);
    return this.database.query(
      `SELECT ${ARTIST_COLUMNS}
       FROM (SELECT * FROM artist WHERE ${search.sql} LIMIT ${MAX_CANDIDATE_COUNT}) a
       ORDER BY ${getRankingSql('a')} LIMIT ${MAX_SEARCH_RESULT_COUNT}`,
      search.terms,
    );
  }

  findHalls(query: string): Promise<PlacedHall[]> {
    const search = createSearchCondition('search_text', query);
    return this.database.query(
      `SELECT ${HALL_COLUMNS}
       FROM (
         SELECT * FROM hall WHERE ${search.sql} AND lat IS NOT NULL LIMIT ${MAX_CANDIDATE_COUNT}
       ) h
       ORDER BY ${getRankingSql('h')} LIMIT ${MAX_SEARCH_RESULT_COUNT}`,
      search.terms,
    );
  }

  async deleteEndedExhibitions(): Promise<void> {
    await this.database.query(
      'DELETE FROM searchable_exhibition WHERE has_ended_everywhere(end_date)',
    );
  }
}
