import {formatNumber, formatRupees} from '../../../../utils/numberFormat';

const formatPercent = value => `${formatNumber(value)}%`;

const describeSlab = ({above}, value) => [`Above ${formatRupees(above)}`, value];

/** `blankTerms` holds a new rate's form values. `listLines(terms)` returns [label, value] pairs. */
export const RATE_KINDS = {
  pf: {
    label: 'PF',
    title: 'Provident fund',
    blankTerms: {
      wage_ceiling: '',
      employee_rate: '',
      employer_rate: '',
      pension_rate: '',
      pension_end_age: '',
      edli_rate: '',
      administration_rate: '',
    },
    listLines: terms => [
      ['Wage ceiling', formatRupees(terms.wage_ceiling)],
      ['Employee share', formatPercent(terms.employee_rate)],
      ['Employer share', formatPercent(terms.employer_rate)],
      ['Of which pension', formatPercent(terms.pension_rate)],
    ],
  },
  esi: {
    label: 'ESI',
    title: 'ESI',
    blankTerms: {wage_limit: '', employee_rate: '', employer_rate: ''},
    listLines: terms => [
      ['Wage limit', formatRupees(terms.wage_limit)],
      ['Employee share', formatPercent(terms.employee_rate)],
      ['Employer share', formatPercent(terms.employer_rate)],
    ],
  },
  pt: {
    label: 'PT',
    title: 'Professional tax',
    blankTerms: {
      slabs: [],
      is_half_yearly: false,
      special_month: '',
      women_exempt_up_to: '',
      exempt_age: '',
    },
    listLines: ({slabs, is_half_yearly}) =>
      slabs.map(slab =>
        describeSlab(
          slab,
          `${formatRupees(slab.amount)} a ${is_half_yearly ? 'half-year' : 'month'}`,
        ),
      ),
  },
  income_tax: {
    label: 'Income tax',
    title: 'Income tax, new regime',
    blankTerms: {
      slabs: [],
      standard_deduction: '',
      rebate_income_limit: '',
      max_rebate: '',
      surcharge_slabs: [],
      cess_rate: '',
    },
    listLines: terms => [
      ['Standard deduction', formatRupees(terms.standard_deduction)],
      ['Rebate on income up to', formatRupees(terms.rebate_income_limit)],
      ...terms.slabs.map(slab => describeSlab(slab, formatPercent(slab.rate))),
      ['Cess', formatPercent(terms.cess_rate)],
    ],
  },
  working_time: {
    label: 'Overtime',
    title: 'Hourly rate for overtime',
    blankTerms: {days_per_month: '', hours_per_day: ''},
    listLines: terms => [
      ['Working days a month', formatNumber(terms.days_per_month)],
      ['Hours a day', formatNumber(terms.hours_per_day)],
    ],
  },
};

/** Applies `convert` to each number of `terms`, including those in its slabs. */
export const convertNumbers = (terms, convert) =>
  Object.fromEntries(
    Object.entries(terms).map(([name, value]) => {
      if (Array.isArray(value)) {
        return [name, value.map(slab => convertNumbers(slab, convert))];
      }
      return [name, name === 'kind' || typeof value === 'boolean' ? value : convert(value)];
    }),
  );
