import {useState} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector, useStore} from 'react-redux';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ScrollBody from '../../../components/ScrollBody';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import {useItemPicker} from '../../../components/pickers/useItemPicker';
import BarcodeScanner from '../../../components/scanner/BarcodeScanner';
import {useCreateInPlace} from '../../../hooks/useCreateInPlace';
import {useMenu} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {selectItem, selectItemByScannedCode} from '../../../redux/selectors/items';
import {colors, radii} from '../../../theme';
import ScannedItemPanel from './ScannedItemPanel';

const NO_SCAN = {code: '', itemId: null};

const PanelMessage = ({title, message}) => (
  <Stack gap="xs">
    <Text variant="title" role="heading">
      {title}
    </Text>
    <Text color="secondaryText">{message}</Text>
  </Stack>
);

const ScanScreen = ({navigation, route}) => {
  const store = useStore();
  const insets = useSafeAreaInsets();
  const canCreateItem = usePermission('item.create');
  const recordLinks = useMenu('recordLinks');
  const [scan, setScan] = useState(NO_SCAN);
  // The action and the locations carry over to the next item.
  const [carriedValues, setCarriedValues] = useState(route.params?.initialValues);
  const item = useSelector(state => selectItem(state, scan.itemId));

  const handleItem = selectedItem =>
    setScan({code: selectedItem.barcode ?? selectedItem.sku, itemId: selectedItem.id});
  const handleCode = code => {
    const state = store.getState();
    const itemId = selectItemByScannedCode(state, code)?.id;
    const link = !itemId && recordLinks.find(entry => entry.selectByScannedCode?.(state, code));
    if (link) {
      navigation.replace(link.screen, {[link.idParam]: link.selectByScannedCode(state, code).id});
    } else {
      setScan({code, itemId});
    }
  };
  const handleSaved = ({action, location_id, to_location_id}) => {
    setCarriedValues({action, location_id, to_location_id});
    setScan(NO_SCAN);
  };
  const openItemForm = useCreateInPlace('ItemForm', selectItem, handleItem);
  const {openPicker, pickerElement} = useItemPicker({onSelect: handleItem});

  const toolbar = (
    <>
      <IconButton icon="close" label="Close" color="onDark" onPress={navigation.goBack} />
      <Text variant="title" color="onDark" role="heading">
        Scan
      </Text>
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.scanner, {minHeight: insets.top + 64}]}>
        {!pickerElement && (
          <BarcodeScanner
            onCode={handleCode}
            isPaused={Boolean(item)}
            caption={scan.code}
            toolbar={toolbar}
            topInset={insets.top}
          />
        )}
      </View>
      <View style={[styles.panel, {paddingBottom: insets.bottom}]}>
        <ScrollBody>
          {item && (
            <ScannedItemPanel
              key={item.id}
              item={item}
              initialValues={carriedValues}
              onSaved={handleSaved}
              onDismiss={() => setScan(NO_SCAN)}
            />
          )}
          {!item && !scan.code && (
            <PanelMessage
              title="Scan an item"
              message="Then record stock in, stock out, a transfer or a count."
            />
          )}
          {!item && scan.code ? (
            <>
              <PanelMessage title="Unknown code" message={`No item has the code ${scan.code}.`} />
              {canCreateItem && (
                <Button
                  icon="plus"
                  label="Create an item with this code"
                  onPress={() => openItemForm({initialValues: {barcode: scan.code}})}
                />
              )}
            </>
          ) : null}
          {!item && (
            <Button
              variant="secondary"
              icon="magnify"
              label="Choose from the list"
              onPress={openPicker}
            />
          )}
        </ScrollBody>
      </View>
      {pickerElement}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.viewfinder, flex: 1},
  scanner: {flex: 1},
  panel: {
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    maxWidth: 600,
    width: '100%',
  },
});

export default ScanScreen;
