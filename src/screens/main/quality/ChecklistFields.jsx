import {useEffect, useRef} from 'react';
import {useFieldArray, useFormContext, useWatch} from 'react-hook-form';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';
import StatusBadge from '../../../components/StatusBadge';
import ChoiceField from '../../../components/forms/ChoiceField';
import DecimalField from '../../../components/forms/DecimalField';
import FieldButton from '../../../components/forms/FieldButton';
import TextField from '../../../components/forms/TextField';
import {toOptions} from '../../../utils/collections';
import {toDecimal} from '../../../utils/decimal';
import {MAX_PARAMETER_COUNT, evaluateMeasurement, formatLimits} from '../../../utils/quality';
import {toCheckValues} from './inspectionFormValues';

const RESULT_OPTIONS = toOptions({pass: 'Pass', fail: 'Fail'});

const RESULT_TONES = {pass: 'success', fail: 'danger'};

const CheckFields = ({check, prefix, onRemove}) => {
  const {setValue} = useFormContext();
  const measuredValue = useWatch({name: `${prefix}measured_value`});
  const measuredResult = evaluateMeasurement({...check, measured_value: measuredValue});
  const lastResultRef = useRef(measuredResult);
  const limits = formatLimits(check);

  useEffect(() => {
    if (measuredResult !== lastResultRef.current) {
      lastResultRef.current = measuredResult;
      setValue(`${prefix}result`, measuredResult ?? '', {shouldValidate: Boolean(measuredResult)});
    }
  }, [measuredResult, prefix, setValue]);

  const validateResult = result =>
    result === 'pass' && measuredResult === 'fail' ? 'The value is outside the limits.' : undefined;

  return (
    <Card
      title={check.isFromTemplate && check.name}
      accessory={
        limits ? <StatusBadge label={limits} tone={RESULT_TONES[measuredResult]} /> : null
      }>
      {!check.isFromTemplate && (
        <TextField
          name={`${prefix}name`}
          label="What was checked"
          accessory={<FieldButton icon="close" label="Remove this check" onPress={onRemove} />}
          isRequired
        />
      )}
      <Stack isRow>
        {Boolean(limits || check.unit || !check.isFromTemplate) && (
          <Stack isFlexible>
            <DecimalField
              name={`${prefix}measured_value`}
              label="Measured"
              aria-label={`Measured ${check.name}`.trim()}
              format="measurement"
              suffix={check.unit}
              isSigned={!toDecimal(check.min_value).gt(0)}
            />
          </Stack>
        )}
        <Stack isFlexible>
          <ChoiceField
            name={`${prefix}result`}
            label={check.name || 'Result'}
            options={RESULT_OPTIONS}
            validate={validateResult}
            isLabelHidden
            isRequired
          />
        </Stack>
      </Stack>
    </Card>
  );
};

const ChecklistFields = () => {
  const {fields, append, remove} = useFieldArray({name: 'params'});
  return (
    <Section
      title="Checklist"
      actionLabel="Add a check"
      onAction={fields.length < MAX_PARAMETER_COUNT ? () => append(toCheckValues()) : undefined}>
      {fields.length === 0 && (
        <Notice icon="format-list-checks" message="This item has no saved checklist." />
      )}
      {fields.map((check, index) => (
        <CheckFields
          key={check.id}
          check={check}
          prefix={`params.${index}.`}
          onRemove={() => remove(index)}
        />
      ))}
    </Section>
  );
};

export default ChecklistFields;
