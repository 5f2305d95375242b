import {useMemo, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

/**
 * The state of dragging a lead. `dropArea` and `pointer` are in window coordinates. Attach
 * `dropAreaRef` to the view whose width the stages share.
 */
export const useLeadDrag = onDrop => {
  const dropAreaRef = useRef(null);
  const dropArea = useSharedValue({x: 0, y: 0, width: 0, height: 0});
  const pointer = useSharedValue({x: 0, y: 0});
  const hoveredStage = useSharedValue(null);
  const [draggedLead, setDraggedLead] = useState(null);

  const measureDropArea = useLatestCallback(() =>
    dropAreaRef.current?.measure((_left, _top, width, height, x, y) =>
      dropArea.set({x, y, width, height}),
    ),
  );

  const startDrag = useLatestCallback(lead => {
    measureDropArea();
    setDraggedLead(lead);
  });

  // The card does not pass its lead, because a sync during the drag can recycle it for another.
  const endDrag = useLatestCallback(stage => {
    setDraggedLead(null);
    if (stage && draggedLead && stage !== draggedLead.stage) {
      onDrop(draggedLead, stage);
    }
  });

  return useMemo(
    () => ({
      dropAreaRef,
      dropArea,
      pointer,
      hoveredStage,
      draggedLead,
      measureDropArea,
      startDrag,
      endDrag,
    }),
    [dropArea, pointer, hoveredStage, draggedLead, measureDropArea, startDrag, endDrag],
  );
};
