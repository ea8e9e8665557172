import type { TemperatureLimit } from '../../src/modules/hygiene/tables.js';

interface DemoItem {
  key: string;
  label: string;
  temperature?: TemperatureLimit;
  /** The reading on a good day, before its daily variation. */
  usualReading?: number;
}

export const demoItems: DemoItem[] = [
  { key: 'health', label: 'Nobody on shift is unwell' },
  { key: 'hands', label: 'Handwashing sinks have soap and towels' },
  { key: 'deliveries', label: 'Deliveries arrived cold, sealed and in date' },
  {
    key: 'fridge',
    label: 'Walk-in fridge',
    temperature: { bound: 'max', limit: 5, unit: 'C' },
    usualReading: 2.8,
  },
  {
    key: 'freezer',
    label: 'Freezer',
    temperature: { bound: 'max', limit: -15, unit: 'C' },
    usualReading: -19.5,
  },
  {
    key: 'hotHolding',
    label: 'Soup and sauce hot holding',
    temperature: { bound: 'min', limit: 63, unit: 'C' },
    usualReading: 71,
  },
  { key: 'separation', label: 'Raw and ready-to-eat food are kept apart' },
  { key: 'utensils', label: 'Boards, knives and utensils are sanitized' },
  { key: 'toilets', label: 'Toilets are clean and stocked' },
];

export interface DemoIncident {
  daysAgo: number;
  itemKey: string;
  reading?: number;
  note: string;
  /** An SVG drawing that stands for the photo. */
  photoSvg?: string;
  followUpNote?: string;
  /** Absent while the flag is unresolved. */
  resolutionNote?: string;
}

export interface DemoStoreHistory {
  closedWeekdays: number[];
  /** A negative number is a day in the future. */
  closedDaysAgo: number[];
  missedDaysAgo: number[];
  lateDaysAgo: number[];
  isSubmittedToday: boolean;
  incidents: DemoIncident[];
}

const tornSealSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
  <rect width="640" height="480" fill="#8d6e5a"/>
  <path d="M0 420H640M120 390 80 480M320 390V480M520 390 560 480" stroke="#6f5444" stroke-width="4"/>
  <rect width="640" height="390" fill="#aeb7bf"/>
  <rect x="-30" y="-30" width="520" height="380" rx="26" fill="#d7dde2"/>
  <path d="M70 0V320M190 0V320M310 0V320" stroke="#e9edf0" stroke-width="34"/>
  <path d="M470 0V240M0 330H350" stroke="#23272b" stroke-width="22"/>
  <path d="M470 238Q474 290 528 318M348 330Q400 334 418 384" fill="none" stroke="#23272b" stroke-width="20" stroke-linecap="round"/>
  <rect x="385" y="30" width="34" height="130" rx="14" fill="#5d666e"/>
  <ellipse cx="480" cy="428" rx="90" ry="18" fill="#cfe6f5" opacity="0.7"/>
</svg>`;

export const demoHistories: Record<string, DemoStoreHistory> = {
  Riverside: {
    closedWeekdays: [],
    closedDaysAgo: [9, -12, -13],
    missedDaysAgo: [6, 24],
    lateDaysAgo: [4, 17],
    isSubmittedToday: false,
    incidents: [
      {
        daysAgo: 1,
        itemKey: 'fridge',
        reading: 7.4,
        note: 'Door seal is torn at the bottom corner. Moved the dairy and fish to the prep fridge.',
        photoSvg: tornSealSvg,
        followUpNote: 'New seal ordered. Keep the door strapped shut until it is fitted.',
      },
      {
        daysAgo: 1,
        itemKey: 'hands',
        note: 'No paper towels at the sink by the pass.',
        resolutionNote: 'Refilled, and a spare box now lives under the sink.',
      },
      {
        daysAgo: 3,
        itemKey: 'toilets',
        note: 'The hand dryer in the staff toilet has stopped working. Put out paper towels.',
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
    closedWeekdays: [],
    closedDaysAgo: [16],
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
    closedWeekdays: [1],
    closedDaysAgo: [9],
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
