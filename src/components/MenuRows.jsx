import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import StatusBadge from './StatusBadge';

const MenuRow = memo(({entry: {label, description, icon, screen, params, selectCount}}) => {
  const navigation = useNavigation();
  const count = useSelector(state => selectCount?.(state));
  return (
    <ListRow
      title={label}
      subtitle={description}
      icon={icon}
      accessory={count ? <StatusBadge label={String(count)} tone="warning" /> : undefined}
      onPress={() => navigation.navigate(screen, params)}
    />
  );
});

/** Rows for menu `entries` of `{label, description, icon, screen, params, selectCount}`. */
const MenuRows = ({entries}) => (
  <RowGroup>
    {entries.map(entry => (
      <MenuRow key={entry.label} entry={entry} />
    ))}
  </RowGroup>
);

export default MenuRows;
