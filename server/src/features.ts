import type {Feature} from './feature';
import {accounts} from './accounts';
import {announcements} from './announcements';
import {backups} from './backups';
import {classifieds} from './classifieds';
import {deals} from './deals';
import {entries} from './entries';
import {events} from './events';
import {home} from './home';
import {imports} from './imports';
import {legal} from './legal';
import {lostfound} from './lostfound';
import {messages} from './messages';
import {moderation} from './moderation';
import {network} from './network';
import {notifications} from './notifications';
import {numbers} from './numbers';
import {phoneApps} from './phoneApps';
import {photos} from './photos';
import {polls} from './polls';
import {posts} from './posts';
import {publishers} from './publishers';
import {system} from './system';
import {upkeep} from './upkeep';
import {villages} from './villages';

export const features: Feature[] = [
  system,
  accounts,
  villages,
  photos,
  entries,
  phoneApps,
  upkeep,
  imports,
  notifications,
  lostfound,
  classifieds,
  posts,
  messages,
  moderation,
  legal,
  publishers,
  events,
  announcements,
  network,
  home,
  deals,
  numbers,
  polls,
  backups,
];
