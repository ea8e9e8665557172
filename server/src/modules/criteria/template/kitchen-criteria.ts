import type { TemplateCriterion } from './template-criterion.js';

export const kitchenCriteria = {
  recipeAccuracy: {
    title: 'Recipe accuracy',
    description: 'Makes each dish to the recipe: ingredients, portion and plating.',
    levelDescriptions: [
      'Guesses amounts, and dishes are remade most shifts.',
      'Follows the recipe when watched. Portions drift when busy.',
      'Weighs, cooks and plates to the recipe. Remakes are rare.',
      'Tastes and corrects before the pass, even at peak.',
      'Plates are the reference for others. Spots errors in recipe cards.',
    ],
  },
  foodSafety: {
    title: 'Safe food handling',
    description: 'Keeps food safe from delivery to plate, allergens included.',
    levelDescriptions: [
      'Skips hand washing, or leaves food unlabelled or out of the fridge.',
      'Needs reminders to label, date or keep raw and cooked apart.',
      'Washes, labels, rotates stock and follows the allergen steps unprompted.',
      'Catches out-of-date or warm food and reports it at once.',
      'Corrects unsafe habits in others and removes their cause.',
    ],
  },
  prep: {
    title: 'Prep and knife skills',
    description: 'Finishes the prep list safely, evenly and before service.',
    levelDescriptions: [
      'Handles knives unsafely, or leaves most of the list undone.',
      'Cuts are uneven, or someone else has to finish the list.',
      'Finishes the list on time with even cuts and a safe grip.',
      'Finishes early with little trim, then takes on more.',
      'Orders the list to save time and shows others the technique.',
    ],
  },
  stationUpkeep: {
    title: 'Station upkeep',
    description: 'Keeps the station clean and stocked, and leaves it ready.',
    levelDescriptions: [
      'Leaves spills and empty containers for the next shift.',
      'Cleans when asked. Runs out of items during service.',
      'Cleans as they go and completes the closing list.',
      'Restocks before items run out and reports faulty equipment.',
      'Improves the station’s layout, and others adopt it.',
    ],
  },
  speedAtPeak: {
    title: 'Speed at peak',
    description: 'Keeps tickets moving through the rush without losing quality.',
    levelDescriptions: [
      'Loses track of tickets, and someone has to take over.',
      'Copes with steady trade but falls behind in a rush.',
      'Meets ticket times on their own station through a normal rush.',
      'Times dishes with other stations so each table leaves together.',
      'Keeps ahead on the busiest nights and clears others’ backlog.',
    ],
  },
  wasteControl: {
    title: 'Stock and waste',
    description: 'Prepares the right amounts and wastes little.',
    levelDescriptions: [
      'Over-preps or throws food away without recording it.',
      'Records waste on some days. Shortages come as a surprise.',
      'Preps to the forecast, counts stock correctly and records all waste.',
      'Adjusts prep to bookings and flags shortages a day ahead.',
      'Finds the causes of waste and keeps it down for months.',
    ],
  },
  runningThePass: {
    title: 'Running the pass',
    description: 'Calls tickets, checks plates and keeps the floor informed.',
    levelDescriptions: [
      'Loses the order of tickets. Wrong plates reach guests.',
      'Runs a quiet service but needs help once tickets build.',
      'Calls clearly, checks each plate and warns the floor of delays.',
      'Moves cooks between stations before a backlog forms.',
      'Keeps times and quality even when short of staff or equipment.',
    ],
  },
  foodCost: {
    title: 'Food cost and ordering',
    description: 'Orders what the store needs and keeps food cost on target.',
    levelDescriptions: [
      'Misses orders or counts, and does not know the food cost.',
      'Knows the figure but cannot explain a miss.',
      'Orders on time, counts weekly and stays within the target.',
      'Traces each variance to its cause and fixes it that month.',
      'Beats the target with no loss of quality, and shares how.',
    ],
  },
  safetyManagement: {
    title: 'Food safety management',
    description: 'Makes sure that the whole kitchen works safely, and can show it.',
    levelDescriptions: [
      'Checks are missing, and known problems stay unfixed.',
      'Checks are done, but the same failures keep returning.',
      'Reviews checks daily and fixes each failure by the next shift.',
      'Runs spot checks and retrains people before habits slip.',
      'The kitchen is ready for inspection on any day, whoever leads it.',
    ],
  },
  qualityStandards: {
    title: 'Consistent quality',
    description: 'Holds every shift to the same standard of food.',
    levelDescriptions: [
      'Does not taste or check. Quality depends on who is cooking.',
      'Corrects dishes only after a guest complains.',
      'Tastes before service and corrects faults on the spot.',
      'Tracks returned dishes and coaches until each fault stops.',
      'New menus launch to standard from the first day.',
    ],
  },
} satisfies Record<string, TemplateCriterion>;
