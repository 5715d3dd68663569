import { EventEditorScreen } from './EventEditorScreen';

export const hostingScreens = [{ name: 'EventEditor', component: EventEditorScreen }];
