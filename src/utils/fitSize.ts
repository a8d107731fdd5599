import type { Size } from '../domain/crop';

/** Returns the largest size with the proportions of `content` inside `box`. */
export function fitSize(content: Size, box: Size): Size {
  const scale = Math.max(
    0,
    Math.min(box.width / content.width, box.height / content.height),
  );
  return { width: content.width * scale, height: content.height * scale };
}
