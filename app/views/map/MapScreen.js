import { Screen } from '../../components/Screen';

export const MapScreen = () => <Screen title="Map" />;
