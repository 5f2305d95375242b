import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {colors} from '../theme';
import {encodeQrSymbol} from '../utils/codeSymbols';

const QrCode = ({text, label, size = 220}) => {
  const {path, width, height} = useMemo(() => encodeQrSymbol(text), [text]);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${width} ${height}`}>
        <Rect width={width} height={height} fill={colors.card} />
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  );
};

export default QrCode;
