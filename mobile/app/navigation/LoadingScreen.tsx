import {Screen} from '../ui/Screen';
import {SkeletonList} from '../ui/SkeletonList';

export function LoadingScreen() {
  return (
    <Screen scroll>
      <SkeletonList />
    </Screen>
  );
}
