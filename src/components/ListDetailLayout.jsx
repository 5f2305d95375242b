import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useBreakpoint} from '../hooks/useBreakpoint';
import {DetailPaneContext} from '../hooks/useDetailPane';
import {spacing, surfaces} from '../theme';
import EmptyState from './EmptyState';

/** On a tablet, shows `detailScreen` beside the list. `paneParams` comes from `useDetailPane`. */
const ListDetailLayout = ({detailScreen: DetailScreen, paneParams, isEmpty, children}) => {
  const navigation = useNavigation();
  const {isTablet} = useBreakpoint();
  return (
    <View style={styles.layout}>
      <View style={styles.list}>{children}</View>
      {isTablet && !isEmpty && (
        <View style={styles.pane}>
          {paneParams ? (
            <DetailPaneContext value={true}>
              <DetailScreen
                key={JSON.stringify(paneParams)}
                navigation={navigation}
                route={{params: paneParams}}
              />
            </DetailPaneContext>
          ) : (
            <EmptyState
              icon="gesture-tap"
              title="Nothing selected"
              message="Tap a row to see its details here."
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layout: {flex: 1, flexDirection: 'row'},
  list: {flex: 1},
  pane: {...surfaces.card, flex: 1, margin: spacing.lg, marginLeft: 0, overflow: 'hidden'},
});

export default ListDetailLayout;
