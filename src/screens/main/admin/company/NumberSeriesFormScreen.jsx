import Card from '../../../../components/Card';
import Text from '../../../../components/Text';
import ChosenValueFrame from '../../../../components/forms/ChosenValueFrame';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {updateNumberSeries} from '../../../../redux/operations/company';
import {toRequestDecimal} from '../../../../utils/decimal';
import {MAX_NUMBER_LENGTH, formatSeriesNumber} from '../../../../utils/numberSeries';
import {joinDetails} from '../../../../utils/text';
import {createPatternValidator} from '../../../../utils/validation';

const validatePrefixPattern = createPatternValidator(
  /^[A-Z][A-Z\d-]{0,5}$/i,
  'Use up to 6 letters or digits, with a letter first.',
);

const toBody = values => ({
  prefix: values.prefix.trim().toUpperCase(),
  starting_number: Number(toRequestDecimal(values.starting_number)),
});

const NumberSeriesFormScreen = ({route}) => {
  const {series} = route.params;
  const isUsed = series.next_number > series.starting_number;
  const editor = useOperationForm({
    getDefaultValues: () => ({
      prefix: series.prefix,
      starting_number: String(series.starting_number),
    }),
    buildOperation: values => updateNumberSeries(series, toBody(values)),
    successMessage: 'Number series saved',
  });

  const formatNextNumber = values => {
    const {prefix, starting_number} = toBody(values);
    return formatSeriesNumber(
      prefix,
      series.start_year,
      isUsed ? series.next_number : starting_number,
    );
  };

  const validateLength = values =>
    formatNextNumber(values).length > MAX_NUMBER_LENGTH
      ? `A number has at most ${MAX_NUMBER_LENGTH} characters. Shorten the prefix.`
      : undefined;

  return (
    <FormScreen
      title={series.label}
      subtitle={joinDetails('Number series', series.gstin)}
      editor={editor}>
      <Card>
        <Text variant="caption" align="center">
          The next number
        </Text>
        <Text variant="title" align="center">
          {formatNextNumber(editor.form.watch())}
        </Text>
      </Card>
      <TextField
        name="prefix"
        label="Prefix"
        hint="Later years keep this prefix, and start at 1."
        autoCapitalize="characters"
        autoCorrect={false}
        isRequired
        validate={(text, values) => validatePrefixPattern(text) ?? validateLength(values)}
      />
      {isUsed ? (
        <ChosenValueFrame
          label="Starting number"
          text={String(series.starting_number)}
          icon="lock-outline"
          hint="Fixed, because a number has been issued."
        />
      ) : (
        <DecimalField
          name="starting_number"
          label="Starting number"
          format="integer"
          hint="To continue from your old books, enter the next unused number."
          isPositive
          isRequired
        />
      )}
    </FormScreen>
  );
};

export default NumberSeriesFormScreen;
