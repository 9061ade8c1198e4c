import type {ScreenProps} from '../../../navigation/feature';
import {PostEditor} from '../../Posts/Form/PostEditor';
import {ReportForm} from './ReportForm';

export function ReportFormScreen({id}: ScreenProps<'ReportForm'>) {
  return (
    <PostEditor type="lostfound" id={id}>
      {report => <ReportForm report={report} />}
    </PostEditor>
  );
}
