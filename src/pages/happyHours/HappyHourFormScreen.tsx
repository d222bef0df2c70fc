import { Screen } from '../../components/Screen';

export const HappyHourFormScreen = () => <Screen title="HappyHourForm" />;
