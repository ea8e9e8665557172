export const monthlyEvaluations = {
  title: 'Monthly evaluations',
  select: 'Choose a monthly evaluation',
  selectMessage: 'Pick one from the list to open it here.',
  contextOnly:
    'Monthly scores are context for the period’s evaluation. They don’t count toward it.',
  writeLabel: 'Monthly evaluation of {{name}}, {{month}}',
  roster: {
    search: 'Search people',
    progress: '{{doneCount}} of {{totalCount}} done',
    groups: { toDo: 'Not yet done', done: 'Done', noCriteria: 'Can’t be evaluated yet' },
    draft: 'Draft',
    noCriteria: 'No criteria',
    allDone: 'Everyone is done for {{month}}.',
    emptyTitle: 'Nobody to evaluate',
    emptyMessage: 'People appear here from the month in which they join.',
    team: 'My team',
    mine: 'About me',
  },
  own: {
    trend: 'Your last six months',
    byline: 'By {{name}}',
    emptyTitle: 'No monthly evaluations yet',
    emptyMessage: 'Each one appears here a day after it is written.',
  },
  previousScore: '{{month}}: {{score}}',
  timeLeft: '{{duration}} left to edit',
  form: {
    introduction:
      'You can edit this for 24 hours after saving. It then locks, and {{name}} can read it.',
    editable: 'It then locks, and {{name}} can read it.',
    pending: 'Waiting to be sent. The 24 hours for editing start once it is.',
    previousNote: 'Note from {{month}}',
    note: 'Note',
    notePlaceholder: 'What went well, and what to work on next',
    scoreRequired: 'Choose a score.',
    scoresMissing_one: 'Score {{count}} more criterion to save.',
    scoresMissing_other: 'Score {{count}} more criteria to save.',
    saveAndNext: 'Save and next',
    saved: 'Saved for {{name}}',
  },
  result: {
    criterionScore: '{{title}}: {{score}} out of 5',
    noteBy: 'From {{name}}',
    locked: 'Locked',
    writtenBy: 'Written by {{name}} on {{date}}.',
    discardTitle: 'Discard what you entered?',
    discardMessage: 'The saved evaluation stays as it is.',
    unsavedTitle: 'Your changes weren’t saved',
    unsavedMessage: 'This evaluation can no longer be changed. Here is what you had entered.',
  },
  unavailable: {
    title: 'Nothing to show',
    message: 'There is no monthly evaluation here that you can open or write.',
    noCriteriaTitle: 'No criteria to score',
    noCriteriaMessage:
      '{{name}} needs a grade and course with published criteria. An administrator can set them.',
  },
};

export const monthlyEvaluationsErrors = {
  monthly_duplicate: 'This person already has an evaluation for that month.',
  monthly_future_month: 'That month hasn’t started yet.',
  monthly_locked: 'This evaluation locked 24 hours after it was first saved.',
  monthly_no_criteria: 'This person’s grade and course have no published criteria.',
};
