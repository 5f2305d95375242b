import {createContext, memo, useContext} from 'react';

/**
 * Like `memo`, but new elements in the props `slotNames` render without `Frame` and its views.
 * `Frame` receives a placeholder for each truthy one, so it must not inspect or clone them.
 */
export const memoizeFrame = (Frame, slotNames = ['children']) => {
  const MemoizedFrame = memo(Frame);
  const PropsContext = createContext(null);
  const Slot = ({name}) => useContext(PropsContext)[name];
  const placeholders = Object.fromEntries(slotNames.map(name => [name, <Slot name={name} />]));

  return props => {
    const frameProps = {...props};
    for (const name of slotNames) {
      frameProps[name] &&= placeholders[name];
    }
    return (
      <PropsContext value={props}>
        <MemoizedFrame {...frameProps} />
      </PropsContext>
    );
  };
};
