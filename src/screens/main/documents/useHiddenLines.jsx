import {useState} from 'react';
import ListRow from '../../../components/ListRow';
import {formatCount} from '../../../utils/numberFormat';

const MAX_UNCOLLAPSED_LINE_COUNT = 30;
const COLLAPSED_LINE_COUNT = 15;

const isCollapsible = lines => lines.length > MAX_UNCOLLAPSED_LINE_COUNT;

const listHiddenIds = lines =>
  isCollapsible(lines) ? lines.slice(COLLAPSED_LINE_COUNT).map(line => line.id) : [];

/**
 * A long document opens with only its first lines, because each row takes time to mount. Lines
 * that are added later are shown. Render `showAllRow` after the lines.
 */
export const useHiddenLines = lines => {
  const [hiddenIds, setHiddenIds] = useState(() => listHiddenIds(lines));
  if (hiddenIds.length > 0 && !isCollapsible(lines)) {
    setHiddenIds([]);
  }
  const isHidden = line => hiddenIds.includes(line.id);
  return {
    isHidden,
    showLine: line => setHiddenIds(ids => ids.filter(id => id !== line.id)),
    showAllRow: lines.some(isHidden) && (
      <ListRow
        icon="unfold-more-horizontal"
        title={`Show all ${formatCount(lines.length, 'line')}`}
        onPress={() => setHiddenIds([])}
      />
    ),
  };
};
