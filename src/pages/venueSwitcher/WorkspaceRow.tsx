import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ComponentProps } from 'react';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/list/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOptionalMembership } from '../../hooks/useMembership';
import { useAppDispatch } from '../../redux/store';
import { customerModeSelected, venueSelected } from '../../redux/workspaceSlice';

interface WorkspaceRowProps extends ComponentProps<typeof ListRow> {
  /** Without it the row selects customer mode. */
  venueId?: string;
}

export function WorkspaceRow({ venueId, ...row }: WorkspaceRowProps) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isSelected = useOptionalMembership()?.venue.id === venueId;

  function selectWorkspace() {
    dispatch(venueId ? venueSelected(venueId) : customerModeSelected());
    // A change of workspace resets the navigator, which closes this screen.
    if (isSelected) navigation.goBack();
  }

  return (
    <ListRow
      {...row}
      chevron={false}
      trailing={
        isSelected && <Icon icon={TickCircle} size={24} variant="Bold" color="accentText" />
      }
      accessibility={{ role: 'radio', 'aria-checked': isSelected }}
      onPress={selectWorkspace}
    />
  );
}
