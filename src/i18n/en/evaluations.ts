export const evaluations = {
  cancelled: 'Cancelled',
  weight: 'Weight {{weight}}%',
  scoreOption: '{{title}}: {{score}}',
  stages: { goals: 'Goals', self: 'Self', first: 'First-level', final: 'Finalize', done: 'Done' },
  levels: {
    1: { name: 'Not yet', description: 'Needs help with this most of the time' },
    2: { name: 'Getting there', description: 'Manages it, with reminders' },
    3: { name: 'Meets the standard', description: 'Does it reliably, without help' },
    4: { name: 'Strong', description: 'Often goes beyond what is asked' },
    5: { name: 'Role model', description: 'Sets the example and teaches others' },
  },
  self: { question: 'Which is closest to how you worked?' },
};

export const evaluationsErrors = {};
