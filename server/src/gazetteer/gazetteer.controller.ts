import { Controller, Get, Query } from '@nestjs/common';

import { Access } from '../auth/access';
import { GeocodeQuery, GeocodeResultList } from './dto/geocode.dto';
import { GazetteerService } from './gazetteer.service';

@Controller('geocode')
export class GazetteerController {
  constructor(private readonly gazetteer: GazetteerService) {}

  /** Locates an address in the bundled gazetteer. */
  @Get()
  @Access('editor')
  async geocodeAddress(@Query() query: GeocodeQuery): Promise<GeocodeResultList> {
    return { items: await this.gazetteer.geocodeAddress(query.address) };
  }
}
