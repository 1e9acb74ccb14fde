import { FeedItem } from '../../feed/dto/feed.dto';
import { Follow } from '../../follows/dto/follow.dto';
import { Route } from '../../routes/dto/route.dto';
import { SavedExhibition } from '../../saved/dto/saved.dto';
import { User } from '../../users/dto/user.dto';

export class AccountExport {
  exportedAt!: string;
  user!: User;
  pushToken!: string | null;
  saved!: SavedExhibition[];
  follows!: Follow[];
  routes!: Route[];
  feed!: FeedItem[];
}
