import Text from './Text';

/** One line of text that shrinks to fit its width. */
const FittedText = props => (
  <Text numberOfLines={1} adjustsFontSizeToFit testID="fitted-text" {...props} />
);

export default FittedText;
