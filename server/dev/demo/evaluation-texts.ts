import type { Goal } from '../../src/modules/evaluations/tables.js';

export const kitchenGoalSets: Goal[][] = [
  [
    { text: 'Run the grill alone on Fridays', weight: 60 },
    { text: 'Halve prep waste', weight: 40 },
  ],
  [
    { text: 'Learn every dish on the lunch menu', weight: 50 },
    { text: 'Finish prep by 11:00 on every shift', weight: 30 },
    { text: 'Pass the food hygiene course', weight: 20 },
  ],
  [
    { text: 'Keep ticket times under 12 minutes at peak', weight: 50 },
    { text: 'Train one new starter on the cold station', weight: 50 },
  ],
];

export const floorGoalSets: Goal[][] = [
  [
    { text: 'Look after six tables on my own on Saturdays', weight: 60 },
    { text: 'Suggest a dessert or drink at every table', weight: 40 },
  ],
  [
    { text: 'Know the allergens of every dish by heart', weight: 50 },
    { text: 'Close the till without a difference', weight: 30 },
    { text: 'Greet every guest within a minute', weight: 20 },
  ],
  [
    { text: 'Handle guest complaints without a manager', weight: 50 },
    { text: 'Coach one trainee through their first month', weight: 50 },
  ],
];

export const selfComments = [
  'I feel much calmer at peak than six months ago. I would like to learn closing next.',
  'The holiday weeks were hard, but I kept my standards up and covered extra shifts.',
  'I reached my first goal. The second needs more practice on busy nights.',
  'I enjoyed helping the new starters and would like to do more of it.',
];

export const selfNotes = [
  'Kept this up through the festival weekend, when we were two people short.',
  'I made a checklist for this, and the evening team now uses it too.',
  'Fine on weekdays. I still slip on Saturday nights.',
];

export const firstLevelComments = [
  'Calm and dependable all period. Next, close your station without a second check.',
  'Clear progress since we last spoke. Ask for help a little earlier when it gets busy.',
  'The team relies on you at peak. You are ready to start training others.',
  'Good with guests and colleagues alike. Work on being set up before service starts.',
];

export const finalComments = [
  'Thank you for a steady half-year. Keep building on it.',
  'A clear step forward. Talk with your manager about what the next grade asks for.',
];

export const sendBackReason =
  'You scored yourself low on several points that I have seen you do well. Please look again and add an example or two.';
