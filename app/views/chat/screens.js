import { ChatScreen } from './ChatScreen';
import { EndedChatsScreen } from './EndedChatsScreen';

export const chatScreens = [
  { name: 'Chat', component: ChatScreen },
  { name: 'EndedChats', component: EndedChatsScreen },
];
