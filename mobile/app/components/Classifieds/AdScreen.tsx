import type {ScreenProps} from '../../navigation/feature';
import {PostScreen} from '../Posts/PostScreen';
import {AdDetail} from './AdDetail';

export function AdScreen({id}: ScreenProps<'Ad'>) {
  return (
    <PostScreen type="classified" id={id}>
      {ad => <AdDetail ad={ad} />}
    </PostScreen>
  );
}
