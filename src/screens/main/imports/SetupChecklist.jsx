import {useNavigation} from '@react-navigation/native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import ProgressLine from '../../../components/ProgressLine';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {checklistDismissed} from '../../../redux/checklistSlice';
import {selectPermissionCheck, selectSession} from '../../../redux/selectors/session';
import {showSuccessToast} from '../../../services/toasts';
import {SETUP_STEPS, selectIsChecklistVisible} from './setupSteps';

const DONE_ROW_PROPS = {
  icon: 'check',
  iconTone: 'success',
  badge: {label: 'Done', tone: 'success'},
};

const StepList = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {companyId} = useSelector(selectSession);
  const hasPermission = useSelector(selectPermissionCheck);
  const steps = SETUP_STEPS.filter(step => step.permissions.every(key => hasPermission(key)));
  const doneSteps = useSelector(
    state => steps.filter(step => step.selectIsDone(state)),
    shallowEqual,
  );

  const handleDismiss = () => {
    dispatch(checklistDismissed(companyId));
    showSuccessToast('Imports stay under More, Admin, Moving in');
  };

  return (
    <Section title="Get started" actionLabel="Hide" onAction={handleDismiss}>
      <Card>
        <ProgressLine
          label={`${doneSteps.length} of ${steps.length} done`}
          fraction={doneSteps.length / steps.length}
        />
      </Card>
      <RowGroup>
        {steps.map(step => (
          <ListRow
            key={step.label}
            title={step.label}
            icon={step.icon}
            {...(doneSteps.includes(step) && DONE_ROW_PROPS)}
            onPress={() => navigation.navigate(step.screen, step.params)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

const SetupChecklist = () => (useSelector(selectIsChecklistVisible) ? <StepList /> : null);

export default SetupChecklist;
