const dayjs = require('dayjs');

const TODAY = dayjs(new Date().toLocaleDateString('en-CA', {timeZone: 'Asia/Kolkata'}));
const LAST_MONTH_START = TODAY.startOf('month').subtract(1, 'month');

/** Returns "YYYY-MM-DD" for a `day` from 1 to 28. */
const getLastMonthDate = day => LAST_MONTH_START.date(day).format('YYYY-MM-DD');

module.exports = {LAST_MONTH_START, TODAY, getLastMonthDate};
