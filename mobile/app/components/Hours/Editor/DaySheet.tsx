import type {DayHours} from '@village/contract/hours/dayPlan';
import {useState} from 'react';

import {useHoursEditorTexts} from '../../../locales/hoursEditor';
import {Button} from '../../../ui/Button';
import {Notice} from '../../../ui/Notice';
import {Sheet} from '../../../ui/Sheet';
import {SwitchRow} from '../../../ui/SwitchRow';
import {useConfirm} from '../../../ui/useConfirm';
import {CopyToDays} from './CopyToDays';
import {faultOf, toDraft, toHours, withNewSlot, type Slot} from './dayDraft';
import {SlotRow} from './SlotRow';

interface Props {
  title: string;
  /** Given when the hours can be copied to the rest of the week. */
  weekday?: number;
  hours: DayHours;
  /** Offers a first range on a day that has none. */
  startsOpen?: boolean;
  onApply: (hours: DayHours, copies: number[]) => void;
  onClose: () => void;
}

const MOST_SLOTS = 4;

export function DaySheet({
  title,
  weekday,
  hours,
  startsOpen,
  onApply,
  onClose,
}: Props) {
  const t = useHoursEditorTexts();
  const confirm = useConfirm();
  const [initial] = useState(() =>
    startsOpen ? withNewSlot(toDraft(hours)) : toDraft(hours),
  );
  const [draft, setDraft] = useState(initial);
  const [copies, setCopies] = useState<number[]>([]);
  const [wasRefused, setWasRefused] = useState(false);
  const {slots, anyTime} = draft;
  const fault = faultOf(draft);
  const isOpen = slots.length > 0 || anyTime;
  const setSlots = (next: Slot[]) => setDraft({...draft, slots: next});

  const apply = () => {
    if (fault) {
      setWasRefused(true);
    } else {
      onApply(toHours(draft), copies);
      onClose();
    }
  };

  const leave = async () => {
    const isUntouched = draft === initial && copies.length === 0;
    const question = {title: t('dropChanges'), confirmLabel: t('drop')};
    if (isUntouched || (await confirm({...question, destructive: true}))) {
      onClose();
    }
  };

  return (
    <Sheet
      visible
      title={title}
      onClose={leave}
      footer={
        <>
          {wasRefused && fault && <Notice tone="danger" message={t(fault)} />}
          <Button label={t('apply')} onPress={apply} />
        </>
      }>
      <SwitchRow
        title={t('openThatDay')}
        value={isOpen}
        onChange={open =>
          setDraft(open ? withNewSlot(draft) : {slots: [], anyTime: false})
        }
      />
      {slots.map((slot, index) => (
        <SlotRow
          key={index}
          number={index + 1}
          slot={slot}
          onChange={next => setSlots(slots.map(s => (s === slot ? next : s)))}
          onRemove={() => setSlots(slots.filter(s => s !== slot))}
        />
      ))}
      {isOpen && slots.length < MOST_SLOTS && (
        <Button
          compact
          variant="outline"
          icon="plus"
          label={t('addSlot')}
          onPress={() => setDraft(withNewSlot(draft))}
        />
      )}
      <SwitchRow
        title={t('anyTime')}
        value={anyTime}
        onChange={next => setDraft({...draft, anyTime: next})}
      />
      {weekday !== undefined && (
        <CopyToDays from={weekday} days={copies} onChange={setCopies} />
      )}
    </Sheet>
  );
}
