import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { IconTile } from '../display/IconTile';
import { useDisclosure, type DisclosureProps } from '../hooks/useDisclosure';
import { ListRow } from '../layout/ListRow';
import type { Tone } from '../theme/tokens';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  /** Looks disabled but still calls `onPress`, which can then explain why. */
  isDimmed?: boolean;
}

interface MenuProps {
  title: string;
  actions: MenuAction[];
}

function getActionTone(action: MenuAction): Tone {
  if (action.isDimmed) return 'neutral';
  return action.isDestructive ? 'missed' : 'primary';
}

export function ActionSheet({ actions, ...sheetProps }: MenuProps & DisclosureProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ScrollView>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            leading={<IconTile icon={action.icon} tone={getActionTone(action)} size={40} />}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

/** A header button that opens a sheet of secondary actions. */
export function OverflowMenu(props: MenuProps): ReactNode {
  const { t } = useTranslation('common');
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('actions.more')} onPress={sheet.onOpen} />
      <ActionSheet {...props} {...sheet} />
    </>
  );
}
