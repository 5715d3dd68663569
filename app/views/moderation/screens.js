import { ModerationScreen } from './ModerationScreen';
import { ReportReviewScreen } from './ReportReviewScreen';

export const moderationScreens = [
  { name: 'Moderation', component: ModerationScreen },
  { name: 'ReportReview', component: ReportReviewScreen },
];
