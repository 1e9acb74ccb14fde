import { Controller, Get, Query } from '@nestjs/common';

import { Access } from '../auth/access';
import { SearchQuery, SearchResult } from './dto/search.dto';
import { SearchService } from './search.service';

@Controller('search')
export class SearchController {
  constructor(private readonly search: SearchService) {}

  /** Up to 30 exhibitions, artists and halls each. */
  @Get()
  @Access('public')
  searchCatalog(@Query() query: SearchQuery): Promise<SearchResult> {
    return this.search.searchCatalog(query);
  }
}
