import {useNavigation} from '@react-navigation/native';
import ListRow from '../../../../components/ListRow';
import Notice from '../../../../components/Notice';
import QueryResult from '../../../../components/QueryResult';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import {groupRecords} from '../../../../utils/collections';
import {EXCEPTION_KINDS} from './exceptionKinds';

const ReviewSection = ({run, query}) => {
  const navigation = useNavigation();

  const renderGroup = ([kind, exceptions]) => {
    const {title, detail, icon, isUrgent} = EXCEPTION_KINDS[kind];
    const tone = isUrgent ? 'danger' : 'warning';
    return (
      <ListRow
        key={kind}
        title={title}
        subtitle={detail}
        icon={icon}
        iconTone={tone}
        badge={{label: String(exceptions.length), tone}}
        onPress={() => navigation.push('PayrollExceptions', {runId: run.id, kind})}
      />
    );
  };

  return (
    <Section title="Check before finalising">
      <QueryResult isInline query={query}>
        {({exceptions}) =>
          exceptions.length > 0 ? (
            <RowGroup>{[...groupRecords(exceptions, ({kind}) => kind)].map(renderGroup)}</RowGroup>
          ) : (
            <Notice tone="success" icon="check-circle-outline" message="Nothing needs checking." />
          )
        }
      </QueryResult>
    </Section>
  );
};

export default ReviewSection;
