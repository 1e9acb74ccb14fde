import { createStylesHook } from '../../../src/theme/theme';
import { TEXT_STYLES } from '../../../src/theme/typography';

export const usePickerStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 44 },
  title: { ...TEXT_STYLES.section, flex: 1, paddingLeft: 10, color: colors.text },
  overline: { ...TEXT_STYLES.meta, paddingVertical: 6, color: colors.textMuted },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
}));
