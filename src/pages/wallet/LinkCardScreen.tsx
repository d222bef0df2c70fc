import { Screen } from '../../components/Screen';

export const LinkCardScreen = () => <Screen title="LinkCard" />;
