import { Screen } from '../../components/Screen';

export const CodeEntryScreen = () => <Screen title="CodeEntry" />;
