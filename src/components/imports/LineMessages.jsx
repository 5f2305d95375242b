import {useState} from 'react';
import {formatCount} from '../../utils/numberFormat';
import Button from '../Button';
import Card from '../Card';
import StatusBadge from '../StatusBadge';
import Text from '../Text';

const PAGE_SIZE = 50;

/** A card of `{line, message}` entries about an imported file. It renders nothing without any. */
const LineMessages = ({title, tone, messages, initialCount = 5}) => {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return messages.length > 0 ? (
    <Card
      title={title}
      accessory={<StatusBadge label={formatCount(messages.length, 'line')} tone={tone} />}>
      {messages.slice(0, visibleCount).map(({line, message}, index) => (
        <Text key={index} variant="caption" numberOfLines={4}>
          <Text variant="label">Line {line}:</Text> {message}
        </Text>
      ))}
      {visibleCount < messages.length && (
        <Button
          variant="secondary"
          label={visibleCount > 0 ? 'Show more' : 'Show the lines'}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  ) : null;
};

export default LineMessages;
