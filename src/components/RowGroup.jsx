import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {surfaces} from '../theme';
import Divider from './Divider';

/** A card of a few rows with dividers. A list that can grow uses RecordList. */
const RowGroup = ({children}) => {
  const rows = Children.toArray(children);
  return rows.length > 0 ? (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  group: {...surfaces.card, overflow: 'hidden'},
});

export default RowGroup;
