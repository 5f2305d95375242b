import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../../components/ChipGroup';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import SearchBar from '../../../../components/SearchBar';
import SyncBadge from '../../../../components/SyncBadge';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {useSearch} from '../../../../hooks/useSearch';
import {selectUnsettledItemIds} from '../../../../redux/selectors/openAmounts';
import {selectPermissionCheck} from '../../../../redux/selectors/session';
import {isReversed} from '../../../../utils/accounts';
import {formatCount} from '../../../../utils/numberFormat';
import {createSearch} from '../../../../utils/search';

const ALL_VIEW = {value: 'all', label: 'All', isInView: () => true};
const REVERSED_VIEW = {value: 'reversed', label: 'Reversed', isInView: isReversed};

/**
 * The list screen of one kind of voucher, with its detail beside it on a tablet.
 *
 * - `views` holds chips of `{value, label, isInView(voucher)}`. "All" and "Reversed" are added.
 *   A chip with `isUnsettled` in place of `isInView` keeps the vouchers that have an open amount.
 * - `getSearchFields(voucher)` returns what is searched besides the number, reference and note.
 * - `detail` is `{screen, component, idParam}`.
 * - `form` is the `{screen, label, permission}` of the create button, if there is one.
 * - `header` stands above the rows, except during a search.
 * - `renderRow(voucher, rowProps)` returns a VoucherRow. Other props go to RecordList.
 */
const VoucherListLayout = ({
  title,
  vouchers,
  views = [],
  getSearchFields,
  searchPlaceholder,
  detail,
  form,
  header,
  renderRow,
  ...listProps
}) => {
  const navigation = useNavigation();
  const hasPermission = useSelector(selectPermissionCheck);
  const {paneParams, openDetail} = useDetailPane(detail.screen);
  const [query, setQuery] = useState('');
  const [viewValue, setViewValue] = useState(ALL_VIEW.value);
  const searchVouchers = useMemo(
    () =>
      createSearch(voucher => [
        voucher.number,
        voucher.reference,
        voucher.narration,
        ...getSearchFields(voucher),
      ]),
    [getSearchFields],
  );
  const allViews = [ALL_VIEW, ...views, REVERSED_VIEW];
  const view = allViews.find(({value}) => value === viewValue);
  const unsettledIds = useSelector(state => view.isUnsettled && selectUnsettledItemIds(state));
  const isInView = view.isInView ?? (voucher => unsettledIds.has(voucher.id));
  const records = useSearch(searchVouchers, vouchers, query).filter(isInView);
  const canCreate = form && hasPermission(form.permission);

  const renderVoucher = voucher =>
    renderRow(voucher, {
      isSelected: voucher.id === paneParams?.[detail.idParam],
      onPress: () => openDetail({[detail.idParam]: voucher.id}),
    });

  return (
    <Screen
      title={title}
      subtitle={formatCount(records.length, 'entry', 'entries')}
      actions={<SyncBadge />}
      header={<SearchBar value={query} onChangeText={setQuery} placeholder={searchPlaceholder} />}
      isWide>
      {views.length > 0 && (
        <ChipGroup
          label="Show"
          options={allViews}
          value={viewValue}
          onChange={setViewValue}
          isScrollable
        />
      )}
      <ListDetailLayout
        detailScreen={detail.component}
        paneParams={paneParams}
        isEmpty={vouchers.length === 0}>
        <RecordList
          records={records}
          renderRow={renderVoucher}
          header={!query && header}
          isFiltered={vouchers.length > 0}
          createLabel={form?.label}
          onCreate={canCreate ? () => navigation.navigate(form.screen) : undefined}
          {...listProps}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default VoucherListLayout;
