import {weakMapMemoize} from '@reduxjs/toolkit';
import {useState} from 'react';
import EmptyState from '../../../components/EmptyState';
import MenuRows from '../../../components/MenuRows';
import MenuSections from '../../../components/MenuSections';
import QueryResult from '../../../components/QueryResult';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SearchBar from '../../../components/SearchBar';
import Section from '../../../components/Section';
import {useMenu} from '../../../hooks/useMenu';
import {groupRecords} from '../../../utils/collections';
import {createSearch} from '../../../utils/search';
import {useReportCatalogue} from './useReportCatalogue';

const LEADING_SECTIONS = [
  'Accounts',
  'Sales',
  'Purchases',
  'Stock',
  'Production',
  'Job work',
  'GST',
  'TDS',
  'HR',
  'CRM',
];

const searchEntries = createSearch(entry => [entry.label, entry.description, entry.section]);

const toMenuEntry = weakMapMemoize(report => ({
  ...report,
  label: report.title,
  screen: 'Report',
  params: {name: report.name},
}));

const ReportMenuScreen = () => {
  const catalogue = useReportCatalogue();
  const screenEntries = useMenu('reportRows');
  const [query, setQuery] = useState('');

  const renderMenu = ({items}) => {
    const entries = searchEntries([...items.map(toMenuEntry), ...screenEntries], query);
    const entriesBySection = groupRecords(entries, entry => entry.section);
    const sections = [...new Set([...LEADING_SECTIONS, ...entriesBySection.keys()])];
    return (
      <ScrollBody>
        <MenuSections menu="reportSections" query={query} />
        {sections
          .filter(section => entriesBySection.has(section))
          .map(section => (
            <Section key={section} title={section}>
              <MenuRows entries={entriesBySection.get(section)} />
            </Section>
          ))}
        {entries.length === 0 && (
          <EmptyState
            icon="magnify"
            title={query ? 'Nothing matches' : 'No reports for your role'}
            message={
              query
                ? 'No standard report has this name. Try another word, such as stock.'
                : 'Ask the owner for access.'
            }
          />
        )}
      </ScrollBody>
    );
  };

  return (
    <Screen
      title="Reports"
      header={<SearchBar value={query} onChangeText={setQuery} placeholder="Report name" />}>
      <QueryResult query={catalogue}>{renderMenu}</QueryResult>
    </Screen>
  );
};

export default ReportMenuScreen;
