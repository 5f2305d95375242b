import {memo} from 'react';
import Card from '../../../../components/Card';
import FigureRow from '../../../../components/FigureRow';
import {getBusinessDate} from '../../../../utils/dates';
import {SETTLED_KINDS} from '../../../../utils/documentKinds';
import {hasAmounts, isOpen, isOverdue, sumOutstandingAmounts} from '../../../../utils/documents';
import {formatCompactMoney, formatNumber} from '../../../../utils/numberFormat';

/** Sums only unfinished `documents`, because the cache holds all of those. */
const DocumentListSummary = ({documents, kind}) => {
  const today = getBusinessDate();
  const openDocuments = documents.filter(isOpen);
  const showsMoney = SETTLED_KINDS.has(kind) && openDocuments.every(hasAmounts);

  const formatFigure = group =>
    showsMoney ? formatCompactMoney(sumOutstandingAmounts(group)) : formatNumber(group.length);

  const formatStatusCount = status =>
    formatNumber(documents.filter(document => document.status === status).length);

  const figures = [
    {label: showsMoney ? 'Outstanding' : 'Open', value: formatFigure(openDocuments)},
    {
      label: 'Overdue',
      value: formatFigure(openDocuments.filter(document => isOverdue(document, today))),
    },
    {label: 'In approval', value: formatStatusCount('submitted')},
    {label: 'Drafts', value: formatStatusCount('draft')},
  ];

  return (
    <Card>
      <FigureRow figures={figures} />
    </Card>
  );
};

export default memo(DocumentListSummary);
