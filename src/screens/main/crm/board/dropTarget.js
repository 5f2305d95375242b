import {ALL_STAGES} from '../../../../utils/leads';

/** Returns the stage under `point`, or null. The stages share the width of `area` equally. */
export const findDropStage = (area, point) => {
  'worklet';
  const index = Math.floor(((point.x - area.x) / area.width) * ALL_STAGES.length);
  const isWithinHeight = point.y >= area.y && point.y <= area.y + area.height;
  return (isWithinHeight && ALL_STAGES[index]) || null;
};
