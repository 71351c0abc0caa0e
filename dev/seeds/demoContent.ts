import type { CalendarEvent, Category, TimeString } from '@Types/entities';

export interface DemoRoutine {
  name: string;
  iconName: string;
  categoryName: string;
  weekdays: number[];
  reminderTime: TimeString | null;
  completionTime: TimeString;
  /** The share of older occurrences that are done. */
  completionRate: number;
  /** The recent occurrences that are missed; 0 is the latest due date before today. */
  missedIndexes: number[];
  /** A weekday that is done only one week in four. */
  lowRateWeekday?: number;
  /** One note for every `noteInterval` occurrences, newest first. */
  notes: string[];
  noteInterval: number;
  hasPhotos?: boolean;
  todayCompletion?: { note?: string };
}

export const DEMO_CATEGORIES: Pick<Category, 'name' | 'color'>[] = [
  { name: 'Morning', color: 'amber' },
  { name: 'Fitness', color: 'green' },
  { name: 'Evening', color: 'violet' },
];

export const DEMO_ROUTINES: DemoRoutine[] = [
  {
    name: 'Stretch',
    iconName: 'body',
    categoryName: 'Morning',
    weekdays: [],
    reminderTime: '07:00',
    completionTime: '07:20',
    completionRate: 0.8,
    missedIndexes: [11],
    noteInterval: 9,
    hasPhotos: true,
    todayCompletion: { note: '10 min, hips felt looser' },
    notes: [
      'Out on the balcony while the sun came up.',
      'Stiff neck, so mostly shoulders today.',
      'Touched the floor with flat palms for the first time.',
      'Only five minutes, but I showed up.',
      'Tried the hip routine from the physio. Keep it.',
      'Cold floor. Buy a thicker mat.',
      'Slow start, felt better by the end.',
      'Hamstrings are less tight than last month.',
    ],
  },
  {
    name: 'Glass of water',
    iconName: 'water',
    categoryName: 'Morning',
    weekdays: [],
    reminderTime: null,
    completionTime: '07:12',
    completionRate: 0.92,
    missedIndexes: [30],
    noteInterval: 34,
    todayCompletion: {},
    notes: ['With lemon.', 'Leaving the glass by the kettle works.', 'Before coffee, for once.'],
  },
  {
    name: 'Strength',
    iconName: 'barbell',
    categoryName: 'Fitness',
    weekdays: [1, 3, 5],
    reminderTime: '18:30',
    completionTime: '19:10',
    completionRate: 0.88,
    missedIndexes: [],
    lowRateWeekday: 5,
    noteInterval: 6,
    notes: [
      'Squats 3 × 8 at 50 kg. Last set was slow.',
      'First unassisted pull-up!',
      'Gym was packed, did dumbbells only.',
      'Deadlift 70 kg. Grip gave out before my legs.',
      'Light day after a bad night.',
      'Moved up to 12 kg on the press.',
    ],
  },
  {
    name: 'Read 20 pages',
    iconName: 'book',
    categoryName: 'Evening',
    weekdays: [],
    reminderTime: '21:00',
    completionTime: '21:40',
    completionRate: 0.7,
    missedIndexes: [1, 12, 18, 24],
    noteInterval: 11,
    notes: [
      'Finished part two.',
      'Read at the café until it closed.',
      'Slow chapter. Nearly fell asleep twice.',
      'Started Middlemarch. Keeping a list of who is who.',
      'Forty pages, could not put it down.',
      'Phone in the other room made all the difference.',
      'Finished the short stories. The last one was the best.',
    ],
  },
  {
    name: 'Walk',
    iconName: 'walk',
    categoryName: 'Evening',
    weekdays: [2, 4, 6],
    reminderTime: null,
    completionTime: '19:05',
    completionRate: 0.75,
    missedIndexes: [3, 7],
    noteInterval: 5,
    hasPhotos: true,
    notes: [
      'Went the long way by the river. First evening without a coat.',
      'Up the hill just in time for the sunset.',
      'Rain the whole way, and I liked it.',
      'Saw a heron by the old bridge.',
      'Short loop around the park.',
      'Fog over the lake, nobody else out.',
      'Found a new path behind the allotments.',
    ],
  },
];

/** `dayOffset` counts from today. */
export const DEMO_EVENTS: (Partial<CalendarEvent> & { title: string; dayOffset: number })[] = [
  { title: 'Eye test', dayOffset: -64, time: '11:00', reminderOffsetMin: 60 },
  { title: 'Weekend in the mountains', dayOffset: -40, note: 'Train leaves at 08:12.' },
  { title: 'Physio', dayOffset: -27, time: '17:15', reminderOffsetMin: 60 },
  { title: 'Book club', dayOffset: -13, time: '19:30', note: 'Bring part one.' },
  { title: 'Dentist', dayOffset: 0, time: '15:30', reminderOffsetMin: 60 },
  { title: "Mom's birthday", dayOffset: 6, reminderOffsetMin: 1440, note: 'Order the flowers.' },
  { title: 'Family dinner', dayOffset: 6, time: '19:00' },
  { title: '5K in the park', dayOffset: 9, time: '09:30', reminderOffsetMin: 1440 },
  { title: 'Book club', dayOffset: 22, time: '19:30', reminderOffsetMin: 60 },
];
