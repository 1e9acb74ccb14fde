import { MAX_DISPLAY_NAME_LENGTH, MAX_PUSH_TOKEN_LENGTH } from '@hallway/core';

import { BooleanField, Nullable, Optional, TextField } from '../../common/fields';

export class User {
  id!: string;
  email!: string;
  displayName!: string;
  isEditor!: boolean;
  notifyNew!: boolean;
  hasPushToken!: boolean;
  lastHomeVisitAt!: string | null;
  createdAt!: string;
}

export class UpdateUser {
  @Optional()
  @TextField({ maxLength: MAX_DISPLAY_NAME_LENGTH })
  displayName?: string;

  @Optional()
  @BooleanField()
  notifyNew?: boolean;

  /** Registers the token for this session. Null clears the account's token. */
  @Nullable()
  @TextField({ maxLength: MAX_PUSH_TOKEN_LENGTH })
  pushToken?: string | null;
}
