import type { Type } from '@nestjs/common';

/** The part of a Nest application that seeding uses. */
export interface ServiceContainer {
  get<Service>(type: Type<Service>): Service;
}
