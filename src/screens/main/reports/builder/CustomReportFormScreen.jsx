import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import QueryResult from '../../../../components/QueryResult';
import Screen from '../../../../components/Screen';
import Section from '../../../../components/Section';
import Stack from '../../../../components/Stack';
import ChoiceField from '../../../../components/forms/ChoiceField';
import FormScreen from '../../../../components/forms/FormScreen';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import {requireRecord} from '../../../../components/requireRecord';
import {useBreakpoint} from '../../../../hooks/useBreakpoint';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {createReportDef, updateReportDef} from '../../../../redux/operations/reportDefs';
import {selectReportDef} from '../../../../redux/selectors/reportDefs';
import {selectAccess} from '../../../../redux/selectors/session';
import DatasetField from './DatasetField';
import FiltersSection from './FiltersSection';
import LayoutSection from './LayoutSection';
import PreviewSection from './PreviewSection';
import {MAX_COLUMN_COUNT, buildDefaultValues, toDefinition, toFormValues} from './definitions';
import {useDatasets} from './useDatasets';

const validateColumns = keys =>
  keys.length > MAX_COLUMN_COUNT ? `Choose up to ${MAX_COLUMN_COUNT} columns.` : undefined;

const CustomReportForm = ({title, reportDef, datasets}) => {
  const navigation = useNavigation();
  const {user_id: userId} = useSelector(selectAccess);
  const {isTablet} = useBreakpoint();
  const editor = useRecordForm({
    record: reportDef,
    toFormValues,
    toBody: values => ({
      ...toDefinition(values),
      name: values.name.trim(),
      is_shared: values.is_shared,
    }),
    buildCreate: body => createReportDef(body, userId),
    buildUpdate: updateReportDef,
    successMessage: 'Report saved',
    onCreated: reportDefId => navigation.replace('CustomReport', {reportDefId}),
  });
  const entity = useWatch({control: editor.form.control, name: 'entity'});
  const dataset = datasets.find(({name}) => name === entity);

  const handleDatasetChange = nextDataset => {
    const values = buildDefaultValues(nextDataset);
    if (['', dataset?.label].includes(editor.form.getValues('name'))) {
      values.name = nextDataset.label;
    }
    for (const [name, value] of Object.entries(values)) {
      editor.form.setValue(name, value, {shouldDirty: true, shouldValidate: true});
    }
  };

  return (
    <FormScreen isWide title={title} editor={editor} saveLabel="Save report">
      <Stack gap="lg" style={isTablet && styles.panes}>
        <Stack isFlexible={isTablet}>
          <DatasetField datasets={datasets} onChange={handleDatasetChange} />
          <TextField name="name" label="Report name" isRequired />
          {dataset && (
            <>
              <Section title="Columns">
                <ChoiceField
                  name="columns"
                  label="Columns"
                  hint="They appear in the order that you choose them."
                  options={dataset.fields.map(({key, label}) => ({value: key, label}))}
                  validate={validateColumns}
                  isLabelHidden
                  isRequired
                />
              </Section>
              <FiltersSection dataset={dataset} />
              <LayoutSection dataset={dataset} />
              <SwitchField
                name="is_shared"
                label="Share with the team"
                hint="Each person sees only the figures that their role allows."
              />
            </>
          )}
        </Stack>
        <Stack isFlexible={isTablet}>
          <PreviewSection />
        </Stack>
      </Stack>
    </FormScreen>
  );
};

const CustomReportFormScreen = ({route}) => {
  const reportDefId = route.params?.reportDefId;
  const reportDef = useSelector(state => selectReportDef(state, reportDefId));
  const datasets = useDatasets();
  const title = reportDefId ? 'Edit report' : 'New report';

  return datasets.data ? (
    <CustomReportForm title={title} reportDef={reportDef} datasets={datasets.data.items} />
  ) : (
    <Screen title={title}>
      <QueryResult query={datasets} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: {flexDirection: 'row'},
});

export default requireRecord(CustomReportFormScreen, {
  title: 'Edit report',
  idParam: 'reportDefId',
  selectRecord: selectReportDef,
});
