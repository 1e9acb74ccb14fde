import { randomUUID } from 'node:crypto';

import { addDays, DEFAULT_VISIT_MINUTES } from '@hallway/core';

import { SessionsService } from '../../src/auth/sessions.service';
import { validateInput } from '../../src/common/validation';
import { FollowsService } from '../../src/follows/follows.service';
import { CreateRoute } from '../../src/routes/dto/route-input.dto';
import { RoutesService } from '../../src/routes/routes.service';
import { SavedService } from '../../src/saved/saved.service';
import { UsersService } from '../../src/users/users.service';
import type { CatalogSeeder } from './catalog-seeder';
import {
  FOLLOWED_ARTISTS,
  FOLLOWED_HALLS,
  ROUTES,
  SAVED_TITLES,
  VISITOR_EMAIL,
  VISITOR_NAME,
  VISITOR_TIME_ZONE,
  VISITS,
} from './demo-visitor';
import { getLocalDate } from './local-date';
import type { ServiceContainer } from './service-container';

/** Mid-afternoon in `VISITOR_TIME_ZONE`. */
const VISIT_TIME = 'T15:00:00+09:00';

export class VisitorSeeder {
  private readonly today = getLocalDate(VISITOR_TIME_ZONE);

  constructor(
    private readonly app: ServiceContainer,
    private readonly catalog: CatalogSeeder,
  ) {}

  /** Resolves to the user's ID. */
  async createAccount(): Promise<string> {
    const users = this.app.get(UsersService);
    const { id: userId } = await users.findOrCreateUser(VISITOR_EMAIL);
    const { sessionId } = await this.app.get(SessionsService).createSession(userId);
    await users.updateUser({ userId, sessionId }, { displayName: VISITOR_NAME });
    return userId;
  }

  async createFollows(userId: string): Promise<void> {
    const follows = this.app.get(FollowsService);
    for (const name of FOLLOWED_ARTISTS) {
      const targetId = this.catalog.artists.getId(name);
      await follows.followTarget(userId, { targetType: 'artist', targetId });
    }
    for (const name of FOLLOWED_HALLS) {
      const targetId = this.catalog.halls.getId(name);
      await follows.followTarget(userId, { targetType: 'hall', targetId });
    }
  }

  async saveExhibitions(userId: string): Promise<void> {
    const saved = this.app.get(SavedService);
    for (const title of SAVED_TITLES.toReversed()) {
      await saved.saveExhibition(userId, this.catalog.exhibitions.getId(title));
    }
    for (const { title, day } of VISITS) {
      const visitedAt = new Date(addDays(this.today, day) + VISIT_TIME).toISOString();
      await saved.markVisited(userId, this.catalog.exhibitions.getId(title), visitedAt);
    }
  }

  async createRoutes(userId: string): Promise<void> {
    for (const { day, titles, ...route } of ROUTES) {
      const input = await validateInput(CreateRoute, {
        ...route,
        id: randomUUID(),
        date: addDays(this.today, day),
        visitMinutes: DEFAULT_VISIT_MINUTES,
        exhibitionIds: titles.map((title) => this.catalog.exhibitions.getId(title)),
      });
      await this.app.get(RoutesService).createRoute(userId, input);
    }
  }
}
