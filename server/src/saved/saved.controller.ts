import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Put,
  Query,
} from '@nestjs/common';

import { CurrentUserId } from '../auth/access';
import { DateQuery, IdParams } from '../common/common.dto';
import { SavedExhibitionList, VisitRequest } from './dto/saved.dto';
import { SavedService } from './saved.service';

@Controller('saved')
export class SavedController {
  constructor(private readonly saved: SavedService) {}

  /** Most recently saved first. */
  @Get()
  listSaved(
    @CurrentUserId() userId: string,
    @Query() { date }: DateQuery,
  ): Promise<SavedExhibitionList> {
    return this.saved.listSaved(userId, date);
  }

  @Put(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  saveExhibition(@CurrentUserId() userId: string, @Param() { id }: IdParams): Promise<void> {
    return this.saved.saveExhibition(userId, id);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  removeExhibition(@CurrentUserId() userId: string, @Param() { id }: IdParams): Promise<void> {
    return this.saved.removeExhibition(userId, id);
  }

  /** Also saves the exhibition if it is not saved. */
  @Put(':id/visit')
  @HttpCode(HttpStatus.NO_CONTENT)
  markVisited(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParams,
    @Body() { visitedAt }: VisitRequest,
  ): Promise<void> {
    return this.saved.markVisited(userId, id, visitedAt);
  }

  @Delete(':id/visit')
  @HttpCode(HttpStatus.NO_CONTENT)
  unmarkVisited(@CurrentUserId() userId: string, @Param() { id }: IdParams): Promise<void> {
    return this.saved.unmarkVisited(userId, id);
  }
}
