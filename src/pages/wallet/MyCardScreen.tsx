import { Screen } from '../../components/Screen';

export const MyCardScreen = () => <Screen title="MyCard" />;
