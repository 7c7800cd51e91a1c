import { useSizeClass } from '../../hooks/common';

export function useThumbnailSize() {
  const { isCompact } = useSizeClass();
  return { width: isCompact ? 60 : 84, height: 90 };
}
