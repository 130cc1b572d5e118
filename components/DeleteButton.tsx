import type { ReactElement } from 'react';

import { IconButton } from './IconButton';

interface DeleteButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

/** The header action that deletes what a screen shows. */
export function DeleteButton(props: DeleteButtonProps): ReactElement {
  return <IconButton icon="trash-outline" variant="filled" color="danger" {...props} />;
}
