import { Controller, Get, Query } from '@nestjs/common';

import { Access } from '../auth/access';
import { DiscoveryService } from './discovery.service';
import { BoundsQuery, BoundsResult, NearbyExhibitionList, NearbyQuery } from './dto/discovery.dto';

@Controller('exhibitions')
@Access('public')
export class DiscoveryController {
  constructor(private readonly discovery: DiscoveryService) {}

  /** Exhibitions that are open that day within 500 m, nearest first. */
  @Get('nearby')
  listNearby(@Query() query: NearbyQuery): Promise<NearbyExhibitionList> {
    return this.discovery.listNearby(query);
  }

  /** Up to 200 exhibitions that are open that day inside the bounds. */
  @Get()
  listInBounds(@Query() query: BoundsQuery): Promise<BoundsResult> {
    return this.discovery.listInBounds(query);
  }
}
