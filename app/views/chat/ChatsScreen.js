import { Screen } from '../../components/Screen';

export const ChatsScreen = () => <Screen title="Chats" />;
