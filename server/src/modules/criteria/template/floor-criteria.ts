import type { TemplateCriterion } from './template-criterion.js';

export const floorCriteria = {
  guestWelcome: {
    title: 'Welcoming guests',
    description: 'Makes each guest feel noticed, from the door to goodbye.',
    levelDescriptions: [
      'Leaves guests waiting without a word or a glance.',
      'Greets guests when it is quiet, but misses them when busy.',
      'Greets every guest promptly and thanks them as they leave.',
      'Notices what a table needs before anyone has to ask.',
      'Remembers regulars, and guests mention them by name.',
    ],
  },
  orderAccuracy: {
    title: 'Order accuracy',
    description: 'Takes orders and payments correctly the first time.',
    levelDescriptions: [
      'Enters wrong items or bills on most shifts.',
      'Gets simple orders right but misses changes and requests.',
      'Repeats orders back, enters them correctly and bills without error.',
      'Handles large parties and split bills without help.',
      'Catches others’ mistakes before they reach the kitchen or guest.',
    ],
  },
  menuKnowledge: {
    title: 'Menu and allergens',
    description: 'Explains the menu and answers allergy questions safely.',
    levelDescriptions: [
      'Guesses at ingredients or allergens.',
      'Knows the popular dishes. Is unsure where to check allergens.',
      'Describes every dish and checks the allergen chart each time.',
      'Suggests safe alternatives and knows the specials before service.',
      'Briefs the team on new dishes and spots errors in the chart.',
    ],
  },
  diningRoomUpkeep: {
    title: 'Dining room upkeep',
    description: 'Keeps tables, floors and restrooms clean and ready.',
    levelDescriptions: [
      'Walks past dirty tables and spills.',
      'Clears and resets when asked, and misses details.',
      'Resets tables promptly and completes the side work.',
      'Checks the whole room in quiet moments and restocks early.',
      'Improves the routine so that tables are ready sooner.',
    ],
  },
  sectionAtPeak: {
    title: 'Service at peak',
    description: 'Looks after a full section through the rush.',
    levelDescriptions: [
      'Forgets tables, and someone has to take over.',
      'Manages a few tables, but guests wait once the section fills.',
      'Serves a full section on time and tells guests about delays.',
      'Combines trips and paces orders to ease the kitchen’s load.',
      'Keeps ahead on the busiest nights and covers other sections.',
    ],
  },
  recommendations: {
    title: 'Recommendations',
    description: 'Helps guests choose food and drinks that they will enjoy.',
    levelDescriptions: [
      'Offers no suggestion, even when asked.',
      'Repeats the same line to every table.',
      'Asks what guests like and suggests a dish or drink to suit.',
      'Suggests pairings at the right moment, and guests often accept.',
      'Shares what works, and the team’s sales rise with it.',
    ],
  },
  complaintHandling: {
    title: 'Handling complaints',
    description: 'Puts things right when a guest is unhappy.',
    levelDescriptions: [
      'Argues, blames others or avoids the table.',
      'Apologizes, but hands every problem to someone else.',
      'Listens, apologizes, fixes the problem and checks back.',
      'Notices unhappy guests early and settles hard cases calmly.',
      'Records causes and changes the routine so they do not return.',
    ],
  },
  runningTheFloor: {
    title: 'Running the floor',
    description: 'Directs seating, sections and breaks during a shift.',
    levelDescriptions: [
      'Seats without a plan. Queues and idle tables go unnoticed.',
      'Runs a quiet shift but needs help once a queue forms.',
      'Briefs the team, balances sections and quotes honest waits.',
      'Paces seating with the kitchen and moves people before delays.',
      'Keeps service smooth even when short of staff or overbooked.',
    ],
  },
  guestSatisfaction: {
    title: 'Guest satisfaction',
    description: 'Holds every shift to the same standard of service.',
    levelDescriptions: [
      'Does not read feedback. The same complaints keep returning.',
      'Answers complaints but changes nothing.',
      'Visits tables, reviews feedback weekly and acts on it.',
      'Sets one service goal at a time and coaches until it is met.',
      'Feedback improves all period, whoever is leading the shift.',
    ],
  },
  salesAndCash: {
    title: 'Sales and cash',
    description: 'Meets the sales plan and keeps cash handling accurate.',
    levelDescriptions: [
      'Does not know the sales figures. Till differences go unexplained.',
      'Reports the figures but cannot explain a miss.',
      'Tracks sales against the plan and balances the tills daily.',
      'Acts on slow days with a plan and measures the result.',
      'Beats the plan with no drop in service, and shares how.',
    ],
  },
} satisfies Record<string, TemplateCriterion>;
