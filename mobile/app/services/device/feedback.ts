import {useDeviceTexts} from '../../locales/device';
import {showToast} from '../../ui/showToast';

type Message = Parameters<typeof useDeviceTexts.t>[0];

export function tellDone(message: Message): void {
  showToast(useDeviceTexts.t(message), {tone: 'success'});
}

export function tellFailed(message: Message): void {
  showToast(useDeviceTexts.t(message), {tone: 'danger'});
}
