import {useNavigation} from '@react-navigation/native';
import {shallowEqual, useSelector} from 'react-redux';
import {usePeriodPresets} from '../../../hooks/usePeriodPresets';
import {
  selectBranch,
  selectBranchFilter,
  selectUserBranches,
} from '../../../redux/selectors/company';
import {selectItem} from '../../../redux/selectors/items';
import {selectParty} from '../../../redux/selectors/parties';

const RECORD_SELECTORS = {branch: selectBranch, party: selectParty, item: selectItem};

const isDateFilter = ({type}) => ['period', 'optional_period', 'as_of'].includes(type);

const selectValueLabel = (state, {type, options}, value) => {
  if (type === 'branch' && !value) {
    const branches = selectUserBranches(state);
    return branches.length === 1 ? branches[0].name : 'All branches';
  }
  return type === 'choice'
    ? options.find(option => option.value === value)?.label
    : RECORD_SELECTORS[type](state, value)?.name;
};

const resolvePeriod = (dateFilter, {from, to}, presets) => {
  if (dateFilter?.opens_on_last_month && !from && !to) {
    return {...presets.find(preset => preset.isLastMonth).period};
  }
  const startDatesByType = {period: from ?? presets[0].period.from, optional_period: from};
  return {from: startDatesByType[dateFilter?.type], to: dateFilter && to};
};

/**
 * Completes `routeValues` with defaults, and drops those that `report` has no filter for. A null
 * value means "all". `values` is the report's query.
 */
export const useReportFilters = (report, routeValues = {}) => {
  const navigation = useNavigation();
  const homeBranch = useSelector(selectBranchFilter);
  const presets = usePeriodPresets({today: routeValues.to});
  const dateFilter = report.filters.find(isDateFilter);
  const fieldFilters = report.filters.filter(filter => !isDateFilter(filter));

  const values = resolvePeriod(dateFilter, routeValues, presets);
  const selectedValues = {branch_id: homeBranch?.id, ...routeValues};
  for (const {key, options, is_required} of fieldFilters) {
    values[key] = selectedValues[key] || (is_required && options[0]?.value) || null;
  }
  const valueLabels = useSelector(
    state => fieldFilters.map(filter => selectValueLabel(state, filter, values[filter.key])),
    shallowEqual,
  );

  return {
    dateFilter,
    fieldFilters,
    values,
    valueLabels,
    missingFilter: fieldFilters.find(({key, is_required}) => is_required && !values[key]),
    changeValues: changes => navigation.setParams({filters: {...values, ...changes}}),
  };
};
