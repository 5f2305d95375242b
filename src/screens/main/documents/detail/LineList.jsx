import {View} from 'react-native';
import RowGroup from '../../../../components/RowGroup';
import {isIssued, isPriced} from '../../../../utils/documents';
import LineRow from '../LineRow';
import {useHiddenLines} from '../useHiddenLines';
import LineProgress from './LineProgress';

const LineList = ({document}) => {
  const {isHidden, showAllRow} = useHiddenLines(document.lines);
  return (
    <RowGroup>
      {document.lines
        .filter(line => !isHidden(line))
        .map(line => (
          <View key={line.id}>
            <LineRow line={line} showsPrice={isPriced(document)} />
            {isIssued(document) && <LineProgress document={document} line={line} />}
          </View>
        ))}
      {showAllRow}
    </RowGroup>
  );
};

export default LineList;
