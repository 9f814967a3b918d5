import type { Size } from '@/shared/types/geometry';

/** Returns the largest size with the aspect ratio of `content` that fits inside `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
