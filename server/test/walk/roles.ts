/** Everyone who calls each route. The neighbours hold their role in the next village only. */
export const EVERYONE = [
  'operator',
  'publisher',
  'author',
  'resident',
  'correspondent',
  'otherPublisher',
  'neighbourPublisher',
  'neighbourOperator',
  'guest',
];

export const SIGNED_IN = EVERYONE.filter(role => role !== 'guest');
export const OPERATOR = ['operator'];
/** Of the entry that the scene's events, deals and announcements belong to. */
export const MANAGERS = ['operator', 'publisher'];
export const PUBLISHERS = [...MANAGERS, 'otherPublisher'];
/** Of the scene's posts and of its publisher request. */
export const AUTHOR = ['author'];
export const AUTHOR_OR_OPERATOR = ['operator', 'author'];
export const CORRESPONDENTS = ['author', 'correspondent'];
export const NEIGHBOURS = ['neighbourPublisher', 'neighbourOperator'];
export const NOBODY = [];

export const except = (roles, ...left) =>
  roles.filter(role => !left.includes(role));
