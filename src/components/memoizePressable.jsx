import {memo} from 'react';
import useLatestCallback from 'use-latest-callback';

/** Like `memo`, but a new `onPress` function alone does not render `Component` again. */
export const memoizePressable = (Component, arePropsEqual) => {
  const MemoizedComponent = memo(Component, arePropsEqual);
  return ({onPress, ...props}) => {
    const handlePress = useLatestCallback(() => onPress());
    return <MemoizedComponent {...props} onPress={onPress && handlePress} />;
  };
};
