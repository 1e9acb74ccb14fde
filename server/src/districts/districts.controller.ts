import { Body, Controller, Get, Param, Patch, Post, Query } from '@nestjs/common';

import { Access } from '../auth/access';
import { DateQuery, IdParams, PageQuery } from '../common/common.dto';
import { DistrictsService } from './districts.service';
import { District, DistrictList, DistrictPage } from './dto/district.dto';
import { CreateDistrict, UpdateDistrict } from './dto/district-input.dto';

@Controller()
@Access('editor')
export class DistrictsController {
  constructor(private readonly districts: DistrictsService) {}

  /** Every district, oldest first, with the number of exhibitions that are open that day. */
  @Get('districts')
  @Access('public')
  listDistricts(@Query() { date }: DateQuery): Promise<DistrictList> {
    return this.districts.listDistrictsWithCounts(date);
  }

  @Post('districts')
  createDistrict(@Body() input: CreateDistrict): Promise<District> {
    return this.districts.createDistrict(input);
  }

  @Patch('districts/:id')
  updateDistrict(@Param() { id }: IdParams, @Body() changes: UpdateDistrict): Promise<District> {
    return this.districts.updateDistrict(id, changes);
  }

  @Get('editor/districts')
  listEditorDistricts(@Query() query: PageQuery): Promise<DistrictPage> {
    return this.districts.listDistricts(query);
  }

  @Get('editor/districts/:id')
  getEditorDistrict(@Param() { id }: IdParams): Promise<District> {
    return this.districts.getDistrict(id);
  }
}
