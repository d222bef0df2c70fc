import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormChoiceField, FormSelectField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { QueryBoundary } from '../../../components/states/QueryBoundary';
import { SkeletonCard } from '../../../components/states/Skeleton';
import { createChoiceRule } from '../../../domain/fieldRules';
import { useForm } from '../../../hooks/useForm';
import { useMembership } from '../../../hooks/useMembership';
import { useIssueServiceCard, type IssuedCardBatch } from '../../../services/cards';
import { createPeopleQuery } from '../../../services/people';

const PURPOSES = ['tasting', 'waste', 'cleaning'] as const;

interface ServiceCardSheetProps {
  visible: boolean;
  onClose: () => void;
  onIssued: (batch: IssuedCardBatch) => void;
}

export function ServiceCardSheet({ onIssued, ...sheet }: ServiceCardSheetProps) {
  const { t } = useTranslation('cards');
  const { venue } = useMembership();
  const staffQuery = useInfiniteQuery({
    ...createPeopleQuery(venue.id, 'staff'),
    enabled: sheet.visible,
  });
  const { hasNextPage, isFetching, isError, fetchNextPage } = staffQuery;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const people = staffQuery.data?.pages.flatMap((page) => page.items) ?? [];
  const staffOptions = people.flatMap(({ membershipId, displayName, email }) =>
    membershipId ? [{ value: membershipId, label: displayName || email }] : [],
  );
  const issue = useIssueServiceCard(venue.id);
  const form = useForm({
    initialValues: { membershipId: '', purpose: 'tasting' },
    schema: object({
      membershipId: createChoiceRule(staffOptions.map((option) => option.value)),
      purpose: createChoiceRule(PURPOSES),
    }),
    onSubmit: (values) => issue.mutateAsync(values),
    onSuccess(batch) {
      sheet.onClose();
      onIssued(batch);
    },
  });

  return (
    <FormSheet
      {...sheet}
      form={form}
      confirmDiscard={false}
      title={t('service.issue')}
      subtitle={t('service.sheetMessage')}
      submitLabel={t('issue.submitOne')}
    >
      <QueryBoundary query={staffQuery} banner={false} skeleton={<SkeletonCard height={78} />}>
        {() => (
          <FormSelectField
            form={form}
            name="membershipId"
            label={t('service.person')}
            options={staffOptions}
          />
        )}
      </QueryBoundary>
      <FormChoiceField
        form={form}
        name="purpose"
        label={t('service.purpose')}
        options={PURPOSES.map((value) => ({ value, label: t(`purposes.${value}`) }))}
      />
    </FormSheet>
  );
}
