/** The demo people's past. People are named by the local part of their address. */
import type { demoStoreNames } from './people.js';

/** The store at which a person joined, where it is not their current one. */
export const demoTransfers: Record<string, (typeof demoStoreNames)[number]> = {
  mina: 'Old Town',
  theo: 'Market Hall',
  sofia: 'Riverside',
  daniel: 'Riverside',
};

export const demoCareerNotes: [
  localPart: string,
  fromDaysAgo: number,
  toDaysAgo: number,
  text: string,
][] = [
  ['mina', 1150, 450, 'Prep cook at Café Marigold'],
  ['mina', 150, 90, 'Helped develop the seasonal menu'],
  ['sam', 2900, 1340, 'Assistant manager at The Boathouse'],
  ['sam', 700, 610, 'Led the Market Hall opening team'],
  ['ana', 200, 110, 'Trained the new floor team'],
  ['luca', 2400, 960, 'Line cook at Trattoria Sole'],
];

/** `daysLeft` is null for a qualification that never expires. */
export const demoQualifications: [localPart: string, name: string, daysLeft: number | null][] = [
  ['mina', 'Food handler card', 12],
  ['mina', 'First aid and CPR', -6],
  ['mina', 'Allergen awareness', 410],
  ['mina', 'Culinary arts diploma', null],
  ['sam', 'Food protection manager', 640],
  ['sam', 'Responsible alcohol service', 220],
  ['sam', 'Fire warden', 95],
  ['ana', 'Responsible alcohol service', 26],
  ['ana', 'Food handler card', 515],
  ['ana', 'Wine service, level 2', null],
  ['theo', 'Food protection manager', 830],
  ['theo', 'First aid and CPR', 180],
  ['grace', 'Food protection manager', 390],
  ['luca', 'Food handler card', 3],
  ['daniel', 'Food protection manager', 270],
  ['ravi', 'Responsible alcohol service', -21],
];

export const demoInterviews: [
  localPart: string,
  interviewer: string,
  daysAgo: number,
  topic: string,
  notes: string,
][] = [
  [
    'mina',
    'sam',
    11,
    'Running the grill on Fridays',
    'Handled two full Friday services without help. Wants to try plating the specials next. We agreed that she shadows Theo on the pass twice this month.',
  ],
  [
    'mina',
    'sam',
    58,
    'Path to Senior',
    'Went through what Senior expects in the kitchen. Strong on food safety; still needs to lead a close and train a new starter.',
  ],
  [
    'mina',
    'sam',
    121,
    'Hours during term time',
    'Has evening classes on Tuesdays. Happy to take an extra weekend lunch instead.',
  ],
  [
    'mina',
    'alex',
    290,
    'Settling in at Riverside',
    'Likes the bigger kitchen and the team. The commute is ten minutes shorter.',
  ],
  [
    'dario',
    'sam',
    16,
    'Guest feedback',
    'Named in three reviews this month. Asked to learn the wine list; Ana will coach him.',
  ],
  [
    'dario',
    'sam',
    95,
    'Punctuality',
    'Two late starts after the bus timetable changed. Moved his opening shifts to 10:30.',
  ],
  [
    'kei',
    'sam',
    24,
    'Three-month check-in',
    'Knife skills are coming along. Still unsure about date labels, so we will review them together at the next close.',
  ],
  [
    'ana',
    'sam',
    33,
    'Leading the floor',
    'Ready to run Sunday lunch alone. Interested in managing a store within two years.',
  ],
  [
    'jun',
    'sam',
    41,
    'Back after an injury',
    'Wrist has healed. No heavy stock pots for two more weeks.',
  ],
  [
    'rosa',
    'sam',
    19,
    'Handling complaints',
    'Talked through the double booking on Saturday. She stayed calm and the table came back.',
  ],
  [
    'theo',
    'sam',
    47,
    'Prep waste',
    'His batch sheet cut vegetable waste by a third. Will write it up for the other stores.',
  ],
  [
    'zoe',
    'sam',
    28,
    'First months on the floor',
    'Confident with the till and bookings. Wants more practice with allergy questions.',
  ],
  [
    'sam',
    'alex',
    37,
    'Plans for the team',
    'Two people are close to Senior. Needs one more cook before the busy season.',
  ],
  [
    'luca',
    'grace',
    22,
    'Menu ideas',
    'Proposed two pasta specials with costings. We will trial one next month.',
  ],
  [
    'aiko',
    'daniel',
    30,
    'Training new cooks',
    'Enjoys teaching. Will take Jack through the fry station.',
  ],
];
