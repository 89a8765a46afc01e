import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import {BRAMHAM_PARK, GLANUSK_PARK, VICTORIA_PARK} from './demoVenues';

export interface DemoFestival {
  name: string;
  venue: VenueInput;
  /** `MM-DD` of each day. */
  monthDays: string[];
  /** How many years before the current one each edition took place. */
  ages: number[];
}

export const DEMO_FESTIVALS: DemoFestival[] = [
  {
    name: 'All Points East',
    venue: VICTORIA_PARK,
    monthDays: ['08-21', '08-22'],
    ages: [1, 4],
  },
  {
    name: 'Green Man',
    venue: GLANUSK_PARK,
    monthDays: ['08-15', '08-16', '08-17'],
    ages: [2, 3, 5, 9],
  },
  {
    name: 'Leeds Festival',
    venue: BRAMHAM_PARK,
    monthDays: ['08-26', '08-27'],
    ages: [10],
  },
];
