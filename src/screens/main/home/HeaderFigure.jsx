import FittedText from '../../../components/FittedText';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';

/** The large figure in Home's header. `children` stand at its right. */
const HeaderFigure = ({label, value, detail, onPress, children}) => (
  <Touchable onPress={onPress}>
    <Stack isRow>
      <Stack isFlexible gap="none">
        <Text variant="caption" color="onDarkSecondary">
          {label}
        </Text>
        <FittedText variant="display" color="onDark">
          {value}
        </FittedText>
        <Text variant="caption" color="onDarkSecondary">
          {detail}
        </Text>
      </Stack>
      {children}
    </Stack>
  </Touchable>
);

export default HeaderFigure;
