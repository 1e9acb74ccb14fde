import { Body, Controller, Get, Param, Patch, Post, Query } from '@nestjs/common';

import { Access } from '../auth/access';
import { DateQuery, IdParams, PageQuery } from '../common/common.dto';
import { Hall, HallPage } from './dto/hall.dto';
import { HallDetail } from './dto/hall-detail.dto';
import { CreateHall, UpdateHall } from './dto/hall-input.dto';
import { HallsService } from './halls.service';

@Controller()
@Access('editor')
export class HallsController {
  constructor(private readonly halls: HallsService) {}

  /** A hall with its current and upcoming exhibitions. One without coordinates is a 404. */
  @Get('halls/:id')
  @Access('public')
  getHallDetail(@Param() { id }: IdParams, @Query() { date }: DateQuery): Promise<HallDetail> {
    return this.halls.getHallDetail(id, date);
  }

  @Post('halls')
  createHall(@Body() input: CreateHall): Promise<Hall> {
    return this.halls.createHall(input);
  }

  @Patch('halls/:id')
  updateHall(@Param() { id }: IdParams, @Body() changes: UpdateHall): Promise<Hall> {
    return this.halls.updateHall(id, changes);
  }

  @Get('editor/halls')
  listEditorHalls(@Query() query: PageQuery): Promise<HallPage> {
    return this.halls.listHalls(query);
  }

  @Get('editor/halls/:id')
  getEditorHall(@Param() { id }: IdParams): Promise<Hall> {
    return this.halls.getHall(id);
  }
}
