import { useEffect, useState } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { getDraftKey, type Evaluation } from '@/utils/evaluationSteps';
import { countScored, type Scores } from '@/utils/scores';

/** A number is the index of a criterion. */
export type SelfPage = 'intro' | number | 'review';

function getInitialPage({ criteria }: Evaluation, scores: Scores): SelfPage {
  const scoredCount = countScored(criteria, scores);
  if (scoredCount === 0) return 'intro';
  if (scoredCount === criteria.length) return 'review';
  return criteria.findIndex(({ id }) => scores[id] === undefined);
}

/** The page of the self-evaluation. It is stored apart from the draft, so that paging is no edit to sync. */
export function useSelfPage(evaluation: Evaluation, scores: Scores) {
  const { drafts } = useSession();
  const pageKey = getDraftKey(evaluation.id, 'page');
  const [page, setPage] = useState(
    () => drafts.get<SelfPage>(pageKey) ?? getInitialPage(evaluation, scores),
  );

  useEffect(() => {
    // The introduction is not stored, so that progress from another device can still skip it.
    void (page === 'intro' ? drafts.remove(pageKey) : drafts.save(pageKey, page));
  }, [drafts, page, pageKey]);

  return { page, openPage: setPage };
}
