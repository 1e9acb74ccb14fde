import type { DistrictWithCount } from '../../api/types';
import { DistrictChips } from '../../components/DistrictChips';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useSheetState } from '../../hooks/useSheetState';
import type { CityDistricts } from '../../lib/districts';
import { formatDay } from './panelSummary';

interface DistrictsButtonProps {
  cities: CityDistricts<DistrictWithCount>[];
  date: string | undefined;
  onSelect: (district: DistrictWithCount) => void;
}

export function DistrictsButton({ cities, date, onSelect }: DistrictsButtonProps) {
  const { openSheet, sheetProps } = useSheetState();
  return (
    <>
      <TextButton label="districts" onPress={openSheet} />
      <Sheet {...sheetProps} title="Districts">
        <Text color="textSecondary">With the number of shows open {formatDay(date)}.</Text>
        <DistrictChips
          cities={cities}
          onSelect={(district) => {
            sheetProps.onClose();
            onSelect(district);
          }}
        />
      </Sheet>
    </>
  );
}
