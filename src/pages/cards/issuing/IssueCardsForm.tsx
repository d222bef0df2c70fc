import Broom from 'iconsax-react-nativejs/dist/esm/Broom';
import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import Wifi from 'iconsax-react-nativejs/dist/esm/Wifi';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { FormNumberField } from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { createNumberRule } from '../../../domain/fieldRules';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useForm } from '../../../hooks/useForm';
import { useMembership } from '../../../hooks/useMembership';
import { useIssueCards, type IssuedCardBatch } from '../../../services/cards';

const MAX_BATCH_SIZE = 500;
const PRESETS = ['1', '10', '50'].map((value) => ({ value, label: value }));
const schema = object({ cardCount: createNumberRule({ min: 1, max: MAX_BATCH_SIZE }) });

function ManagerLinks() {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={Printer}
        title={t('batches.title')}
        subtitle={t('batches.rowHint')}
        onPress={() => navigation.navigate('CardBatches')}
      />
      <ListRow
        icon={Broom}
        title={t('service.title')}
        subtitle={t('service.rowHint')}
        onPress={() => navigation.navigate('ServiceCards')}
      />
    </RowGroup>
  );
}

interface IssueCardsFormProps {
  /** Issues one card with this NFC tag. */
  tagUid?: string;
  onIssued: (batch: IssuedCardBatch) => void;
}

export function IssueCardsForm({ tagUid, onIssued }: IssueCardsFormProps) {
  const { t } = useTranslation('cards');
  const { venue, role } = useMembership();
  const issue = useIssueCards(venue.id);
  const form = useForm({
    initialValues: { cardCount: '1' },
    schema,
    onSubmit: ({ cardCount }) => issue.mutateAsync({ cardCount, tagUid }),
    successMessage: ({ items }) => t('issue.success', { count: items.length }),
    onSuccess: onIssued,
  });
  const submitLabel = t(form.values.cardCount === '1' ? 'issue.submitOne' : 'issue.title');

  return (
    <Screen title={t('issue.title')} footer={<SubmitButton form={form} label={submitLabel} />}>
      {tagUid ? (
        <EmptyState icon={Wifi} title={t('issue.tagHeading')} message={t('issue.tagMessage')} />
      ) : (
        <EmptyState icon={Cards} title={t('issue.heading')} message={t('issue.message')}>
          <FormNumberField
            form={form}
            name="cardCount"
            label={t('issue.count')}
            hint={t('issue.countHint', { max: MAX_BATCH_SIZE })}
            selectTextOnFocus
          />
          <ChoiceGroup
            accessibilityLabel={t('issue.presets')}
            options={PRESETS}
            value={form.values.cardCount}
            onChange={(cardCount) => void form.setFieldValue('cardCount', cardCount)}
          />
        </EmptyState>
      )}
      {role === 'manager' && !tagUid && <ManagerLinks />}
    </Screen>
  );
}
