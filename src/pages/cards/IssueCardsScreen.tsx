import { Screen } from '../../components/Screen';

export const IssueCardsScreen = () => <Screen title="IssueCards" />;
