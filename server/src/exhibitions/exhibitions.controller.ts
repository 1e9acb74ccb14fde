import { Controller, Get, Param, Query } from '@nestjs/common';

import { Access, CurrentSession, type Session } from '../auth/access';
import { DateQuery, IdParams } from '../common/common.dto';
import { Exhibition } from './dto/exhibition.dto';
import { ExhibitionsService } from './exhibitions.service';

@Controller('exhibitions')
export class ExhibitionsController {
  constructor(private readonly exhibitions: ExhibitionsService) {}

  /** An exhibition, published or withdrawn. Only an editor can preview a draft. */
  @Get(':id')
  @Access('optional')
  getExhibition(
    @CurrentSession() session: Session | null,
    @Param() { id }: IdParams,
    @Query() { date }: DateQuery,
  ): Promise<Exhibition> {
    return this.exhibitions.getExhibition(id, { date, includeDrafts: session?.isEditor });
  }
}
