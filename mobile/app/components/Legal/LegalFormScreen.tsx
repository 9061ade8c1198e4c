import {WithRecord} from '../../common/forms/WithRecord';
import type {ScreenProps} from '../../navigation/feature';
import {LegalForm} from './LegalForm';
import {useLegalPage} from './useLegalPage';

export function LegalFormScreen({page}: ScreenProps<'LegalForm'>) {
  const {reading, title} = useLegalPage(page);
  return (
    <WithRecord id={page} reading={reading} title={title}>
      {stored => stored && <LegalForm stored={stored} title={title} />}
    </WithRecord>
  );
}
