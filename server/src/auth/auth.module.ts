import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { UsersModule } from '../users/users.module';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { SessionsRepository } from './sessions.repository';
import { SessionsService } from './sessions.service';
import { SignInCodesRepository } from './sign-in-codes.repository';
import { SignInCodesService } from './sign-in-codes.service';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    AuthService,
    SessionsService,
    SessionsRepository,
    SignInCodesService,
    SignInCodesRepository,
  ],
  exports: [SessionsService, SignInCodesService],
})
export class AuthModule {}
