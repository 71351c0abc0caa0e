export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The size at which `image` is displayed when it is contained in `viewport`. */
export function getFittedSize(image: Size, viewport: Size): Size {
  const ratio = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

/** The largest offset from the center that leaves no gap at an edge that the image can cover. */
export function getMaxOffset(fitted: Size, viewport: Size, scale: number): Point {
  'worklet';
  return {
    x: Math.max(0, (fitted.width * scale - viewport.width) / 2),
    y: Math.max(0, (fitted.height * scale - viewport.height) / 2),
  };
}

/** The offset that keeps `focus`, relative to the center, still while scaling by `scaleChange`. */
export function getZoomedOffset(offset: Point, focus: Point, scaleChange: number): Point {
  'worklet';
  return {
    x: focus.x + (offset.x - focus.x) * scaleChange,
    y: focus.y + (offset.y - focus.y) * scaleChange,
  };
}
