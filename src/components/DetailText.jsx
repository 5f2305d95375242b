import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {splitDetails} from '../utils/text';
import Text from './Text';

// A line up to this long fits a list row, so it is not worth a view for each part.
const MAX_UNSPLIT_LENGTH = 18;

const renderLine = (line, lineIndex) => {
  const parts = line.length > MAX_UNSPLIT_LENGTH ? splitDetails(line) : [line];
  return parts.length === 1 ? (
    <Text key={lineIndex} variant="caption" numberOfLines={3}>
      {line}
    </Text>
  ) : (
    <View key={lineIndex} style={styles.line}>
      {parts.map((part, index) => (
        <Text key={index} variant="caption" numberOfLines={2} style={styles.part}>
          {part}
        </Text>
      ))}
    </View>
  );
};

/** Lines from `joinDetails`. They wrap between parts, so a number or a date stays whole. */
const DetailText = ({text}) => text.split('\n').map(renderLine);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap'},
  part: {maxWidth: '100%'},
});

export default memo(DetailText);
