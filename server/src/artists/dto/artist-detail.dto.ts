import { Exhibition } from '../../exhibitions/dto/exhibition.dto';
import { Artist } from './artist.dto';

export class ArtistDetail extends Artist {
  /** Current and upcoming, by start date. */
  exhibitions!: Exhibition[];
}
