import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch } from '@nestjs/common';

import { CurrentSession, CurrentUserId, type Session } from '../auth/access';
import { UpdateUser, User } from '../users/dto/user.dto';
import { UsersService } from '../users/users.service';
import { AccountService } from './account.service';
import { AccountExport } from './dto/account-export.dto';

@Controller('me')
export class AccountController {
  constructor(
    private readonly account: AccountService,
    private readonly users: UsersService,
  ) {}

  @Get()
  getUser(@CurrentUserId() userId: string): Promise<User> {
    return this.users.getUser(userId);
  }

  @Patch()
  updateUser(@CurrentSession() session: Session, @Body() changes: UpdateUser): Promise<User> {
    return this.users.updateUser(session, changes);
  }

  /** Delete the account and all its data at once, and end every session. */
  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteUser(@CurrentUserId() userId: string): Promise<void> {
    return this.users.deleteUser(userId);
  }

  @Get('export')
  exportAccount(@CurrentUserId() userId: string): Promise<AccountExport> {
    return this.account.exportAccount(userId);
  }
}
