import { Screen } from '../../components/Screen';

export const KegFormScreen = () => <Screen title="KegForm" />;
