import type {ScreenProps} from '../../../navigation/feature';
import {PostScreen} from '../../Posts/PostScreen';
import {ReportDetail} from './ReportDetail';

export function ReportScreen({id}: ScreenProps<'Report'>) {
  return (
    <PostScreen type="lostfound" id={id}>
      {report => <ReportDetail report={report} />}
    </PostScreen>
  );
}
