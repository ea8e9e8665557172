export const evaluations = {
  cancelled: 'Cancelled',
  weight: 'Weight {{weight}}%',
  scoreOption: '{{title}}: {{score}}',
  stages: { goals: 'Goals', self: 'Self', first: 'First-level', final: 'Finalize', done: 'Done' },
  levels: {
    score1: { name: 'Not yet', description: 'Needs help with this most of the time' },
    score2: { name: 'Getting there', description: 'Manages it, with reminders' },
    score3: { name: 'Meets the standard', description: 'Does it reliably, without help' },
    score4: { name: 'Strong', description: 'Often goes beyond what is asked' },
    score5: { name: 'Role model', description: 'Sets the example and teaches others' },
  },
  self: { question: 'Which is closest to how you worked?' },
};

export const evaluationsErrors = {};
