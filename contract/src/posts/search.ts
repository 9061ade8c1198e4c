import {AD_CATEGORIES, adCategoryOf} from '../classifieds/categories';
import type {Localised} from '../language';
import {detailsOf} from '../lostfound/report';
import {createIndex} from '../search/textIndex';
import type {Post} from './post';

function labelsOf(post: Post): Localised[] {
  return post.type === 'lostfound'
    ? detailsOf(post).map(detail => detail.label)
    : [AD_CATEGORIES[adCategoryOf(post.category)].label];
}

/** The search of the API and of the phone alike: best first, then in the posts' order. */
export function indexPosts<Item extends Post>(posts: readonly Item[]) {
  const index = createIndex(posts, post => [
    {text: post.title, weight: 10},
    ...labelsOf(post).map(({fr, en}) => ({text: `${fr} ${en}`, weight: 4})),
    {text: post.type === 'lostfound' ? post.place : '', weight: 4},
    {text: post.description, weight: 2},
  ]);
  return (query: string): Item[] => index.search(query).map(({item}) => item);
}
