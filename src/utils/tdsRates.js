import {sortDescending} from './collections';
import {formatRupees} from './numberFormat';
import {joinDetails} from './text';

export const isSameRateSeries = (rate, otherRate) =>
  rate.section.toUpperCase() === otherRate.section.trim().toUpperCase() &&
  rate.is_for_individuals === otherRate.is_for_individuals;

/** `series` is `{section, is_for_individuals}`. */
export const findTdsRateInForce = (rates, series, date) =>
  sortDescending(
    rates.filter(rate => isSameRateSeries(rate, series) && rate.effective_from <= date),
    rate => rate.effective_from,
  )[0];

/** Returns "Above ₹30,000 a bill or ₹1,00,000 a year". */
export const describeTdsLimits = ({bill_threshold, period_threshold, threshold_period}) => {
  const limits = [
    bill_threshold && `${formatRupees(bill_threshold)} a bill`,
    period_threshold && `${formatRupees(period_threshold)} a ${threshold_period}`,
  ].filter(Boolean);
  return limits.length > 0 ? `Above ${limits.join(' or ')}` : 'No lower limit';
};

export const describeTdsReference = ({current_section, payment_code}) =>
  joinDetails(current_section && `Now ${current_section}`, payment_code && `code ${payment_code}`);
