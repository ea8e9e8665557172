import type { TemplateCriterion } from './template-criterion.js';

export const sharedCriteria = {
  reliability: {
    title: 'Reliability',
    description: 'Arrives ready to work and does what was agreed.',
    levelDescriptions: [
      'Is often late, or misses shifts without telling anyone.',
      'Is sometimes late, or needs chasing to finish tasks.',
      'Starts on time, in uniform, and gives notice when plans change.',
      'Finishes every task unprompted and hands over clearly.',
      'Is trusted to open or close alone, and follows up loose ends.',
    ],
  },
  teamwork: {
    title: 'Teamwork',
    description: 'Shares information and helps the shift succeed.',
    levelDescriptions: [
      'Ignores calls for help, or speaks to colleagues rudely.',
      'Helps when told to, but rarely passes information on.',
      'Answers calls, speaks with respect and helps when free.',
      'Sees who is behind and steps in without being asked.',
      'Calms tense moments and brings kitchen and floor together.',
    ],
  },
  learning: {
    title: 'Learning the job',
    description: 'Asks, practises and acts on feedback.',
    levelDescriptions: [
      'Repeats the same mistakes and dismisses feedback.',
      'Accepts feedback but needs the same steps shown again.',
      'Asks when unsure and applies feedback by the next shift.',
      'Finishes training early and asks to learn new tasks.',
      'Works unsupervised ahead of plan and helps newer starters.',
    ],
  },
  coaching: {
    title: 'Coaching others',
    description: 'Teaches the job and gives feedback that people can use.',
    levelDescriptions: [
      'Leaves new people to work things out alone.',
      'Takes the task over instead of teaching it.',
      'Shows the task, watches a try and gives specific feedback.',
      'Adapts to each learner and follows up on later shifts.',
      'People they trained now work to standard and train others.',
    ],
  },
  peopleDevelopment: {
    title: 'Developing people',
    description: 'Gives everyone clear goals, fair reviews and a next step.',
    levelDescriptions: [
      'Skips reviews and one-to-ones.',
      'Holds reviews late, or scores without giving examples.',
      'Holds reviews on time and backs each score with examples.',
      'Keeps a growth plan for each person and checks it monthly.',
      'Has people ready for promotion, and a successor in training.',
    ],
  },
  staffing: {
    title: 'Staffing and schedules',
    description: 'Puts the right people on each shift, fairly and on budget.',
    levelDescriptions: [
      'Publishes shifts late, with gaps that nobody covers.',
      'Fills shifts, but often overspends or changes them at short notice.',
      'Publishes on time, covers the peaks and stays within budget.',
      'Shares unpopular shifts fairly and plans for holidays early.',
      'Cross-trains the team so that an absence rarely affects service.',
    ],
  },
  leadership: {
    title: 'Leading the team',
    description: 'Sets the example and makes it safe to speak up.',
    levelDescriptions: [
      'Breaks the rules that they set, or blames people in public.',
      'Avoids hard conversations, or treats people unevenly.',
      'Explains priorities, listens and applies the rules equally.',
      'Settles conflicts early and acts on the team’s ideas.',
      'The team raises and solves problems without waiting for them.',
    ],
  },
} satisfies Record<string, TemplateCriterion>;
