import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {useHomeFigure} from '../../../hooks/useHomeFigure';
import {useMenu} from '../../../hooks/useMenu';
import {selectBranchFilter} from '../../../redux/selectors/company';

const COLLAPSED_ROW_COUNT = 5;

const selectRows = (state, sources) => {
  const branch = selectBranchFilter(state);
  return sources
    .flatMap(source => source.selectRows(state))
    .filter(({branchId}) => !branch || !branchId || branchId === branch.id);
};

/**
 * Lists the `{id, title, subtitle, icon, tone, screen, params}` rows that modules select. A row with
 * a `branchId` is hidden while Home shows another branch.
 */
const AttentionSection = () => {
  const navigation = useNavigation();
  const sources = useMenu('attentionRows');
  const [isExpanded, setIsExpanded] = useState(false);
  const {leadingRows, hasMore} = useHomeFigure('Needs you', state => {
    const rows = selectRows(state, sources);
    return {
      leadingRows: rows.slice(0, COLLAPSED_ROW_COUNT),
      hasMore: rows.length > COLLAPSED_ROW_COUNT,
    };
  });
  const rows = useSelector(
    state => (isExpanded ? selectRows(state, sources) : leadingRows),
    shallowEqual,
  );
  const handleToggle = hasMore ? () => setIsExpanded(!isExpanded) : undefined;

  return (
    <Section
      title="Needs you"
      actionLabel={isExpanded ? 'See fewer' : 'See all'}
      onAction={handleToggle}>
      <RowGroup>
        {rows.length === 0 && (
          <ListRow
            icon="check"
            iconTone="success"
            title="You are all caught up"
            subtitle="Anything that is due or waiting shows here."
          />
        )}
        {rows.map(row => (
          <ListRow
            key={row.id}
            title={row.title}
            subtitle={row.subtitle}
            icon={row.icon}
            iconTone={row.tone}
            onPress={() => navigation.navigate(row.screen, row.params)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default AttentionSection;
