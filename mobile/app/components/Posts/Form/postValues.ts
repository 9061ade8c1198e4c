import type {ContactMode, Post} from '@village/contract/posts/post';
import {formatPhone} from '@village/contract/validation/phone';

export interface PostValues {
  title: string;
  description: string;
  photos: string[];
  contactMode: ContactMode;
  phone: string;
}

export function postValuesOf(post?: Post): PostValues {
  return {
    title: post?.title ?? '',
    description: post?.description ?? '',
    photos: [...(post?.photos ?? [])],
    contactMode: post?.contactMode ?? 'message',
    phone: formatPhone(post?.phone ?? ''),
  };
}
