import { clampZoom } from '@pinfolk/app/components/map/camera';
import { useRef, useState } from 'react';
import { unprojectOffset } from './projection';

const DRAG_THRESHOLD_POINTS = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

/**
 * Pans on drag, and zooms on wheel and double click.
 * @returns The `handlers` for the map element, and `visibleCamera`, which differs from `camera` during a drag.
 */
export function useMapGestures(camera, onMove) {
  const dragOrigin = useRef(null);
  const [dragCamera, setDragCamera] = useState(null);

  const getDragOffset = (event) => ({
    x: dragOrigin.current.x - event.clientX,
    y: dragOrigin.current.y - event.clientY,
  });
  const panCamera = (offset) => ({ ...unprojectOffset(camera, offset), zoom: camera.zoom });
  const zoomBy = (levels) => onMove({ ...camera, zoom: clampZoom(camera.zoom + levels) });

  function endDrag() {
    dragOrigin.current = null;
    setDragCamera(null);
  }

  const handlers = {
    onPointerDown(event) {
      dragOrigin.current = { x: event.clientX, y: event.clientY };
    },
    onPointerMove(event) {
      if (!dragOrigin.current) return;
      const offset = getDragOffset(event);
      if (!dragCamera && Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD_POINTS) return;
      // Capturing also prevents a click on the marker where the drag began.
      event.currentTarget.setPointerCapture(event.pointerId);
      setDragCamera(panCamera(offset));
    },
    onPointerUp(event) {
      if (event.currentTarget.hasPointerCapture(event.pointerId)) onMove(panCamera(getDragOffset(event)));
      endDrag();
    },
    onPointerCancel: endDrag,
    onWheel: (event) => zoomBy(-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
    onDoubleClick: () => zoomBy(1),
  };

  return { visibleCamera: dragCamera ?? camera, handlers };
}
