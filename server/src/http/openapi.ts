import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';

import { ErrorResponse } from '../common/common.dto';
import { HOURS_SCHEMAS } from '../common/hours.dto';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const settings = new DocumentBuilder()
    .setTitle('Hallway API')
    .setDescription('Dates are YYYY-MM-DD, times are HH:mm and timestamps are ISO 8601.')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({ status: 'default', description: 'Error', type: ErrorResponse })
    .build();
  const document = SwaggerModule.createDocument(app, settings, {
    extraModels: [ErrorResponse],
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  const schemas = { ...HOURS_SCHEMAS, ...document.components?.schemas };
  return { ...document, components: { ...document.components, schemas } };
}
