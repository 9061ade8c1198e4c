import type {PostType} from '@village/contract/posts/post';
import {useState} from 'react';

import type {TabProps} from '../../navigation/feature';

type Params = TabProps<'Noticeboard'>;

const askedBy = ({section}: Params): PostType =>
  section === 'classifieds' ? 'classified' : 'lostfound';

/** The segment and its search. A link may name a segment; a plain return to the tab keeps both. */
export function useSection(params: Params) {
  const [shown, setShown] = useState({type: askedBy(params), query: ''});
  const [seen, setSeen] = useState(params);
  const show = (type: PostType) => setShown({type, query: ''});

  if (seen !== params) {
    setSeen(params);
    if (params.section) {
      show(askedBy(params));
    }
  }
  return {
    ...shown,
    show,
    search: (query: string) => setShown({...shown, query}),
  };
}
