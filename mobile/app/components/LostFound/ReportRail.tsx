import type {LostFound} from '@village/contract/lostfound/report';

import {PhotoTile} from '../../ui/PhotoTile';
import {Rail} from '../../ui/Rail';
import {iconOf} from '../Posts/postTypes';
import {useOpenPost} from '../Posts/useOpenPost';

export function ReportRail({reports}: {reports: readonly LostFound[]}) {
  const open = useOpenPost();
  return (
    <Rail>
      {reports.map(report => (
        <PhotoTile
          key={report.id}
          title={report.title}
          icon={iconOf(report)}
          url={report.photos[0]}
          onPress={() => open(report)}
        />
      ))}
    </Rail>
  );
}
