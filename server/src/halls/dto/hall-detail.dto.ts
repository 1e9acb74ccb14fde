import { Exhibition } from '../../exhibitions/dto/exhibition.dto';
import { PlacedHall } from './hall.dto';

export class HallDetail extends PlacedHall {
  /** Current and upcoming, by start date. */
  exhibitions!: Exhibition[];
}
