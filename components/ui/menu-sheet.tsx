import type { ReactElement } from 'react';
import { ListGroup } from './card';
import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

// iOS cannot present another sheet, a picker or the camera until this sheet has been dismissed.
const DISMISSAL_DELAY_MS = 150;

export function MenuSheet({
  items,
  ...sheet
}: {
  isOpen: boolean;
  title: string;
  items: MenuItem[];
  onClose(): void;
}): ReactElement {
  function selectItem(item: MenuItem): void {
    sheet.onClose();
    setTimeout(item.onPress, DISMISSAL_DELAY_MS);
  }

  return (
    <Sheet {...sheet}>
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            titleColor={item.isDestructive ? 'error' : 'foreground'}
            subtitle={item.description}
            leading={<Icon name={item.icon} color={item.isDestructive ? 'error' : 'primary'} />}
            trailing={null}
            isDisabled={item.isDisabled}
            onPress={() => selectItem(item)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
