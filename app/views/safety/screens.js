import { ReportScreen } from './ReportScreen';

export const safetyScreens = [{ name: 'Report', component: ReportScreen }];
