import { Body, Controller, Get, Param, Patch, Post, Query } from '@nestjs/common';

import { Access } from '../auth/access';
import { IdParams } from '../common/common.dto';
import { EditorExhibition, EditorExhibitionPage, FollowerCount } from './dto/exhibition.dto';
import {
  CreateExhibition,
  ExhibitionPageQuery,
  FollowerCountQuery,
  UpdateExhibition,
} from './dto/exhibition-input.dto';
import { ExhibitionEditingService } from './exhibition-editing.service';

@Controller()
@Access('editor')
export class ExhibitionEditingController {
  constructor(private readonly editing: ExhibitionEditingService) {}

  /** Publishing notifies the followers of the artists and the hall. */
  @Post('exhibitions')
  createExhibition(@Body() input: CreateExhibition): Promise<EditorExhibition> {
    return this.editing.createExhibition(input);
  }

  @Patch('exhibitions/:id')
  updateExhibition(
    @Param() { id }: IdParams,
    @Body() changes: UpdateExhibition,
  ): Promise<EditorExhibition> {
    return this.editing.updateExhibition(id, changes);
  }

  /** Newest first, drafts included. */
  @Get('editor/exhibitions')
  listEditorExhibitions(@Query() query: ExhibitionPageQuery): Promise<EditorExhibitionPage> {
    return this.editing.listExhibitions(query);
  }

  @Get('editor/exhibitions/:id')
  getEditorExhibition(@Param() { id }: IdParams): Promise<EditorExhibition> {
    return this.editing.getExhibition(id);
  }

  @Get('editor/follower-count')
  countFollowers(@Query() query: FollowerCountQuery): Promise<FollowerCount> {
    return this.editing.countFollowers(query);
  }
}
