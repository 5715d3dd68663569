import { Screen } from '../../components/Screen';

export const DatingScreen = () => <Screen title="Dating" />;
