import type { TemperatureLimit } from '../../src/modules/hygiene/tables.js';

interface DemoItem {
  label: string;
  temperature?: TemperatureLimit;
  /** The reading on a good day, before its daily variation. */
  usualReading?: number;
}

export const demoItems = {
  health: { label: 'Nobody on shift is unwell' },
  hands: { label: 'Handwashing sinks have soap and towels' },
  deliveries: { label: 'Deliveries arrived cold, sealed and in date' },
  fridge: {
    label: 'Walk-in fridge',
    temperature: { bound: 'max', limit: 5, unit: 'C' },
    usualReading: 2.8,
  },
  freezer: {
    label: 'Freezer',
    temperature: { bound: 'max', limit: -15, unit: 'C' },
    usualReading: -19.5,
  },
  hotHolding: {
    label: 'Soup and sauce hot holding',
    temperature: { bound: 'min', limit: 63, unit: 'C' },
    usualReading: 71,
  },
  separation: { label: 'Raw and ready-to-eat food are kept apart' },
  utensils: { label: 'Boards, knives and utensils are sanitized' },
  toilets: { label: 'Toilets are clean and stocked' },
} satisfies Record<string, DemoItem>;

export type DemoItemKey = keyof typeof demoItems;

export function getDemoItem(key: DemoItemKey): DemoItem {
  return demoItems[key];
}

export interface DemoIncident {
  daysAgo: number;
  itemKey: DemoItemKey;
  reading?: number;
  note: string;
  followUpNote?: string;
  /** Absent while the flag is unresolved. */
  resolutionNote?: string;
}

export interface DemoStoreHistory {
  missedDaysAgo: number[];
  lateDaysAgo: number[];
  isSubmittedToday: boolean;
  incidents: DemoIncident[];
}

export const demoHistories: Record<string, DemoStoreHistory> = {
  Riverside: {
    missedDaysAgo: [6, 24],
    lateDaysAgo: [4, 17],
    isSubmittedToday: false,
    incidents: [
      {
        daysAgo: 1,
        itemKey: 'fridge',
        reading: 7.4,
        note: 'Door seal is torn at the bottom corner. Moved the dairy and fish to the prep fridge.',
        followUpNote: 'New seal ordered. Keep the door strapped shut until it is fitted.',
      },
      {
        daysAgo: 1,
        itemKey: 'hands',
        note: 'No paper towels at the sink by the pass.',
        resolutionNote: 'Refilled, and a spare box now lives under the sink.',
      },
      {
        daysAgo: 8,
        itemKey: 'deliveries',
        note: 'Two trays of chicken arrived with split film. Refused them.',
        resolutionNote: 'The supplier replaced both trays the same afternoon.',
      },
      {
        daysAgo: 15,
        itemKey: 'hotHolding',
        reading: 58.5,
        note: 'Bain-marie was switched on late. Reheated the soup to 75 °C before service.',
        resolutionNote: 'Added the bain-marie to the opening routine.',
      },
      {
        daysAgo: 29,
        itemKey: 'separation',
        note: 'Raw prawns were stored above the salad. Threw the salad away.',
        resolutionNote: 'Shelves labelled, and the team briefed at line-up.',
      },
    ],
  },
  'Old Town': {
    missedDaysAgo: [19],
    lateDaysAgo: [9],
    isSubmittedToday: true,
    incidents: [
      {
        daysAgo: 3,
        itemKey: 'freezer',
        reading: -12.5,
        note: 'Heavy ice on the fan. Everything is still frozen solid.',
        followUpNote: 'Defrosted overnight. The engineer will check the fan this week.',
      },
      {
        daysAgo: 22,
        itemKey: 'toilets',
        note: 'The tap in the guest toilet runs cold only.',
        resolutionNote: 'The plumber replaced the mixer valve.',
      },
    ],
  },
  'Market Hall': {
    missedDaysAgo: [2, 11, 12, 33],
    lateDaysAgo: [26],
    isSubmittedToday: true,
    incidents: [
      {
        daysAgo: 5,
        itemKey: 'utensils',
        note: 'The red board is deeply scored and no longer comes clean.',
        resolutionNote: 'Replaced the red and the blue board.',
      },
    ],
  },
};
