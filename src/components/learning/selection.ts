import type { Selection } from '@/navigation/ListDetail';

/** Videos and posts share one `selectedId`, which starts with one of these. */
export const VIDEO_PREFIX = 'video_';
export const POST_PREFIX = 'post_';

/** Lets one kind's list or detail work with plain record ids. */
export function scopeSelection({ selectedId, onSelect }: Selection, prefix: string): Selection {
  return {
    selectedId: selectedId?.startsWith(prefix) ? selectedId.slice(prefix.length) : undefined,
    onSelect: (id) => onSelect(prefix + id),
  };
}
