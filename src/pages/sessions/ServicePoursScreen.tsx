import { Screen } from '../../components/Screen';

export const ServicePoursScreen = () => <Screen title="ServicePours" />;
