import type {FounderApplicationDetail} from '@core/api/generated';

/** The props of each section of the founder's application screen. */
export interface ApplicationProps {
  application: FounderApplicationDetail;
}
