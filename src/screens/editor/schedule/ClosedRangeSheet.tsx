import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { DATE_PAIR_STYLES, DateInput } from './DateInput';
import { type DateRange, validateClosedRange } from './dateRanges';

interface ClosedRangeSheetProps {
  isVisible: boolean;
  closedDates: string[];
  onAdd: (range: DateRange) => void;
  onClose: () => void;
}

const EMPTY_RANGE: DateRange = { startDate: '', endDate: '' };

export function ClosedRangeSheet({ closedDates, onAdd, ...sheetProps }: ClosedRangeSheetProps) {
  const [range, setRange] = useState(EMPTY_RANGE);
  const isComplete = range.startDate !== '' && range.endDate !== '';
  const error = isComplete ? validateClosedRange(closedDates, range) : null;
  return (
    <Sheet
      {...sheetProps}
      title="Close for several days"
      onHidden={() => setRange(EMPTY_RANGE)}
      actions={
        <Button
          label="Add closed dates"
          isDisabled={!isComplete || error !== null}
          onPress={() => {
            onAdd(range);
            sheetProps.onClose();
          }}
        />
      }
    >
      <View style={DATE_PAIR_STYLES.row}>
        <View style={DATE_PAIR_STYLES.column}>
          <DateInput
            label="First closed day"
            value={range.startDate}
            onChange={(startDate) => setRange({ ...range, startDate })}
          />
        </View>
        <View style={DATE_PAIR_STYLES.column}>
          <DateInput
            label="Last closed day"
            value={range.endDate}
            initialDate={range.startDate}
            error={error ?? undefined}
            onChange={(endDate) => setRange({ ...range, endDate })}
          />
        </View>
      </View>
    </Sheet>
  );
}
