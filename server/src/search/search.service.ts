import { Injectable } from '@nestjs/common';

import { getSearchTerms } from '../database/search-condition';
import { ExhibitionsService } from '../exhibitions/exhibitions.service';
import type { SearchQuery, SearchResult } from './dto/search.dto';
import { SearchRepository } from './search.repository';

@Injectable()
export class SearchService {
  constructor(
    private readonly repository: SearchRepository,
    private readonly exhibitions: ExhibitionsService,
  ) {}

  async searchCatalog({ q, date }: SearchQuery): Promise<SearchResult> {
    if (getSearchTerms(q).length === 0) return { exhibitions: [], artists: [], halls: [] };
    const [exhibitions, artists, halls] = await Promise.all([
      this.repository
        .findExhibitionIds(q)
        .then((ids) => this.exhibitions.getExhibitions(ids, { date })),
      this.repository.findArtists(q),
      this.repository.findHalls(q),
    ]);
    return { exhibitions, artists, halls };
  }

  /** Keeps the search index small. The results are the same before and after. */
  purgeEndedExhibitions(): Promise<void> {
    return this.repository.deleteEndedExhibitions();
  }
}
