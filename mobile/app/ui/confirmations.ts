import type {Question} from './ConfirmDialog';

export interface Pending extends Question {
  onAnswer: (isConfirmed: boolean) => void;
}

type Host = (pending: Pending | null) => void;

/** iOS shows a dialog only from inside the topmost sheet, so each sheet is a host. */
let hosts: Host[] = [];
let pending: Pending | null = null;

function showInTopHost() {
  hosts.forEach((show, index) =>
    show(index === hosts.length - 1 ? pending : null),
  );
}

export function addConfirmHost(host: Host): () => void {
  hosts = [...hosts, host];
  showInTopHost();
  return () => {
    hosts = hosts.filter(other => other !== host);
    showInTopHost();
  };
}

export function confirm(question: Question): Promise<boolean> {
  pending?.onAnswer(false);
  return new Promise(resolve => {
    pending = {
      ...question,
      onAnswer: isConfirmed => {
        pending = null;
        showInTopHost();
        resolve(isConfirmed);
      },
    };
    showInTopHost();
  });
}
