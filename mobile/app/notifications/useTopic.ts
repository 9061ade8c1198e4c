import {
  activeTopics,
  switchTopics,
} from '@village/contract/notifications/choices';
import type {Topic} from '@village/contract/notifications/topics';

import {choose, useChoices} from './choices';

export function useTopic(topic: Topic): [boolean, (on: boolean) => void] {
  return [
    activeTopics(useChoices()).includes(topic),
    on => choose(choices => switchTopics(choices, [topic], on)),
  ];
}
