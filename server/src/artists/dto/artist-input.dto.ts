import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@hallway/core';
import { IntersectionType, PartialType } from '@nestjs/swagger';

import { VersionCheck } from '../../common/common.dto';
import { Optional, TextField } from '../../common/fields';

export class CreateArtist {
  @TextField({ maxLength: MAX_NAME_LENGTH })
  name!: string;

  @Optional()
  @TextField({ maxLength: MAX_DESCRIPTION_LENGTH, allowEmpty: true })
  bio?: string;
}

export class UpdateArtist extends IntersectionType(
  PartialType(CreateArtist, { skipNullProperties: false }),
  VersionCheck,
) {}
