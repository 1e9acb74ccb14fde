import type { HttpRequest } from './router';

export interface RequestMatcher {
  method?: string;
  /** A string matches every path that starts with it. */
  path?: string | RegExp;
  /** How many requests the rule applies to. Unlimited by default. */
  count?: number;
}

interface RequestRules<Effect> {
  /** Returns a function that removes the rule. */
  addRule: (matcher: RequestMatcher, effect: Effect) => () => void;
  /** The effect of the oldest rule that matches `request`. Counts as one use of that rule. */
  takeEffect: (request: HttpRequest) => Effect | undefined;
}

function isMatch({ method, path = '' }: RequestMatcher, request: HttpRequest): boolean {
  if (method !== undefined && method !== request.method) return false;
  return typeof path === 'string' ? request.path.startsWith(path) : path.test(request.path);
}

export function createRequestRules<Effect>(): RequestRules<Effect> {
  const rules = new Set<{ matcher: RequestMatcher; effect: Effect; remainingCount: number }>();
  return {
    addRule: (matcher, effect) => {
      const rule = { matcher, effect, remainingCount: matcher.count ?? Infinity };
      rules.add(rule);
      return () => void rules.delete(rule);
    },
    takeEffect: (request) => {
      const rule = [...rules].find(
        ({ matcher, remainingCount }) => remainingCount > 0 && isMatch(matcher, request),
      );
      if (rule) rule.remainingCount -= 1;
      return rule?.effect;
    },
  };
}
