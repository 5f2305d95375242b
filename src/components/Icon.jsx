import {memo} from 'react';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from '../theme';

const Icon = ({name, size = 22, color = colors.text}) => (
  <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

export default memo(Icon);
