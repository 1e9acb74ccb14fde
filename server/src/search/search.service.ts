import { Injectable } from '@nestjs/common';

import { getSearchTerms } from '../database/search-condition';
import { toExhibition } from '../exhibitions/exhibition-row';
import type { SearchQuery, SearchResult } from './dto/search.dto';
import { SearchRepository } from './search.repository';

@Injectable()
export class SearchService {
  constructor(private readonly repository: SearchRepository) {}

  async searchCatalog({ q, date }: SearchQuery): Promise<SearchResult> {
    if (getSearchTerms(q).length === 0) return { exhibitions: [], artists: [], halls: [] };
    const [exhibitionRows, artists, halls] = await Promise.all([
      this.repository.findExhibitions(q),
      this.repository.findArtists(q),
      this.repository.findHalls(q),
    ]);
    return { exhibitions: exhibitionRows.map((row) => toExhibition(row, date)), artists, halls };
  }
}
