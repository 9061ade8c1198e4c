import {pushSchema} from '@village/contract/notifications/schemas';
import type {
  PushTargetType,
  Target,
} from '@village/contract/notifications/target';
import {villageTopic, type Topic} from '@village/contract/notifications/topics';

export interface PushValues {
  topic: Topic;
  title: string;
  body: string;
  targetType: PushTargetType | null;
  target: Target | null;
}

export function blankPush(slug: string): PushValues {
  return {
    topic: villageTopic(slug, 'alerts'),
    title: '',
    body: '',
    targetType: null,
    target: null,
  };
}

export const pushFormSchema = pushSchema.fork('target', target =>
  target.required(),
);

/** With a type chosen, the target is missing until an item of that type is too. */
export function toPush({targetType, target, ...values}: PushValues) {
  const item = target?.startsWith(`${targetType}:`) ? target : undefined;
  return {...values, target: targetType ? item : null};
}
