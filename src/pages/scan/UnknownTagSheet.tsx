import CardAdd from 'iconsax-react-nativejs/dist/esm/CardAdd';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface UnknownTagSheetProps {
  /** The sheet is open while this is set. */
  tagUid: string | undefined;
  onClose: () => void;
}

export function UnknownTagSheet({ tagUid, onClose }: UnknownTagSheetProps) {
  const { t } = useTranslation('scan');
  const navigation = useAppNavigation();

  function continueWith(choice: string) {
    if (tagUid === undefined) return;
    if (choice === 'issue') navigation.navigate('IssueCards', { tagUid });
    else navigation.navigate('SelectCard', { purpose: 'attachTag', tagUid });
  }

  return (
    <OptionSheet
      visible={tagUid !== undefined}
      onClose={onClose}
      title={t('unknownTag.title')}
      subtitle={t('unknownTag.message')}
      options={[
        {
          value: 'issue',
          icon: CardAdd,
          label: t('unknownTag.issue'),
          description: t('unknownTag.issueDescription'),
        },
        {
          value: 'attach',
          icon: Link21,
          label: t('unknownTag.attach'),
          description: t('unknownTag.attachDescription'),
        },
      ]}
      onSelect={continueWith}
    />
  );
}
