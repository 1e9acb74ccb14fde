import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import type { Health } from './dto/health.dto';

@Injectable()
export class HealthRepository {
  constructor(private readonly database: Database) {}

  getHealth(): Promise<Health> {
    return this.database.queryOne(`SELECT 'ok' AS status`);
  }
}
