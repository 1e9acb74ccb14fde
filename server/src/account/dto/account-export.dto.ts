import { OmitType } from '@nestjs/swagger';

import { FeedItem } from '../../feed/dto/feed.dto';
import { Follow } from '../../follows/dto/follow.dto';
import { Route } from '../../routes/dto/route.dto';
import { SavedExhibition } from '../../saved/dto/saved.dto';
import { User } from '../../users/dto/user.dto';

export class ExportedSave extends OmitType(SavedExhibition, ['exhibition']) {
  title!: string;
}

export class ExportedRoute extends OmitType(Route, ['exhibitions']) {}

export class ExportedFeedItem extends OmitType(FeedItem, ['exhibition']) {
  title!: string;
}

/** Names exhibitions by ID and title only, to stay within the size that a share sheet accepts. */
export class AccountExport {
  exportedAt!: string;
  user!: User;
  pushToken!: string | null;
  saved!: ExportedSave[];
  follows!: Follow[];
  routes!: ExportedRoute[];
  feed!: ExportedFeedItem[];
}
