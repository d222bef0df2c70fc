import { Screen } from '../../components/Screen';

export const HappyHoursScreen = () => <Screen title="HappyHours" />;
