import type {ConcertFacts} from '../../AssistantProvider';

/** The facts that are not names. */
export type ConcertDetails = Pick<
  ConcertFacts,
  | 'date'
  | 'startTime'
  | 'doorsTime'
  | 'price'
  | 'seat'
  | 'rating'
  | 'uncertainFields'
>;

export interface Reading<Value> {
  value: Value;
  isUncertain: boolean;
}
