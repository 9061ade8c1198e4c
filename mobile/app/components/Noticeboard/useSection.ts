import type {PostType} from '@village/contract/posts/post';
import {useState} from 'react';

import type {TabProps} from '../../navigation/feature';
import {useArrival} from '../../navigation/useArrival';

type Params = TabProps<'Noticeboard'>;

const askedBy = ({section}: Params): PostType =>
  section === 'classifieds' ? 'classified' : 'lostfound';

/** The segment and its search. */
export function useSection(params: Params) {
  const [shown, setShown] = useState({type: askedBy(params), query: ''});
  const show = (type: PostType) => setShown({type, query: ''});
  const arrival = useArrival(params, !!params.section, () =>
    show(askedBy(params)),
  );

  return {
    ...shown,
    arrival,
    show,
    search: (query: string) => setShown({...shown, query}),
  };
}
