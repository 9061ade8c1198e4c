import {account} from '../components/Account/screens';
import {agenda} from '../components/Agenda/screens';
import {announcements} from '../components/Announcements/screens';
import {classifieds} from '../components/Classifieds/screens';
import {clubs} from '../components/Clubs/screens';
import {operatorConsole} from '../components/Console/screens';
import {deals} from '../components/Deals/screens';
import {directory} from '../components/Directory/screens';
import {home} from '../components/Home/screens';
import {importing} from '../components/Import/screens';
import {legal} from '../components/Legal/screens';
import {lostFound} from '../components/LostFound/screens';
import {messages} from '../components/Messages/screens';
import {moderation} from '../components/Moderation/screens';
import {network} from '../components/Network/screens';
import {noticeboard} from '../components/Noticeboard/screens';
import {notifications} from '../components/Notifications/screens';
import {numbers} from '../components/Numbers/screens';
import {polls} from '../components/Polls/screens';
import {posts} from '../components/Posts/screens';
import {publishers} from '../components/Publishers/screens';
import {setup} from '../components/Setup/screens';
import {upkeep} from '../components/Upkeep/screens';
import {village} from '../components/Village/screens';
import type {Feature} from './feature';

export const features: Feature[] = [
  account,
  agenda,
  announcements,
  classifieds,
  clubs,
  operatorConsole,
  deals,
  directory,
  home,
  importing,
  legal,
  lostFound,
  messages,
  moderation,
  network,
  noticeboard,
  notifications,
  numbers,
  polls,
  posts,
  publishers,
  setup,
  upkeep,
  village,
];
