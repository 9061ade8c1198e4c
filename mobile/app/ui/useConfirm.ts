import {confirm} from './confirmations';

/** Gives the function that asks a yes-or-no question and resolves to the answer. */
export function useConfirm() {
  return confirm;
}
