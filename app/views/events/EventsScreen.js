import { Screen } from '../../components/Screen';

export const EventsScreen = () => <Screen title="Events" />;
