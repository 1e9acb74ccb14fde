import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { AddChip } from '../form/listChips';

interface AddDateChipProps {
  label: string;
  initialDate: string;
  onAdd: (date: string) => void;
}

export function AddDateChip({ label, initialDate, onAdd }: AddDateChipProps) {
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    value: initialDate,
    onConfirm: onAdd,
  });
  return (
    <>
      <AddChip label={label} onPress={openPicker} />
      {picker}
    </>
  );
}
