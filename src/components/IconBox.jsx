import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones} from '../theme';
import Icon from './Icon';

const IconBox = ({name, tone = 'neutral', size = 40}) => {
  const {color, backgroundColor} = tones[tone];
  return (
    <View
      style={[styles.box, {backgroundColor, borderRadius: size * 0.3, height: size, width: size}]}>
      <Icon name={name} color={color} size={Math.max(size * 0.55, 18)} />
    </View>
  );
};

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center'},
});

export default memo(IconBox);
