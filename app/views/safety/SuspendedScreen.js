import { Screen } from '../../components/Screen';

export const SuspendedScreen = () => <Screen title="Suspended" />;
