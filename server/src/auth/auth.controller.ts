import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';

import { Access, CurrentSession, type Session } from './access';
import { AuthService } from './auth.service';
import { CodeRequest, SignInResult, VerifyRequest } from './dto/auth.dto';
import { SessionsService } from './sessions.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  /** Email a one-time sign-in code. */
  @Post('code')
  @Access('public')
  @HttpCode(HttpStatus.NO_CONTENT)
  sendCode(@Body() { email }: CodeRequest): Promise<void> {
    return this.auth.sendCode(email);
  }

  /** Exchange a code for a session. The first sign-in creates the account. */
  @Post('verify')
  @Access('public')
  @HttpCode(HttpStatus.OK)
  verifyCode(@Body() request: VerifyRequest): Promise<SignInResult> {
    return this.auth.verifyCode(request);
  }

  /** Sign out, and clear the push token that this session registered. */
  @Delete('session')
  @HttpCode(HttpStatus.NO_CONTENT)
  endSession(@CurrentSession() { sessionId }: Session): Promise<void> {
    return this.sessions.endSession(sessionId);
  }
}
