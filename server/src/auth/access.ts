import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';

/** `optional` is public, but identifies a caller who has a session. The default is `user`. */
export type AccessLevel = 'public' | 'optional' | 'user' | 'editor';

export const ACCESS_LEVEL_KEY = 'accessLevel';

export interface Session {
  sessionId: string;
  userId: string;
  isEditor: boolean;
}

export interface AuthenticatedRequest extends Request {
  session?: Session | null;
}

export function Access(level: Exclude<AccessLevel, 'user'>) {
  const setLevel = SetMetadata(ACCESS_LEVEL_KEY, level);
  // An empty security requirement overrides the document's default of a bearer token.
  return level === 'editor' ? setLevel : applyDecorators(setLevel, ApiSecurity({}));
}

function getSession(context: ExecutionContext): Session | null {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().session ?? null;
}

export const CurrentSession = createParamDecorator((_data, context) => getSession(context));

export const CurrentUserId = createParamDecorator((_data, context) => getSession(context)?.userId);
