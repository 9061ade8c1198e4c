import {ACCOUNT_RULES} from './accountRules';
import {CONSOLE_RULES} from './consoleRules';
import {CONTENT_RULES} from './contentRules';

/**
 * Who may call each route, stated apart from the routes themselves. `~` is a
 * village's path, and a route has one rule or a list of them. A rule holds:
 * - `allows`: the roles that succeed; the rest must be refused;
 * - `params`, `query`, `body`, `headers`, `file`: a valid request;
 * - `refusal`: a status that may refuse it, beside 401, 403 and 404;
 * - `signsIn`: the reply gives the e-mail address of the account that signs in;
 * - `suitsAnyVillage`: the ids that it names are good under another village's path;
 * - `ignoresUnknownIds`: an id that names nothing is no fault.
 */
export const RULES = Object.entries({
  ...ACCOUNT_RULES,
  ...CONTENT_RULES,
  ...CONSOLE_RULES,
}).flatMap(([route, rules]) =>
  [rules].flat().map((rule, index) => ({
    ...rule,
    name: route.replace('~', '/villages/:slug'),
    title: index === 0 ? route : `${route} (${index + 1})`,
  })),
);
