import {
  type CanActivate,
  type ExecutionContext,
  ForbiddenException,
  Injectable,
  UnauthorizedException,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { ACCESS_LEVEL_KEY, type AccessLevel, type AuthenticatedRequest } from './access';
import { SessionsService } from './sessions.service';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const level = this.reflector.getAllAndOverride<AccessLevel | undefined>(ACCESS_LEVEL_KEY, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (level === 'public') return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.session = token ? await this.sessions.findSession(token) : null;
    if (level === 'optional') return true;

    if (!request.session) throw new UnauthorizedException('Sign in to continue');
    if (level === 'editor' && !request.session.isEditor) {
      throw new ForbiddenException('Only editors can do this');
    }
    return true;
  }
}
