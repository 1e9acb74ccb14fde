import { Controller, Get } from '@nestjs/common';

import { Access } from '../auth/access';
import { Health } from './dto/health.dto';
import { HealthRepository } from './health.repository';

@Controller('health')
export class HealthController {
  constructor(private readonly repository: HealthRepository) {}

  /** 200 when the database answers, and 503 otherwise. */
  @Get()
  @Access('public')
  getHealth(): Promise<Health> {
    return this.repository.getHealth();
  }
}
