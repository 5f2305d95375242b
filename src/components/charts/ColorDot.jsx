import {StyleSheet, View} from 'react-native';
import {radii} from '../../theme';

const ColorDot = ({color}) => <View style={[styles.dot, {backgroundColor: color}]} />;

const styles = StyleSheet.create({
  dot: {borderRadius: radii.pill, height: 10, width: 10},
});

export default ColorDot;
