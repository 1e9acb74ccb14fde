import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from '@hallway/core';
import { isEmail } from 'class-validator';

import { TextField, TransformText } from '../../common/fields';
import { User } from '../../users/dto/user.dto';

const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export class CodeRequest {
  @TransformText((text) => text.toLowerCase())
  @TextField({
    maxLength: MAX_EMAIL_LENGTH,
    validate: (text) =>
      isEmail(text, { blacklisted_chars: '"' }) ? null : 'Enter a valid email address',
  })
  email!: string;
}

export class VerifyRequest extends CodeRequest {
  @TextField({
    maxLength: SIGN_IN_CODE_LENGTH,
    validate: (text) =>
      CODE_PATTERN.test(text) ? null : `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`,
  })
  code!: string;
}

export class SignInResult {
  /** Send as `Authorization: Bearer TOKEN`. */
  token!: string;
  user!: User;
}
