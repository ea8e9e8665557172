import { Badge } from '@/components/ui/Badge';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';
import { formatScore, joinDetails } from '@/utils/format';

type Rating = Schemas['Rating'];

export const ratingTones: Record<Rating, Tone> = {
  S: 'violet',
  A: 'success',
  B: 'info',
  C: 'warning',
  D: 'danger',
};

/** A rating, with its weighted score if one is given: "A · 4.20". */
export function RatingBadge({ rating, score }: { rating: Rating; score?: number | null }) {
  const label = joinDetails(rating, typeof score === 'number' && formatScore(score));
  return <Badge label={label} tone={ratingTones[rating]} />;
}
