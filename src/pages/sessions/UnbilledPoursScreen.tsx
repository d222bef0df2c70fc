import { Screen } from '../../components/Screen';

export const UnbilledPoursScreen = () => <Screen title="UnbilledPours" />;
