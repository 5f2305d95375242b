import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Notice from '../../../../components/Notice';
import OverflowMenu from '../../../../components/OverflowMenu';
import Screen from '../../../../components/Screen';
import BarcodeScanner from '../../../../components/scanner/BarcodeScanner';
import {useBreakpoint} from '../../../../hooks/useBreakpoint';
import {useConfirm} from '../../../../hooks/useConfirm';
import {selectItemByScannedCode} from '../../../../redux/selectors/items';
import {spacing} from '../../../../theme';

const NOTICE_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/**
 * A screen that keeps the camera open beside its list, and adds each scan to `draft`.
 * `describeScan(item)` returns the `{tone, message}` to show for the last item scanned.
 */
const ScanningScreen = ({
  draft,
  lineEditor,
  describeScan,
  isCameraHidden,
  children,
  ...screenProps
}) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {isTablet} = useBreakpoint();
  const [lastCode, setLastCode] = useState('');

  const handleCode = code => {
    const item = selectItemByScannedCode(draft.state, code);
    setLastCode(code);
    if (item && !item.is_service) {
      lineEditor.addScan(item);
    }
  };

  const handleDiscard = async () => {
    const isConfirmed = await confirm({
      title: 'Discard these scans?',
      message: 'They have not changed the stock, and cannot be brought back.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      draft.clearLines();
      navigation.goBack();
    }
  };

  const getNotice = () => {
    if (!lastCode) {
      const serverError = draft.editedOperation?.error;
      return serverError && {tone: 'danger', message: serverError.message};
    }
    const item = selectItemByScannedCode(draft.state, lastCode);
    if (!item) {
      return {tone: 'danger', message: `No item has the code ${lastCode}.`};
    }
    return item.is_service
      ? {tone: 'danger', message: `${item.name} is a service, so it has no stock.`}
      : describeScan(item);
  };

  const notice = getNotice();
  const discardAction = {
    label: 'Discard scans',
    icon: 'delete-outline',
    isDestructive: true,
    onPress: handleDiscard,
  };

  return (
    <Screen
      isWide
      actions={<OverflowMenu actions={[draft.lines.length > 0 && discardAction]} />}
      {...screenProps}>
      <View style={[styles.pane, isTablet && styles.tabletLayout]}>
        <View style={isTablet ? styles.pane : styles.phoneScanner}>
          {!isCameraHidden && (
            <BarcodeScanner
              isCompact={!isTablet}
              isPaused={Boolean(lineEditor.sheetElement)}
              caption={lastCode}
              onCode={handleCode}
            />
          )}
        </View>
        <View style={styles.pane}>
          {notice && (
            <View role="alert" style={styles.notice}>
              <Notice {...notice} icon={NOTICE_ICONS[notice.tone]} />
            </View>
          )}
          {children}
        </View>
      </View>
      {lineEditor.sheetElement}
    </Screen>
  );
};

const styles = StyleSheet.create({
  pane: {flex: 1},
  tabletLayout: {flexDirection: 'row'},
  phoneScanner: {height: 176},
  notice: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});

export default ScanningScreen;
