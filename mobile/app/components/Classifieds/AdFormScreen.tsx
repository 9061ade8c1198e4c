import type {ScreenProps} from '../../navigation/feature';
import {PostEditor} from '../Posts/Form/PostEditor';
import {AdForm} from './AdForm';

export function AdFormScreen({id}: ScreenProps<'AdForm'>) {
  return (
    <PostEditor type="classified" id={id}>
      {ad => <AdForm ad={ad} />}
    </PostEditor>
  );
}
