import {useQueues} from '../components/Console/useQueues';
import {useLanguage} from '../locales/useLanguage';
import {Row} from '../ui/Row';
import type {MenuEntry} from './feature';
import {useGo} from './useGo';

interface Props {
  entry: MenuEntry;
  params?: Record<string, string>;
}

const useNoCount = () => 0;

export function MenuRow({entry, params}: Props) {
  const {screen, icon, label, queue, useCount = useNoCount} = entry;
  const go = useGo();
  const language = useLanguage();
  const queues = useQueues({skip: !queue});
  const count = useCount();

  return (
    <Row
      icon={icon}
      title={label[language]}
      badge={(queue && queues[queue]) || count}
      onPress={() => go.push(screen, {...entry.params, ...params})}
    />
  );
}
