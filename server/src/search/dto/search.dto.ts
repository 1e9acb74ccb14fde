import { MAX_SEARCH_QUERY_LENGTH } from '@hallway/core';

import { Artist } from '../../artists/dto/artist.dto';
import { DateQuery } from '../../common/common.dto';
import { TextField } from '../../common/fields';
import { Exhibition } from '../../exhibitions/dto/exhibition.dto';
import { PlacedHall } from '../../halls/dto/hall.dto';

export class SearchQuery extends DateQuery {
  /** Every word must match, in whole or in part. Case and accents are ignored. */
  @TextField({ maxLength: MAX_SEARCH_QUERY_LENGTH, allowEmpty: true })
  q!: string;
}

export class SearchResult {
  /** Current and upcoming exhibitions, matched by title, artists and hall. */
  exhibitions!: Exhibition[];
  artists!: Artist[];
  halls!: PlacedHall[];
}
