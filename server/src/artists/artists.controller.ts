import { Body, Controller, Get, Param, Patch, Post, Query } from '@nestjs/common';

import { Access } from '../auth/access';
import { DateQuery, IdParams, PageQuery } from '../common/common.dto';
import { ArtistsService } from './artists.service';
import { Artist, ArtistPage } from './dto/artist.dto';
import { ArtistDetail } from './dto/artist-detail.dto';
import { CreateArtist, UpdateArtist } from './dto/artist-input.dto';

@Controller()
@Access('editor')
export class ArtistsController {
  constructor(private readonly artists: ArtistsService) {}

  /** An artist with their current and upcoming exhibitions. */
  @Get('artists/:id')
  @Access('public')
  getArtistDetail(@Param() { id }: IdParams, @Query() { date }: DateQuery): Promise<ArtistDetail> {
    return this.artists.getArtistDetail(id, date);
  }

  @Post('artists')
  createArtist(@Body() input: CreateArtist): Promise<Artist> {
    return this.artists.createArtist(input);
  }

  @Patch('artists/:id')
  updateArtist(@Param() { id }: IdParams, @Body() changes: UpdateArtist): Promise<Artist> {
    return this.artists.updateArtist(id, changes);
  }

  @Get('editor/artists')
  listEditorArtists(@Query() query: PageQuery): Promise<ArtistPage> {
    return this.artists.listArtists(query);
  }

  @Get('editor/artists/:id')
  getEditorArtist(@Param() { id }: IdParams): Promise<Artist> {
    return this.artists.getArtist(id);
  }
}
