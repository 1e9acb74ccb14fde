import { Injectable } from '@nestjs/common';

import { assertUnchanged, requireFound } from '../common/assertions';
import type { PageQuery } from '../common/common.dto';
import { mergeFields } from '../common/merge-fields';
import { toPage } from '../common/paging';
import { Database } from '../database/database';
import { ExhibitionEditingService } from '../exhibitions/exhibition-editing.service';
import { ExhibitionsService } from '../exhibitions/exhibitions.service';
import { ArtistsRepository } from './artists.repository';
import type { Artist, ArtistPage } from './dto/artist.dto';
import type { ArtistDetail } from './dto/artist-detail.dto';
import type { CreateArtist, UpdateArtist } from './dto/artist-input.dto';

@Injectable()
export class ArtistsService {
  constructor(
    private readonly database: Database,
    private readonly repository: ArtistsRepository,
    private readonly exhibitions: ExhibitionsService,
    private readonly exhibitionEditing: ExhibitionEditingService,
  ) {}

  async getArtist(id: string): Promise<Artist> {
    return requireFound(await this.repository.findArtist(id), 'Artist');
  }

  async getArtistDetail(id: string, date?: string): Promise<ArtistDetail> {
    const artist = await this.getArtist(id);
    return { ...artist, exhibitions: await this.exhibitions.listByArtist(id, date) };
  }

  async listArtists(query: PageQuery): Promise<ArtistPage> {
    return toPage(await this.repository.findPageRows(query));
  }

  createArtist({ name, bio = '' }: CreateArtist): Promise<Artist> {
    return this.repository.insertArtist({ name, bio });
  }

  updateArtist(id: string, changes: UpdateArtist): Promise<Artist> {
    return this.database.runInTransaction(async () => {
      const current = requireFound(await this.repository.lockArtist(id), 'Artist');
      assertUnchanged(current, changes.expectedUpdatedAt);
      const artist = await this.repository.updateArtist(id, mergeFields(current, changes));
      if (artist.name !== current.name) {
        await this.exhibitionEditing.refreshCopiedNames({ artistId: id });
      }
      return artist;
    });
  }
}
